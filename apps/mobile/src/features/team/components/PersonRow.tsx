import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { ListRow } from "@/components/ListRow";

/** In a narrower window, or with larger text, an e-mail address needs the row's full width. */
const INLINE_CONTROLS_MIN_WIDTH = 310;

interface PersonRowProps {
  title: string;
  subtitle: string;
  avatar: ReactNode;
  controls: ReactNode;
}

export function PersonRow({
  avatar,
  controls,
  ...rowProps
}: PersonRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= INLINE_CONTROLS_MIN_WIDTH;

  return (
    <View className={clsx(isInline && "flex-row")}>
      <ListRow
        {...rowProps}
        leading={isInline && avatar}
        className={clsx(isInline && "flex-1 pr-3")}
      />
      {controls ? (
        <View
          className={clsx(
            "items-start justify-center pr-4",
            !isInline && "pb-3 pl-4",
          )}
        >
          {controls}
        </View>
      ) : null}
    </View>
  );
}
