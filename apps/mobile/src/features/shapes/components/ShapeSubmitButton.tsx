import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";

const MIN_BOTTOM_PADDING = 12;

export function ShapeSubmitButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="px-4"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <Button label="Use this shape" onPress={onPress} />
    </View>
  );
}
