import { estimateTextWidth } from "@sheetwright/core/diagram/estimateTextWidth";
import { formatLengthValue } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { MixedNumber } from "@/components/MixedNumber";
import { Text } from "@/components/Text";
import { useWindowLayout } from "@/lib/windowLayout";
import {
  FACT_MAX_FONT_SCALE,
  useWorkshopLayout,
} from "../hooks/useWorkshopLayout";

const VALUE_STYLES = {
  small: { fontSize: 17, lineHeight: 22 },
  regular: { fontSize: 21, lineHeight: 27 },
  large: { fontSize: 32, lineHeight: 40 },
};

const SIZE_SEPARATOR = " × ";
/** A longer value takes the next smaller style. */
const MAX_VALUE_LENGTH = 12;
const MAX_VALUE_LENGTH_WITH_LEADING = 7;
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
    .join(SIZE_SEPARATOR);
}

/** Sets the fractions of a size smaller, so that it fits one line. */
function FactValue({
  text,
  fontSize,
}: {
  text: string;
  fontSize: number;
}): ReactNode {
  const separatorIndex = text.indexOf(SIZE_SEPARATOR);
  if (separatorIndex < 0) return text;

  return (
    <>
      <MixedNumber text={text.slice(0, separatorIndex)} fontSize={fontSize} />
      <MixedNumber text={text.slice(separatorIndex)} fontSize={fontSize} />
    </>
  );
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
  const { size, factFontScale } = useWorkshopLayout();
  const { isShort } = useWindowLayout();
  const variant = (
    { small: "footnote", regular: "body", large: "headline" } as const
  )[size];
  const maxLength = leading ? MAX_VALUE_LENGTH_WITH_LEADING : MAX_VALUE_LENGTH;
  const valueStyle =
    VALUE_STYLES[value.length > maxLength ? SMALLER_SIZES[size] : size];
  // The value moves below `leading` only when a word would break beside it.
  const longestWordWidth = Math.max(
    ...value
      .split(" ")
      .map((word) =>
        estimateTextWidth(word, valueStyle.fontSize * factFontScale),
      ),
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
          numberOfLines={leading && isShort ? 1 : 2}
          maxFontSizeMultiplier={FACT_MAX_FONT_SCALE}
          className="shrink grow"
          style={{ ...valueStyle, flexBasis: longestWordWidth }}
        >
          <FactValue text={value} fontSize={valueStyle.fontSize} />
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
