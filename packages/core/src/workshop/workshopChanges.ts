import {
  buildCreateChange,
  buildDeleteChange,
  buildRestoreChange,
} from "../records/changes";
import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "../records/collections";
import type { RecordChange } from "../records/operation";
import {
  buildClaimChanges,
  buildReleaseChanges,
} from "../remnants/runRemnants";
import {
  countCuts,
  getDoneFlags,
  indexDoneCuts,
  listStepMarks,
  type StepAddress,
} from "./cutProgress";
import type { CutSheet } from "./cutSheets";
import type { CutStep } from "./cutStep";
import type { CuttingRun } from "./cuttingRun";

export function buildProgressChanges({
  projectId,
  runId,
  sheets,
  progress,
}: Pick<
  CuttingRun,
  "projectId" | "runId" | "sheets" | "progress"
>): RecordChange[] {
  if (progress) return [];
  const collection = getRunProgressCollection(projectId);
  return [
    buildCreateChange(collection, runId, {
      cutCount: countCuts(sheets),
      doneCutCount: 0,
    }),
    // The create changes nothing when the run was started and cancelled before.
    buildRestoreChange(collection, runId),
  ];
}

/** Starts `run` and claims its remnants. Returns no changes when both have happened. */
export function buildStartChanges(run: CuttingRun): RecordChange[] {
  return [...buildProgressChanges(run), ...buildClaimChanges(run)];
}

function buildStepMarkChanges(
  run: CuttingRun,
  sheetIndex: number,
  steps: CutStep[],
  createId: () => string,
): RecordChange[] {
  const collection = getCutMarkCollection(run.runId);
  return [
    ...buildStartChanges(run),
    ...steps
      .flatMap(({ cutOrders }) => cutOrders)
      .map((cutOrder) =>
        buildCreateChange(collection, createId(), { sheetIndex, cutOrder }),
      ),
  ];
}

/** Marks the cuts of one step, and starts the run if it is a draft. */
export function buildMarkChanges(
  run: CuttingRun,
  { sheetIndex, stepIndex }: StepAddress,
  createId: () => string,
): RecordChange[] {
  const step = run.sheets[sheetIndex].steps[stepIndex];
  return buildStepMarkChanges(run, sheetIndex, [step], createId);
}

/** Marks the open steps of `sheet`, and starts the run if it is a draft. */
export function buildSheetMarkChanges(
  run: CuttingRun,
  sheet: CutSheet,
  createId: () => string,
): RecordChange[] {
  const doneFlags = getDoneFlags(sheet, indexDoneCuts(run.marks));
  const openSteps = sheet.steps.filter((_, index) => !doneFlags[index]);
  return buildStepMarkChanges(run, sheet.sheetIndex, openSteps, createId);
}

/** Deletes the marks of one step that this device has. A mark that it has not seen survives. */
export function buildUnmarkChanges(
  run: CuttingRun,
  address: StepAddress,
  now: Date,
): RecordChange[] {
  return listStepMarks(run.sheets, run.marks, address).map((mark) =>
    buildDeleteChange(getCutMarkCollection(run.runId), mark, now),
  );
}

/** Returns `run` to draft and releases its uncut remnants. The marks stay. */
export function buildCancelChanges(run: CuttingRun, now: Date): RecordChange[] {
  if (!run.progress) return [];
  return [
    buildDeleteChange(
      getRunProgressCollection(run.projectId),
      run.progress,
      now,
    ),
    ...buildReleaseChanges(run),
  ];
}
