import { clsx } from "clsx";
import { clamp } from "es-toolkit/math";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { FieldFrame } from "./FieldFrame";
import { Text } from "./Text";
import { TextInput } from "./TextInput";
import type { KeypadController, KeypadField } from "./useDimensionKeypad";

const MAX_FONT_SIZE = 22;
const MIN_FONT_SIZE = 13;
const PLACEHOLDER_FONT_SIZE = 15;
/** The average advance of a character in Inter SemiBold, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.64;

interface DimensionFieldProps<Name extends string> {
  keypad: KeypadController<Name>;
  name: Name;
}

function getSuffix({ suffix, format }: KeypadField): string | undefined {
  return format === "integer" || format === "decimal"
    ? suffix
    : (suffix ?? format);
}

/** Returns the largest font size that shows all of `text` in `inputWidth`. */
function getFontSize(text: string, inputWidth: number): number {
  if (text === "") return PLACEHOLDER_FONT_SIZE;
  const fittingSize = Math.floor(
    inputWidth / (text.length * CHARACTER_WIDTH_EM),
  );
  return clamp(fittingSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

/** A number field that takes the DimensionKeypad, a hardware keyboard and paste, but opens no system keyboard. */
export function DimensionField<Name extends string>({
  keypad,
  name,
}: DimensionFieldProps<Name>): ReactElement {
  const [inputWidth, setInputWidth] = useState(Infinity);
  const field = keypad.fields[name];
  const text = keypad.getText(name);
  const error = keypad.getError(name);
  const suffix = getSuffix(field);
  const isActive = keypad.activeName === name && !keypad.isTextFieldFocused;
  const selectValue = (): void => keypad.focusField(name);

  function handleFocus(): void {
    if (!keypad.consumeFocusRequest(name) && !isActive) selectValue();
  }

  return (
    <FieldFrame
      label={field.label}
      focused={isActive}
      invalid={error !== undefined}
      accessible={false}
      tabIndex={-1}
      onPress={selectValue}
    >
      <View
        className="flex-1 self-stretch"
        onLayout={(event) => setInputWidth(event.nativeEvent.layout.width)}
      >
        <TextInput
          ref={(input) => keypad.registerInput(name, input)}
          aria-label={field.label}
          accessibilityHint={error ?? suffix}
          value={text}
          placeholder={field.placeholder}
          selection={isActive ? keypad.selection : undefined}
          inputMode="none"
          autoFocus={isActive}
          autoComplete="off"
          autoCorrect={false}
          // On an iPad the shortcuts bar would cover the keypad's last row.
          disableKeyboardShortcuts
          submitBehavior="submit"
          // react-native-web does not read `submitBehavior`.
          blurOnSubmit={false}
          maxFontSizeMultiplier={1.2}
          onFocus={handleFocus}
          onPress={selectValue}
          onChangeText={(nextText) => keypad.changeText(name, nextText)}
          onSubmitEditing={keypad.submitForm}
          className={clsx("grow", text !== "" && "font-semibold")}
          style={{ fontSize: getFontSize(text, inputWidth) }}
        />
      </View>
      {suffix && (text !== "" || !field.placeholder) ? (
        <Text
          variant="footnote"
          maxFontSizeMultiplier={1.2}
          className="text-gray-10"
        >
          {suffix}
        </Text>
      ) : null}
    </FieldFrame>
  );
}
