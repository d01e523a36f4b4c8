import type { ReactElement } from "react";
import { View } from "react-native";

export function Divider(): ReactElement {
  return <View className="bg-gray-4 h-px" />;
}
