import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DimensionKeypad } from "@/components/DimensionKeypad";
import type { KeypadController } from "@/components/useDimensionKeypad";

export function ShapeKeypad({
  keypad,
}: {
  keypad: KeypadController;
}): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-gray-5 bg-gray-3 border-t"
      style={{ paddingBottom: insets.bottom }}
    >
      <DimensionKeypad
        keypad={keypad}
        submitLabel="Use"
        submitIcon={CheckIcon}
      />
    </View>
  );
}
