import { splitMixedNumber } from "@sheetwright/core/units/splitMixedNumber";
import { clsx } from "clsx";
import { clamp } from "es-toolkit/math/clamp";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { FieldFrame } from "./FieldFrame";
import { getCursorSelection } from "./keypadCursor";
import { FRACTION_SCALE, MixedNumber } from "./MixedNumber";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";
import {
  type KeypadController,
  type KeypadField,
  useKeypadSelector,
} from "./useDimensionKeypad";

const MAX_FONT_SIZE = 22;
const MIN_FONT_SIZE = 13;
const PLACEHOLDER_FONT_SIZE = 15;
/** The average advance of a character in Inter SemiBold, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.64;
const MAX_FONT_SCALE = 1.2;

interface DimensionFieldProps<Name extends string> {
  keypad: KeypadController<Name>;
  name: Name;
}

function getSuffix({ suffix, format }: KeypadField): string | undefined {
  return format === "integer" || format === "decimal"
    ? suffix
    : (suffix ?? format);
}

/** Returns the largest font size that shows `characterCount` characters in `inputWidth`. */
function getFontSize(characterCount: number, inputWidth: number): number {
  if (characterCount === 0) return PLACEHOLDER_FONT_SIZE;
  const fittingSize = Math.floor(
    inputWidth / (characterCount * CHARACTER_WIDTH_EM),
  );
  return clamp(fittingSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

interface MixedNumberOverlayProps {
  text: string;
  fontSize: number;
  /** The keypad selects either all of `text` or its end. */
  selection: TextInputProps["selection"];
}

/** Covers the input, which has one font size, and redraws its selection or caret. */
function MixedNumberOverlay({
  text,
  fontSize,
  selection,
}: MixedNumberOverlayProps): ReactElement {
  return (
    <View
      aria-hidden
      className="bg-card pointer-events-none absolute inset-0 flex-row items-center"
    >
      <Text
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={clsx(
          "shrink tracking-normal",
          selection?.start === 0 ? "bg-accent-5" : "bg-card",
        )}
        style={{ fontSize }}
      >
        <MixedNumber text={text} fontSize={fontSize} />
      </Text>
      {selection?.start === text.length && (
        <View className="bg-accent-9 h-6 w-0.5 rounded-full" />
      )}
    </View>
  );
}

/** A number field that takes the DimensionKeypad, a hardware keyboard and paste, but opens no system keyboard. */
export function DimensionField<Name extends string>({
  keypad,
  name,
}: DimensionFieldProps<Name>): ReactElement {
  const [inputWidth, setInputWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const field = keypad.fields[name];
  const text = useKeypadSelector(keypad, ({ getText }) => getText(name));
  const error = useKeypadSelector(keypad, ({ getError }) => getError(name));
  const cursor = useKeypadSelector(
    keypad,
    ({ getActiveName, isTextFieldFocused, getCursor }) =>
      getActiveName() === name && !isTextFieldFocused() ? getCursor() : null,
  );
  const areKeysHidden = useKeypadSelector(keypad, keypad.areKeysHidden);
  const suffix = getSuffix(field);
  const isActive = cursor !== null;
  const selection = cursor ? getCursorSelection(cursor, text) : undefined;
  const { whole, fraction } = splitMixedNumber(text);
  // A hardware keyboard can put the caret anywhere, which only the input itself shows.
  const hasHardwareCaret = isActive && (areKeysHidden || !selection);
  const hasOverlay = fraction !== "" && !hasHardwareCaret;
  const fontSize = getFontSize(
    whole.length + fraction.length * (hasOverlay ? FRACTION_SCALE : 1),
    inputWidth / Math.min(fontScale, MAX_FONT_SCALE),
  );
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
          selection={selection}
          inputMode="none"
          autoFocus={isActive}
          autoComplete="off"
          autoCorrect={false}
          // On an iPad the shortcuts bar would cover the keypad's last row.
          disableKeyboardShortcuts
          submitBehavior="submit"
          // react-native-web does not read `submitBehavior`.
          blurOnSubmit={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={handleFocus}
          onPress={selectValue}
          onChangeText={(nextText) => keypad.changeText(name, nextText)}
          onSubmitEditing={keypad.submitForm}
          className={clsx("grow", text !== "" && "font-semibold")}
          style={{ fontSize }}
        />
        {hasOverlay && (
          <MixedNumberOverlay
            text={text}
            fontSize={fontSize}
            selection={selection}
          />
        )}
      </View>
      {suffix && (text !== "" || !field.placeholder) ? (
        <Text
          variant="footnote"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-gray-10"
        >
          {suffix}
        </Text>
      ) : null}
    </FieldFrame>
  );
}
