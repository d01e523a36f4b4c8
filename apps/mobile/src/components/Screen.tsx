import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";
import { useTapShield } from "./tapShieldStore";

/**
 * A route's root view. It applies the side insets; ScreenHeader applies the top inset,
 * and BottomActionBar or ScreenScrollView the bottom one.
 */
export function Screen({ className, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  useTapShield("screen");

  return (
    <View
      className="bg-background flex-1"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={twMerge("flex-1", className)} {...viewProps} />
    </View>
  );
}
