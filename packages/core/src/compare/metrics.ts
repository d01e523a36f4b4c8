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

/** One figure by which runs are compared. */
export interface Metric {
  label: string;
  /** Returns null when the run has no such figure. */
  getValue: (run: Run) => number | null;
  formatValue: (value: number) => string;
  /** The default is `formatValue`. */
  formatDifference?: (difference: number) => string;
  isHigherBetter?: boolean;
}

/** In display order. */
export type Metrics = Record<
  "sheets" | "yield" | "waste" | "cost" | "cutLength",
  Metric
>;

export function createMetrics(unit: LengthUnit, currency: string): Metrics {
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
      formatValue: (amount) => formatMoney(amount, currency),
    },
    cutLength: {
      label: "Cut length",
      getValue: (run) => run.cutLengthMm,
      formatValue: (lengthMm) =>
        formatMeasure(getCutLengthMeasure(lengthMm, unit)),
    },
  };
}

/** Returns null when none of `runs` has the figure. */
export function findBestValue(
  metric: Metric,
  runs: readonly Run[],
): number | null {
  const values = runs.map(metric.getValue).filter((value) => value !== null);
  if (values.length === 0) return null;
  return metric.isHigherBetter ? Math.max(...values) : Math.min(...values);
}

/** Formats the absolute difference. Returns null when a value is missing or the difference displays as zero. */
export function formatGap(
  metric: Metric,
  first: number | null,
  second: number | null,
): string | null {
  if (first === null || second === null) return null;
  const formatDifference = metric.formatDifference ?? metric.formatValue;
  const text = formatDifference(Math.abs(first - second));
  return text === formatDifference(0) ? null : text;
}
