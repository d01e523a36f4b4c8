import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { Text } from "./Text";
import type { IconComponent } from "./types";
import { type Tone, useToneColors } from "./useToneColors";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  iconWeight?: "bold" | "fill";
  className?: string;
}

export function Badge({
  label,
  tone = "neutral",
  icon: Icon,
  iconWeight = "bold",
  className,
}: BadgeProps): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);

  return (
    <View
      className={twMerge(
        "min-h-5 max-w-full flex-row items-center gap-1 self-start rounded-md px-1.5",
        className,
      )}
      style={{ backgroundColor }}
    >
      {Icon && <Icon size={12} weight={iconWeight} color={color} />}
      <Text
        variant="micro"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="shrink"
        style={{ color }}
      >
        {label}
      </Text>
    </View>
  );
}
