import { DARK_PALETTE } from "@sheetwright/core/theme/palette";
import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";
import { SHADOWS } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { memoWithHandler } from "@/lib/memoWithHandler";
import { useThemeColors } from "@/lib/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { LabeledAction } from "./types";

const VARIANT_CLASSES = {
  digit: "bg-raised active:bg-gray-5",
  symbol: "bg-gray-1 active:bg-gray-5",
  selected: "border-accent-9 bg-accent-2 border",
  next: "bg-gray-12",
  submit: "bg-accent-9",
};

/** In the dark theme `gray-1` is darker than the keypad, so a symbol key needs another step. */
const DARK_VARIANT_CLASSES: Partial<typeof VARIANT_CLASSES> = {
  symbol: "bg-gray-5 active:bg-gray-7",
};

interface DimensionKeyProps extends LabeledAction {
  variant: keyof typeof VARIANT_CLASSES;
  /** The visible text, where it differs from `label`. */
  caption?: string;
}

export const DimensionKey = memoWithHandler(
  "onPress",
  function DimensionKey({
    label,
    caption = label,
    icon: Icon,
    variant,
    disabled,
    onPress,
  }: DimensionKeyProps): ReactElement {
    const colors = useThemeColors();
    const color = {
      digit: colors.gray[12],
      symbol: disabled ? colors.gray[7] : colors.gray[12],
      selected: colors.accent[11],
      next: colors.gray[1],
      submit: colors.accentContrast,
    }[variant];

    function handlePress(): void {
      playHaptic("selection");
      onPress();
    }

    return (
      <Touchable
        aria-label={label}
        // A hardware keyboard types directly, so Tab stops only on the submit key.
        tabIndex={variant === "submit" ? 0 : -1}
        disabled={disabled}
        hitSlop={3}
        onPress={handlePress}
        className={twMerge(
          "flex-1 items-center justify-center gap-0.5 rounded-xl",
          VARIANT_CLASSES[variant],
          colors === DARK_PALETTE && DARK_VARIANT_CLASSES[variant],
        )}
        style={SHADOWS.raised}
      >
        {Icon && (
          <Icon
            size={22}
            weight={variant === "submit" ? "bold" : "regular"}
            color={color}
          />
        )}
        {caption ? (
          <Text
            variant={variant === "digit" ? "title" : "body"}
            weight={variant === "digit" ? "medium" : "semibold"}
            maxFontSizeMultiplier={1.2}
            style={{ color }}
          >
            {caption}
          </Text>
        ) : null}
      </Touchable>
    );
  },
);
