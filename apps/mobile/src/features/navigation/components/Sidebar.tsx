import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DrawerContent } from "./DrawerContent";

export const SIDEBAR_WIDTH = 264;

export function Sidebar(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-gray-4 bg-gray-2 border-r"
      style={{
        width: SIDEBAR_WIDTH,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <DrawerContent />
    </View>
  );
}
