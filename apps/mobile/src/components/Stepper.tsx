import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { playHaptic } from "@/lib/haptics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps {
  /** Completes the buttons' names: "Increase margin". */
  name: string;
  value: number;
  valueText: string;
  /** The buttons move to the adjacent multiple of `step`. */
  step: number;
  isAllowed: (value: number) => boolean;
  onChange: (value: number) => void;
}

export function Stepper({
  name,
  value,
  valueText,
  step,
  isAllowed,
  onChange,
}: StepperProps): ReactElement {
  const [decreaseButton, increaseButton] = [
    {
      verb: "Decrease",
      icon: MinusIcon,
      nextValue: (Math.ceil(value / step) - 1) * step,
    },
    {
      verb: "Increase",
      icon: PlusIcon,
      nextValue: (Math.floor(value / step) + 1) * step,
    },
  ].map(({ verb, icon, nextValue }) => (
    <IconButton
      key={verb}
      label={`${verb} ${name}`}
      icon={icon}
      iconSize={14}
      weight="bold"
      disabled={!isAllowed(nextValue)}
      onPress={() => {
        playHaptic("selection");
        onChange(nextValue);
      }}
      className="active:bg-transparent"
      opacityClassName="active:opacity-50"
    />
  ));

  return (
    <View className="-mx-1 flex-row items-center">
      <View className="bg-gray-3 absolute inset-1 rounded-full" />
      {decreaseButton}
      <Text
        variant="label"
        weight="semibold"
        tabular
        aria-live="polite"
        className="pointer-events-none -mx-2 min-w-11 text-center"
      >
        {valueText}
      </Text>
      {increaseButton}
    </View>
  );
}
