import type { JobSheet } from "@sheetwright/solver/model/job";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { isActiveSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import type { RunGroup } from "./loadRunGroup";

/** Returns one entry for each physical sheet that `runs` cut. */
function listPlannedStock(runs: readonly CuttingRun[]): Stock[] {
  return runs
    .flatMap(({ sheets }) => sheets)
    .filter(isActiveSheet)
    .map(({ layout }) => layout.stock);
}

/** Returns the remnants that `runs` cut. A draft among them has not claimed its own. */
export function getPlannedRemnantIds(runs: readonly CuttingRun[]): Set<string> {
  return new Set(
    listPlannedStock(runs).flatMap(({ remnantId }) => remnantId ?? []),
  );
}

/** Returns the quantity of a stock sheet that `runs` leave; null when it is unlimited. */
export function getRemainingQty(
  stockSheet: JobSheet,
  runs: readonly CuttingRun[],
): number | null {
  const { id, qty } = stockSheet;
  if (qty === null) return null;
  // An edit of the stock sheet can have changed its material since.
  const materialKey = getMaterialKey(stockSheet);
  const usedSheets = listPlannedStock(runs).filter(
    (stock) => stock.stockSheetId === id && stock.materialKey === materialKey,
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
