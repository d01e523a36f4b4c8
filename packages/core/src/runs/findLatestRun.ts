import type { Run } from "../records/run";

/** Returns the run with the highest number. An unsynced run can share a number; the newer one wins. */
export function findLatestRun(runs: readonly Run[]): Run | undefined {
  return [...runs]
    .sort(
      (a, b) => a.number - b.number || a.createdAt.localeCompare(b.createdAt),
    )
    .at(-1);
}
