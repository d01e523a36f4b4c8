import { NumpadIcon } from "phosphor-react-native/src/icons/Numpad";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import type { LabeledAction } from "./types";

function KeyHint({
  keyName,
  label,
}: {
  keyName: string;
  label: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="border-gray-6 bg-card rounded-md border border-b-2 px-1.5 py-0.5">
        <Text variant="micro" weight="semibold" className="text-gray-11">
          {keyName}
        </Text>
      </View>
      <Text variant="caption" className="text-gray-10">
        {label}
      </Text>
    </View>
  );
}

interface KeyboardBarProps {
  submitAction: LabeledAction;
  onShowKeypad: () => void;
  className?: string;
}

/** Replaces the keypad while a hardware keyboard is in use. */
export function KeyboardBar({
  submitAction,
  onShowKeypad,
  className,
}: KeyboardBarProps): ReactElement {
  return (
    <View
      className={twMerge(
        "bg-gray-3 flex-row items-center gap-2 px-4 py-3",
        className,
      )}
    >
      <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
        <KeyHint keyName="Tab" label="Next field" />
        <KeyHint keyName="Enter" label={submitAction.label} />
      </View>
      <IconButton
        icon={NumpadIcon}
        label="Show the number keys"
        onPress={onShowKeypad}
      />
      <Button {...submitAction} className="min-h-11" />
    </View>
  );
}
