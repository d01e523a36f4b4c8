import type { CutMark } from "../records/cutMark";
import type { Run } from "../records/run";
import type { RunProgress } from "../records/runProgress";
import { findReplacement } from "./linkedRuns";

/** All records are live. */
interface JobRecords {
  runs: readonly Run[];
  progressRecords: readonly RunProgress[];
  /** Of the run that the continuation continues. */
  parentMarks: readonly CutMark[];
  keptSheetIndices: readonly number[];
}

/** Names a sheet or a run that `continuation` has replaced, and that another device started before it knew. */
export function describeConcurrentCutting(
  continuation: Run,
  { runs, progressRecords, parentMarks, keptSheetIndices }: JobRecords,
): string | undefined {
  const parent = runs.find(({ id }) => id === continuation.parentRunId);
  const mark = parentMarks.find(
    ({ sheetIndex }) => !keptSheetIndices.includes(sheetIndex),
  );
  if (parent && mark)
    return `Sheet ${mark.sheetIndex + 1} of run ${parent.number}`;

  const replacedRun = runs.find(
    (run) =>
      progressRecords.some(({ id }) => id === run.id) &&
      findReplacement(runs, run)?.id === continuation.id,
  );
  return replacedRun && `Run ${replacedRun.number}`;
}
