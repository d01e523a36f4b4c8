import {
  findOpenIndex,
  findOpenStep,
  indexDoneCuts,
  isSheetFinished,
  type StepAddress,
} from "./cutProgress";
import type { CuttingRun } from "./cuttingRun";

/** Like `findOpenStep`, but after the sheet of `start`, one whose last mark is a teammate's comes last. */
export function findOwnOpenStep(
  { sheets, marks }: CuttingRun,
  userId: string | null,
  start: StepAddress,
): StepAddress | null {
  const doneCuts = indexDoneCuts(marks);
  if (!isSheetFinished(sheets[start.sheetIndex], doneCuts))
    return findOpenStep(sheets, doneCuts, start);

  const isTeammateCutting = new Map(
    marks.map((mark) => [mark.sheetIndex, mark.createdBy !== userId]),
  );
  const skipFlags = sheets.map(
    (sheet) =>
      isTeammateCutting.get(sheet.sheetIndex) ||
      isSheetFinished(sheet, doneCuts),
  );
  return findOpenStep(sheets, doneCuts, {
    sheetIndex: findOpenIndex(skipFlags, start.sheetIndex) ?? start.sheetIndex,
    stepIndex: 0,
  });
}
