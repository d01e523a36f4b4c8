import { listSheetOffcuts } from "../remnants/keptOffcuts";
import { indexDoneCuts } from "../workshop/cutProgress";
import type { CutSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";

/** A sheet without marks is also started when the library or a recut relies on one of its offcuts. */
export function listStartedSheets(run: CuttingRun): CutSheet[] {
  const doneCuts = indexDoneCuts(run.marks);
  return run.sheets.filter(
    ({ sheetIndex }) =>
      doneCuts.has(sheetIndex) ||
      listSheetOffcuts(run, sheetIndex).some(({ isKept }) => isKept),
  );
}
