import { formatLengthValue } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { useWorkshopLayout } from "../hooks/useWorkshopLayout";

const VALUE_STYLES = {
  small: { fontSize: 17, lineHeight: 22 },
  regular: { fontSize: 21, lineHeight: 27 },
  large: { fontSize: 32, lineHeight: 40 },
};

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
  const variant = (
    { small: "footnote", regular: "body", large: "title" } as const
  )[size];

  return (
    <View accessible className="shrink">
      <Text variant={variant} weight="regular" className="text-gray-10">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 py-0.5">
        {leading}
        <Text
          variant="title"
          numberOfLines={2}
          className="shrink"
          style={VALUE_STYLES[size]}
        >
          {value}
        </Text>
      </View>
      {notes.map((note) => (
        <Text
          key={note}
          variant={variant}
          weight="medium"
          className="text-gray-11"
        >
          {note}
        </Text>
      ))}
    </View>
  );
}
