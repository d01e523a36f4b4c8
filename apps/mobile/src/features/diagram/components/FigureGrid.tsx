import type { Measure } from "@sheetwright/core/runs/formatFigures";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Metric } from "@/components/Metric";
import type { FigureFormat } from "../arrangeSheetView";

interface FigureGridProps {
  /** A number is a count. The first figure is the main one. */
  valuesByLabel: Record<string, Measure | number>;
  format: FigureFormat;
}

const TABLE_STYLE = {
  className: "flex-col",
  figureClassName: "flex-row flex-wrap items-baseline justify-end gap-x-1",
  mainSize: "regular",
  size: "compact",
} as const;

const FORMAT_STYLES = {
  row: {
    className: "flex-row flex-wrap justify-between gap-x-1 gap-y-3",
    figureClassName: "max-w-full",
    mainSize: "regular",
    size: "regular",
  },
  column: {
    className: "flex-row flex-wrap gap-x-2 gap-y-3",
    figureClassName: "max-w-full",
    mainSize: "large",
    size: "regular",
  },
  table: TABLE_STYLE,
  shortTable: TABLE_STYLE,
} as const;

export function FigureGrid({
  valuesByLabel,
  format,
}: FigureGridProps): ReactElement {
  const { className, figureClassName, mainSize, size } = FORMAT_STYLES[format];

  return (
    <View className={className}>
      {Object.entries(valuesByLabel).map(([label, value], index) => (
        <Metric
          key={label}
          label={label}
          {...(typeof value === "number"
            ? { value: formatInteger(value) }
            : value)}
          size={index === 0 ? mainSize : size}
          className={clsx(
            figureClassName,
            format === "column" && [
              index === 0 && "w-full",
              typeof value === "number" ? "min-w-10" : "min-w-20",
            ],
          )}
        />
      ))}
    </View>
  );
}
