import type { Run } from "../records/run";
import { findBestRun, formatGap, type Metric, type Metrics } from "./metrics";
import type { Ranking } from "./rankRuns";

export interface ComparedFigure {
  label: string;
  value: string;
  isBest: boolean;
  /** The signed distance from the best value. Null for the best, and for a figure that is not comparable. */
  difference: string | null;
}

function compareFigure(
  run: Run,
  metric: Metric,
  { runs, completeRuns }: Ranking,
  isComparable: boolean,
): ComparedFigure {
  const value = metric.getValue(run);
  const figure = {
    label: metric.label,
    value: value === null ? "No prices" : metric.formatValue(value, run),
  };
  if (!isComparable || !completeRuns.includes(run))
    return { ...figure, isBest: false, difference: null };

  const gap = formatGap(metric, run, findBestRun(metric, completeRuns));
  const sign = metric.isHigherBetter ? "−" : "+";
  return {
    ...figure,
    isBest: gap === null && runs.length > 1,
    difference: gap && sign + gap,
  };
}

/** Returns the figures of `run`, each with its distance from the best. A single run has no best marks. */
export function compareFigures(
  run: Run,
  metrics: Metrics,
  ranking: Ranking,
): ComparedFigure[] {
  return Object.values(metrics).map((metric) =>
    compareFigure(
      run,
      metric,
      ranking,
      metric !== metrics.cost || ranking.costMismatch === null,
    ),
  );
}
