import type { Measure } from "@sheetwright/core/runs/formatFigures";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";

interface FigureProps {
  label: string;
  /** A number is a count. */
  value: Measure | number;
  isLarge?: boolean;
}

/** A cell of a FigureGrid. */
export function Figure({
  label,
  value,
  isLarge = false,
}: FigureProps): ReactElement {
  const measure =
    typeof value === "number" ? { value: formatInteger(value) } : value;
  return (
    <Metric
      label={label}
      {...measure}
      size={isLarge ? "large" : "regular"}
      className="max-w-full min-w-20"
    />
  );
}

/** One column beside a sheet; as many as fit below it. */
export function FigureGrid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-3">{children}</View>;
}
