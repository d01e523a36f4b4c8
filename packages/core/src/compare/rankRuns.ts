import type { Run } from "../records/run";
import { findBestValue, formatGap, type Metric, type Metrics } from "./metrics";

export interface Ranking {
  /** All runs, best first. */
  runs: Run[];
  /** The runs that place every part, best first. Only they can be best. */
  completeRuns: Run[];
  /** More than one in a tie. */
  bestRuns: Run[];
  /** Cost, or waste when a complete run has no prices. */
  primaryMetric: Metric;
}

function filterBestRuns(runs: readonly Run[], metric: Metric): Run[] {
  const bestValue = findBestValue(metric, runs);
  return runs.filter(
    (run) => formatGap(metric, metric.getValue(run), bestValue) === null,
  );
}

/** Ranks by unplaced parts, then by the primary metric, then by cut length. */
export function rankRuns(runs: readonly Run[], metrics: Metrics): Ranking {
  const hasPrices = runs.every(
    (run) => run.unplacedCount > 0 || run.totalCost !== null,
  );
  const primaryMetric = hasPrices ? metrics.cost : metrics.waste;
  const rankedRuns = [...runs].sort(
    (first, second) =>
      first.unplacedCount - second.unplacedCount ||
      (primaryMetric.getValue(first) ?? 0) -
        (primaryMetric.getValue(second) ?? 0) ||
      first.cutLengthMm - second.cutLengthMm,
  );
  const completeRuns = rankedRuns.filter((run) => run.unplacedCount === 0);
  const bestRuns = filterBestRuns(
    filterBestRuns(completeRuns, primaryMetric),
    metrics.cutLength,
  );
  return { runs: rankedRuns, completeRuns, bestRuns, primaryMetric };
}
