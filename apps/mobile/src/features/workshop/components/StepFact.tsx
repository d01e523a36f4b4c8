import { estimateTextWidth } from "@sheetwright/core/diagram/estimateTextWidth";
import { formatLengthValue } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/Text";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";

/** The facts are large already, and at a greater scale an inch size would break inside its fraction. */
export const FACT_MAX_FONT_SCALE = 1.25;

const VALUE_STYLES = {
  small: { fontSize: 17, lineHeight: 22 },
  regular: { fontSize: 21, lineHeight: 27 },
  large: { fontSize: 32, lineHeight: 40 },
};

/** A longer value beside `leading` takes the next smaller style. */
const MAX_FULL_SIZE_LENGTH = 7;
const SMALLER_SIZES = {
  small: "small",
  regular: "small",
  large: "regular",
} as const;

/** Formats a size that wraps only at the ×, never inside a fraction. */
export function formatFactSize(
  lengthMm: number,
  widthMm: number,
  unit: LengthUnit,
): string {
  return [lengthMm, widthMm]
    .map((sizeMm) => formatLengthValue(sizeMm, unit).replace(" ", "\u00A0"))
    .join(" × ");
}

interface StepFactProps {
  label: string;
  value: string;
  /** Shown before `value`. */
  leading?: ReactNode;
  /** Lines below `value`. */
  notes?: string[];
}

export function StepFact({
  label,
  value,
  leading,
  notes = [],
}: StepFactProps): ReactElement {
  const { size } = useWorkshopLayout();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    FACT_MAX_FONT_SCALE,
  );
  const variant = (
    { small: "footnote", regular: "body", large: "headline" } as const
  )[size];
  const valueStyle =
    VALUE_STYLES[
      leading && value.length > MAX_FULL_SIZE_LENGTH
        ? SMALLER_SIZES[size]
        : size
    ];
  // The value moves below `leading` only when a word would break beside it.
  const longestWordWidth = Math.max(
    ...value
      .split(" ")
      .map((word) => estimateTextWidth(word, valueStyle.fontSize * fontScale)),
  );

  return (
    <View accessible className="shrink">
      <Text
        variant={variant}
        weight="regular"
        maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
        className="text-gray-10"
      >
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 py-0.5">
        {leading}
        <Text
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
          className="shrink grow"
          style={{ ...valueStyle, flexBasis: longestWordWidth }}
        >
          {value}
        </Text>
      </View>
      {notes.map((note) => (
        <Text
          key={note}
          variant={variant}
          weight="medium"
          maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
          className="text-gray-11"
        >
          {note}
        </Text>
      ))}
    </View>
  );
}
