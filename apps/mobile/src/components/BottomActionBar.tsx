import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit } from "./FontScaleLimit";

interface BottomActionBarProps {
  /** Shown on the left. Without it, the button takes the full width. */
  status?: ReactNode;
  /** The screen's main button. */
  children: ReactNode;
}

export function BottomActionBar({
  status,
  children,
}: BottomActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-gray-5 bg-card border-t pt-3"
      // The background extends under the side insets that Screen applies.
      style={{
        marginLeft: -insets.left,
        marginRight: -insets.right,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: Math.max(insets.bottom, 12),
      }}
    >
      <View className="w-full max-w-[640px] flex-row items-center gap-3 self-center px-4">
        <FontScaleLimit>
          {status ? <View className="flex-1">{status}</View> : null}
          <View className={status ? "w-[188px] max-w-[56%]" : "flex-1 gap-2"}>
            {children}
          </View>
        </FontScaleLimit>
      </View>
    </View>
  );
}
