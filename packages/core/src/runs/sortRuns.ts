import type { Run } from "../records/run";

/** Sorts by number. An unsynced run can share a number; the newer one comes last. */
export function sortRuns(runs: readonly Run[]): Run[] {
  return [...runs].sort(
    (first, second) =>
      first.number - second.number ||
      first.createdAt.localeCompare(second.createdAt),
  );
}
