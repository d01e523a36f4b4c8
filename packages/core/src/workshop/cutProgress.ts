import { sumBy } from "@sheetwright/solver/collections";
import type { CutMark } from "../records/cutMark";
import type { CutSheet } from "./cutSheets";
import type { CutStep } from "./cutStep";

/** The `order` of each done cut, by `sheetIndex`. */
export type DoneCuts = ReadonlyMap<number, ReadonlySet<number>>;

export interface StepAddress {
  sheetIndex: number;
  stepIndex: number;
}

export function indexDoneCuts(liveMarks: readonly CutMark[]): DoneCuts {
  const doneCuts = new Map<number, Set<number>>();
  for (const { sheetIndex, cutOrder } of liveMarks) {
    const cutOrders = doneCuts.get(sheetIndex);
    if (cutOrders) cutOrders.add(cutOrder);
    else doneCuts.set(sheetIndex, new Set([cutOrder]));
  }
  return doneCuts;
}

export function countDoneCuts(doneCuts: DoneCuts): number {
  return sumBy([...doneCuts.values()], ({ size }) => size);
}

export function countCuts(sheets: readonly CutSheet[]): number {
  return sumBy(sheets, ({ cutCount }) => cutCount);
}

function isStepDone(
  doneCuts: DoneCuts,
  sheetIndex: number,
  step: CutStep,
): boolean {
  return step.cutOrders.every((cutOrder) =>
    doneCuts.get(sheetIndex)?.has(cutOrder),
  );
}

/** Returns, for each step of `sheet`, whether it is done. */
export function getDoneFlags(
  { sheetIndex, steps }: CutSheet,
  doneCuts: DoneCuts,
): boolean[] {
  return steps.map((step) => isStepDone(doneCuts, sheetIndex, step));
}

export function isSheetFinished(
  { sheetIndex, cutCount }: CutSheet,
  doneCuts: DoneCuts,
): boolean {
  const doneOrders = doneCuts.get(sheetIndex);
  for (let cutOrder = 1; cutOrder <= cutCount; cutOrder++) {
    if (!doneOrders?.has(cutOrder)) return false;
  }
  return true;
}

/** Returns the first index from `startIndex` on that is not done, else the first such index before it, else null. */
export function findOpenIndex(
  doneFlags: readonly boolean[],
  startIndex: number,
): number | null {
  const laterIndex = doneFlags.indexOf(false, startIndex);
  const index = laterIndex >= 0 ? laterIndex : doneFlags.indexOf(false);
  return index >= 0 ? index : null;
}

/** Returns the next step to cut, starting at `start`; null when the run is finished. */
export function findOpenStep(
  sheets: readonly CutSheet[],
  doneCuts: DoneCuts,
  start: StepAddress = { sheetIndex: 0, stepIndex: 0 },
): StepAddress | null {
  const sheetFlags = sheets.map((sheet) => isSheetFinished(sheet, doneCuts));
  const sheetIndex = findOpenIndex(sheetFlags, start.sheetIndex);
  if (sheetIndex === null) return null;

  const stepIndex = findOpenIndex(
    getDoneFlags(sheets[sheetIndex], doneCuts),
    sheetIndex === start.sheetIndex ? start.stepIndex : 0,
  );
  return stepIndex === null ? null : { sheetIndex, stepIndex };
}

/** Returns undefined without a `mark`, and for one that names no cut of `sheets`. */
export function findMarkedStep(
  sheets: readonly CutSheet[],
  mark: CutMark | undefined,
): StepAddress | undefined {
  if (!mark) return undefined;
  const { sheetIndex, cutOrder } = mark;
  const steps = sheets.at(sheetIndex)?.steps ?? [];
  const stepIndex = steps.findIndex(({ cutOrders }) =>
    cutOrders.includes(cutOrder),
  );
  return stepIndex >= 0 ? { sheetIndex, stepIndex } : undefined;
}

/** Returns the step that `userId` marked last. Undo, the fence status and resuming all start from it. */
export function findLastOwnStep(
  sheets: readonly CutSheet[],
  liveMarks: readonly CutMark[],
  userId: string | null,
): StepAddress | undefined {
  return findMarkedStep(
    sheets,
    liveMarks.filter(({ createdBy }) => createdBy === userId).at(-1),
  );
}

export function listStepMarks(
  sheets: readonly CutSheet[],
  liveMarks: readonly CutMark[],
  { sheetIndex, stepIndex }: StepAddress,
): CutMark[] {
  const { cutOrders } = sheets[sheetIndex].steps[stepIndex];
  return liveMarks.filter(
    (mark) =>
      mark.sheetIndex === sheetIndex && cutOrders.includes(mark.cutOrder),
  );
}
