import { sortDescending } from "@sheetwright/solver/collections";
import type { Run } from "../records/run";
import {
  formatMeasure,
  formatYield,
  getAreaMeasure,
  getCutLengthMeasure,
  getYieldMeasure,
} from "../runs/formatFigures";
import { formatInteger, formatMoney } from "../units/formatQuantities";
import type { LengthUnit } from "../units/lengthUnit";
import { hasMissingPrices } from "./findCostMismatch";

/** One figure by which runs are compared. */
export interface Metric {
  label: string;
  /** Returns null when the run has no such figure. */
  getValue: (run: Run) => number | null;
  formatValue: (value: number, run: Run) => string;
  /** The default is `formatValue`. */
  formatDifference?: (difference: number) => string;
  isHigherBetter?: boolean;
}

/** In display order. */
export type Metrics = Record<
  "sheets" | "yield" | "waste" | "cost" | "cutLength",
  Metric
>;

export function createMetrics(unit: LengthUnit): Metrics {
  return {
    sheets: {
      label: "Sheets",
      getValue: (run) => run.sheetsUsed,
      formatValue: formatInteger,
    },
    yield: {
      label: "Yield",
      getValue: (run) => run.yieldPct,
      formatValue: formatYield,
      formatDifference: (points) => `${getYieldMeasure(points).value} points`,
      isHigherBetter: true,
    },
    waste: {
      label: "Waste",
      getValue: (run) => run.wasteAreaMm2,
      formatValue: (areaMm2) => formatMeasure(getAreaMeasure(areaMm2, unit)),
    },
    cost: {
      label: "Cost",
      getValue: (run) => run.totalCost,
      formatValue: (amount, run) =>
        (hasMissingPrices(run) ? "From " : "") +
        formatMoney(amount, run.currency),
    },
    cutLength: {
      label: "Cut length",
      getValue: (run) => run.cutLengthMm,
      formatValue: (lengthMm) =>
        formatMeasure(getCutLengthMeasure(lengthMm, unit)),
    },
  };
}

/** `runs` must not be empty, and each must have the figure. */
export function findBestRun(metric: Metric, runs: readonly Run[]): Run {
  const sign = metric.isHigherBetter ? 1 : -1;
  return sortDescending(runs, (run) => sign * (metric.getValue(run) ?? 0))[0];
}

/** Formats the absolute difference. Returns null when a value is missing or the difference displays as zero. */
export function formatGap(
  metric: Metric,
  first: Run,
  second: Run,
): string | null {
  const firstValue = metric.getValue(first);
  const secondValue = metric.getValue(second);
  if (firstValue === null || secondValue === null) return null;
  const formatDifference = metric.formatDifference ?? metric.formatValue;
  const text = formatDifference(Math.abs(firstValue - secondValue), first);
  return text === formatDifference(0, first) ? null : text;
}
