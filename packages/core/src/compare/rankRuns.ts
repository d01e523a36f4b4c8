import type { Run } from "../records/run";
import { type CostMismatch, findCostMismatch } from "./findCostMismatch";
import { findBestRun, formatGap, type Metric, type Metrics } from "./metrics";

export interface Ranking {
  /** All runs, best first. */
  runs: Run[];
  /** The runs that place every part, best first. Only they can be best. */
  completeRuns: Run[];
  /** More than one in a tie. */
  bestRuns: Run[];
  /** Why the costs of `completeRuns` are not comparable. */
  costMismatch: CostMismatch | null;
  /** Cost, or waste when there is a `costMismatch`. */
  primaryMetric: Metric;
}

function isCompleteRun(run: Run): boolean {
  return run.unplacedCount === 0;
}

function filterBestRuns(runs: readonly Run[], metric: Metric): Run[] {
  if (runs.length === 0) return [];
  const bestRun = findBestRun(metric, runs);
  return runs.filter((run) => formatGap(metric, run, bestRun) === null);
}

/** Ranks by unplaced parts, then by the primary metric, then by cut length. */
export function rankRuns(runs: readonly Run[], metrics: Metrics): Ranking {
  const costMismatch = findCostMismatch(runs.filter(isCompleteRun));
  const primaryMetric = costMismatch ? metrics.waste : metrics.cost;
  const rankedRuns = [...runs].sort(
    (first, second) =>
      first.unplacedCount - second.unplacedCount ||
      (primaryMetric.getValue(first) ?? 0) -
        (primaryMetric.getValue(second) ?? 0) ||
      first.cutLengthMm - second.cutLengthMm,
  );
  const completeRuns = rankedRuns.filter(isCompleteRun);
  const bestRuns = filterBestRuns(
    filterBestRuns(completeRuns, primaryMetric),
    metrics.cutLength,
  );
  return {
    runs: rankedRuns,
    completeRuns,
    bestRuns,
    costMismatch,
    primaryMetric,
  };
}
