import { buildDeleteChange, buildUpdateChange } from "../records/changes";
import { getRunProgressCollection, REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { Remnant } from "../records/remnant";
import { listSheetOffcuts } from "../remnants/keptOffcuts";
import { NO_CLAIM } from "../remnants/remnantStatus";
import { listReleasableRemnants } from "../remnants/runRemnants";
import { countCuts, indexDoneCuts } from "../workshop/cutProgress";
import type { CutSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import { buildStartChanges } from "../workshop/workshopChanges";

/** Returns false for a run that was stopped, which keeps its marks. */
export function hasCuttingStarted({
  progress,
  marks,
}: Pick<CuttingRun, "progress" | "marks">): boolean {
  return progress !== undefined && marks.length > 0;
}

/** A sheet without marks is also started when the library or a recut relies on one of its offcuts. */
export function listStartedSheets(run: CuttingRun): CutSheet[] {
  const doneCuts = indexDoneCuts(run.marks);
  return run.sheets.filter(
    ({ sheetIndex }) =>
      doneCuts.has(sheetIndex) ||
      listSheetOffcuts(run, sheetIndex).some(({ isKept }) => isKept),
  );
}

/** Returns the remnants that `run` has claimed for sheets other than `startedSheets`. */
export function listUnstartedRemnants(
  run: CuttingRun,
  startedSheets: CutSheet[],
): Remnant[] {
  return listReleasableRemnants(run)
    .filter(({ sheetIndex }) => !startedSheets.includes(run.sheets[sheetIndex]))
    .map(({ remnant }) => remnant);
}

/** Makes `run` complete when `startedSheets` are cut, and releases the remnants of its other sheets. */
export function buildContinuationChanges(
  run: CuttingRun,
  startedSheets: CutSheet[],
  now: Date,
): RecordChange[] {
  const releases = listUnstartedRemnants(run, startedSheets).map((remnant) =>
    buildUpdateChange(REMNANTS, remnant, NO_CLAIM),
  );
  // Workshop skips a continued draft, so one that keeps sheets must start.
  if (!run.progress)
    return startedSheets.length > 0
      ? [...buildStartChanges({ ...run, sheets: startedSheets }), ...releases]
      : releases;

  const collection = getRunProgressCollection(run.projectId);
  const cutCount = countCuts(startedSheets);
  return [
    cutCount > 0
      ? buildUpdateChange(collection, run.progress, { cutCount })
      : buildDeleteChange(collection, run.progress, now),
    ...releases,
  ];
}
