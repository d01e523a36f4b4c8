import type { ReactElement } from "react";
import { View } from "react-native";
import { DimensionField } from "./DimensionField";
import { InlineError } from "./InlineError";
import { type KeypadController, useKeypadSelector } from "./useDimensionKeypad";

interface DimensionFieldRowProps<Name extends string> {
  keypad: KeypadController<Name>;
  names: NoInfer<Name>[];
}

/** DimensionFields side by side, with the first of their errors at full width below. */
export function DimensionFieldRow<Name extends string>({
  keypad,
  names,
}: DimensionFieldRowProps<Name>): ReactElement {
  const error = useKeypadSelector(keypad, ({ getError }) =>
    names.map(getError).find(Boolean),
  );

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {names.map((name) => (
          <View key={name} style={{ flex: keypad.fields[name].flex ?? 1 }}>
            <DimensionField keypad={keypad} name={name} />
          </View>
        ))}
      </View>
      {error ? <InlineError message={error} /> : null}
    </View>
  );
}
