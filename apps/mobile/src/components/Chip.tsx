import type { ReactElement } from "react";
import { View } from "react-native";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { playHaptic } from "@/lib/haptics";
import { useThemeColors } from "@/lib/theme";
import { CompactPill } from "./CompactPill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { LabeledAction } from "./types";

interface ChipProps extends Omit<LabeledAction, "disabled"> {
  selected?: boolean;
}

export function Chip({
  label,
  icon: Icon,
  selected = false,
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
      onPress={handlePress}
      className="web:-outline-offset-2 -my-1 min-h-11 max-w-full min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-[13px] py-2"
    >
      <CompactPill
        className={
          selected
            ? "border-accent-9 bg-accent-2 border"
            : "border-gray-5 bg-card border"
        }
      />
      {Icon && (
        <View>
          <Icon size={15} weight="bold" color={color} />
        </View>
      )}
      <Text
        variant="footnote"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="shrink"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
