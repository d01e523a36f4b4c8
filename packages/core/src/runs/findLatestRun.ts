import type { Run } from "../records/run";
import { findReplacement } from "../recuts/linkedRuns";
import { sortRuns } from "./sortRuns";

/** Ignores replaced runs, and recuts, which contain one part instead of the project. */
export function findLatestRun(runs: readonly Run[]): Run | undefined {
  return sortRuns(runs)
    .reverse()
    .find((run) => run.kind !== "recut" && !findReplacement(runs, run));
}
