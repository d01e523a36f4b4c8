import {
  FRACTION_KEYS,
  isKeyEnabled,
  type KeypadKey,
} from "@sheetwright/core/editor/keypadKeys";
import { clsx } from "clsx";
import { BackspaceIcon } from "phosphor-react-native/src/icons/Backspace";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { DimensionKey } from "./DimensionKey";
import { KeyboardBar } from "./KeyboardBar";
import type { IconComponent } from "./types";
import { type KeypadController, useKeypadSelector } from "./useDimensionKeypad";

const DECIMAL_ROWS: KeypadKey[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  [".", "0", "00"],
];
const INCH_ROWS: KeypadKey[][] = [
  ["1", "2", "3", "/16"],
  ["4", "5", "6", "/32"],
  ["7", "8", "9", "/64"],
  [".", "0", "space", "/"],
];

const KEY_GAP = 6;
const SHORT_WINDOW_HEIGHT = 700;

export interface DimensionKeypadProps {
  keypad: KeypadController;
  submitLabel: string;
  submitIcon: IconComponent;
  className?: string;
}

/** The keys for a form's DimensionFields. Its layout is the same for every field of the form. */
export function DimensionKeypad({
  keypad,
  submitLabel,
  submitIcon,
  className,
}: DimensionKeypadProps): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const keyHeight =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 44 : 48;
  const enteredFraction = useKeypadSelector(
    keypad,
    ({ getText, getActiveName }) =>
      getText(getActiveName()).match(/\d+\/\d+$/)?.[0],
  );
  const activeFormat = useKeypadSelector(
    keypad,
    ({ fields, getActiveName }) => fields[getActiveName()].format,
  );
  const isTextFieldFocused = useKeypadSelector(
    keypad,
    keypad.isTextFieldFocused,
  );
  const areKeysHidden = useKeypadSelector(keypad, keypad.areKeysHidden);
  if (isTextFieldFocused && isKeyboardVisible) return null;
  if (areKeysHidden) {
    return (
      <KeyboardBar
        submitAction={{
          label: submitLabel,
          icon: submitIcon,
          onPress: keypad.submitForm,
        }}
        onShowKeypad={keypad.showKeys}
        className={className}
      />
    );
  }

  const hasInchKeys = Object.values(keypad.fields).some(
    ({ format }) => format === "in",
  );
  const rows = hasInchKeys ? INCH_ROWS : DECIMAL_ROWS;

  function renderKey(key: KeypadKey): ReactElement {
    const variant = /^\d$/.test(key) ? "digit" : "symbol";
    return (
      <DimensionKey
        key={key}
        label={key}
        variant={key === enteredFraction ? "selected" : variant}
        disabled={!isKeyEnabled(key, activeFormat)}
        onPress={() => keypad.pressKey(key)}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label="Keypad"
      // Stops a browser from moving the focus from the field to the pressed key.
      onPointerDown={(event) => event.preventDefault()}
      className={clsx("bg-gray-3 gap-1.5 p-2", className)}
    >
      {hasInchKeys && (
        <View className="h-11 flex-row gap-1.5">
          {FRACTION_KEYS.map(renderKey)}
        </View>
      )}
      <View
        className="shrink flex-row gap-1.5"
        style={{ height: rows.length * (keyHeight + KEY_GAP) - KEY_GAP }}
      >
        <View className="flex-1 gap-1.5">
          {rows.map((row) => (
            <View key={row[0]} className="flex-1 flex-row gap-1.5">
              {row.map(renderKey)}
            </View>
          ))}
        </View>
        <View className="w-[22.5%] gap-1.5">
          <View className="flex-1 gap-1.5">
            <DimensionKey
              label="Backspace"
              caption=""
              icon={BackspaceIcon}
              variant="symbol"
              onPress={() => keypad.pressKey("backspace")}
            />
            {Object.keys(keypad.fields).length > 1 && (
              <DimensionKey
                label="Next"
                variant="next"
                onPress={keypad.focusNextField}
              />
            )}
          </View>
          <DimensionKey
            label={submitLabel}
            icon={submitIcon}
            variant="submit"
            onPress={keypad.submitForm}
          />
        </View>
      </View>
    </View>
  );
}
