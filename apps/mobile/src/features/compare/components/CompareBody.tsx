import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomActionBar } from "@/components/BottomActionBar";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useWindowLayout } from "@/lib/windowLayout";
import { SIDE_PANEL_WIDTH } from "../hooks/useTableLayout";

interface CompareBodyProps {
  banner: ReactNode;
  action: ReactNode;
  /** The table. */
  children: ReactNode;
}

/** On a phone in landscape, `banner` and `action` are beside the table, which needs the full height. */
export function CompareBody({
  banner,
  action,
  children,
}: CompareBodyProps): ReactElement {
  const { isPhoneLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();

  return (
    <View className={clsx("flex-1", isPhoneLandscape && "flex-row")}>
      <ScreenScrollView contentClassName="gap-3">
        {!isPhoneLandscape && banner}
        {children}
      </ScreenScrollView>
      {isPhoneLandscape ? (
        <View
          className="gap-3 pt-3 pr-3"
          style={{
            width: SIDE_PANEL_WIDTH,
            paddingBottom: Math.max(insets.bottom, 12),
          }}
        >
          <ScrollView alwaysBounceVertical={false}>{banner}</ScrollView>
          {action}
        </View>
      ) : (
        <BottomActionBar>{action}</BottomActionBar>
      )}
    </View>
  );
}
