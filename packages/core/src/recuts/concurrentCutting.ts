import type { CutMark } from "../records/cutMark";
import { isLiveRecord } from "../records/recordMetadata";
import type { Run } from "../records/run";
import type { Continuation } from "../records/runContent";
import type { RunProgress } from "../records/runProgress";
import { findReplacement } from "./linkedRuns";

/** Returns the index of a sheet that `continuation` has replaced and that has one of the live `parentMarks`. */
export function findMarkedReplacedSheet(
  { keptSheetIndices }: Continuation,
  parentMarks: readonly CutMark[],
): number | undefined {
  return parentMarks.find(
    ({ sheetIndex }) => !keptSheetIndices.includes(sheetIndex),
  )?.sheetIndex;
}

/** A recut has live progress from the start. Deleted progress still counts the marks that arrive. */
function isStarted({ kind }: Run, progress: RunProgress | undefined): boolean {
  if (!progress) return false;
  return (
    progress.doneCutCount > 0 || (kind !== "recut" && isLiveRecord(progress))
  );
}

/** Returns a run that `currentRun` has replaced and that a device has started. Both lists must include deleted records. */
export function findStartedReplacedRun(
  currentRun: Run,
  runs: readonly Run[],
  progressRecords: readonly RunProgress[],
): Run | undefined {
  const liveRuns = runs.filter(isLiveRecord);
  return runs.find(
    (run) =>
      isStarted(
        run,
        progressRecords.find(({ id }) => id === run.id),
      ) && findReplacement(liveRuns, run)?.id === currentRun.id,
  );
}
