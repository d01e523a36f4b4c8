import type { JobSheet } from "@sheetwright/solver/model/job";
import { isActiveSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import type { RunGroup } from "./loadRunGroup";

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

/** Returns the runs that take their sheets from the stock in `run`'s snapshot. */
export function listConsumingRuns({
  run,
  linkedRuns,
  calculatedRun,
}: RunGroup): CuttingRun[] {
  // A continuation's snapshot already excludes the sheets of the runs that it continues, and of the recuts before its calculation.
  return linkedRuns.filter(
    ({ summary, recut }) =>
      summary.number >= (recut ? calculatedRun : run.summary).number,
  );
}

/** Returns `sheets`, the stock of `group.run`, without those that its job's recuts have taken since. */
export function deductRecutSheets(
  sheets: readonly JobSheet[],
  group: RunGroup,
): JobSheet[] {
  const recuts = listConsumingRuns(group).filter(
    (run) => run.recut && run !== group.run,
  );
  return sheets.map((sheet) => ({
    ...sheet,
    qty: getRemainingQty(sheet, recuts),
  }));
}
