import type { JobSheet } from "@sheetwright/solver/model/job";
import { isActiveSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";

/** Returns the quantity of a stock sheet that `runs` leave; null when it is unlimited. */
export function getRemainingQty(
  { id, qty }: JobSheet,
  runs: readonly CuttingRun[],
): number | null {
  if (qty === null) return null;
  const usedSheets = runs
    .flatMap(({ sheets }) => sheets)
    .filter(
      (sheet) => isActiveSheet(sheet) && sheet.layout.stockSheetId === id,
    );
  return Math.max(0, qty - usedSheets.length);
}
