import { clsx } from "clsx";
import type { ReactElement } from "react";
import { playHaptic } from "@/lib/haptics";
import { useThemeColors } from "@/lib/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { LabeledAction } from "./types";

interface ChipProps extends LabeledAction {
  selected?: boolean;
}

export function Chip({
  label,
  icon: Icon,
  selected = false,
  disabled,
  onPress,
}: ChipProps): ReactElement {
  const colors = useThemeColors();
  const color = selected ? colors.accent[11] : colors.gray[11];

  function handlePress(): void {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      aria-selected={selected}
      disabled={disabled}
      hitSlop={4}
      onPress={handlePress}
      className={clsx(
        "min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full border px-3 py-1",
        selected
          ? "border-accent-9 bg-accent-2"
          : "border-gray-5 bg-card active:bg-gray-2",
        disabled && "opacity-50",
      )}
    >
      {Icon && <Icon size={15} weight="bold" color={color} />}
      <Text
        variant="footnote"
        weight="medium"
        numberOfLines={1}
        className="shrink"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
