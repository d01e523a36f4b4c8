import type { ReactElement } from "react";
import { View } from "react-native";
import { Logo } from "./Logo";
import { Text } from "./Text";

export function Wordmark({ logoSize }: { logoSize: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Logo size={logoSize} />
      <Text variant="title">Sheetwright</Text>
    </View>
  );
}
