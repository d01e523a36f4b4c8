import type { Measure } from "@sheetwright/core/runs/formatFigures";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";

interface FigureGridProps {
  /** A number is a count. The first figure is the main one. */
  valuesByLabel: Record<string, Measure | number>;
  isBeside: boolean;
}

/** Columns beside a sheet, under a large main figure; a row below it. */
export function FigureGrid({
  valuesByLabel,
  isBeside,
}: FigureGridProps): ReactElement {
  return (
    <View
      className={clsx(
        "flex-row flex-wrap gap-x-2 gap-y-3",
        !isBeside && "justify-between",
      )}
    >
      {Object.entries(valuesByLabel).map(([label, value], index) => (
        <Metric
          key={label}
          label={label}
          {...(typeof value === "number"
            ? { value: formatInteger(value) }
            : value)}
          size={isBeside && index === 0 ? "large" : "regular"}
          className={clsx(
            isBeside && [
              index === 0 ? "w-full" : "max-w-full",
              typeof value === "number" ? "min-w-10" : "min-w-20",
            ],
          )}
        />
      ))}
    </View>
  );
}
