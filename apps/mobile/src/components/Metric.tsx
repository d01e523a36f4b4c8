import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { Text } from "./Text";

const VALUE_VARIANTS = {
  compact: "body",
  regular: "headline",
  large: "display",
} as const;

interface MetricProps {
  label: string;
  value: string | number;
  unit?: string;
  size?: keyof typeof VALUE_VARIANTS;
  /** Shown after the value. */
  accessory?: ReactNode;
  className?: string;
}

export function Metric({
  label,
  value,
  unit,
  size = "regular",
  accessory,
  className,
}: MetricProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}
      className={className}
    >
      <Text
        variant="caption"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="text-gray-10 mr-auto"
      >
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-0.5">
        <Text
          variant={VALUE_VARIANTS[size]}
          weight={size === "large" ? "bold" : "semibold"}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="shrink"
        >
          {value}
        </Text>
        {unit ? (
          <Text
            variant="footnote"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            className="text-gray-10"
          >
            {unit}
          </Text>
        ) : null}
        {accessory}
      </View>
    </View>
  );
}
