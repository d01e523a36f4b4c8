import { sumBy } from "@sheetwright/solver/collections";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import type { Stock } from "@sheetwright/solver/model/stock";
import { isSameSheet } from "../materials/library";
import type { SnapshotSheet } from "../records/runContent";
import { isActiveSheet } from "../workshop/cutSheets";
import type { CuttingRun } from "../workshop/cuttingRun";
import type { RunGroup, StoredRun } from "./loadRunGroup";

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

/** An edit can change a row's material, and a copied project has new IDs for its rows. */
function isSameStock(first: SnapshotSheet, second: SnapshotSheet): boolean {
  return first.id === second.id
    ? getMaterialKey(first) === getMaterialKey(second)
    : first.sortIndex === second.sortIndex && isSameSheet(first, second);
}

/** Returns the row of `sheets` that is `stockSheet` at another time. */
export function findSameStock(
  sheets: readonly SnapshotSheet[],
  stockSheet: SnapshotSheet,
): SnapshotSheet | undefined {
  const matches = sheets.filter((sheet) => isSameStock(sheet, stockSheet));
  // Two devices can add equal rows with the same `sortIndex`.
  return matches.find(({ id }) => id === stockSheet.id) ?? matches.at(0);
}

function countUsedSheets(stockSheet: SnapshotSheet, run: StoredRun): number {
  const match = findSameStock(run.content.snapshot.sheets, stockSheet);
  return listPlannedStock([run]).filter(
    ({ stockSheetId }) => stockSheetId === match?.id,
  ).length;
}

/** Returns the quantity of a stock sheet that `runs` leave; null when it is unlimited. */
export function getRemainingQty(
  stockSheet: SnapshotSheet,
  runs: readonly StoredRun[],
): number | null {
  if (stockSheet.qty === null) return null;
  const usedCount = sumBy(runs, (run) => countUsedSheets(stockSheet, run));
  return Math.max(0, stockSheet.qty - usedCount);
}

/** Returns the runs that take their sheets from the stock in `run`'s snapshot. */
export function listConsumingRuns({
  run,
  linkedRuns,
  calculatedRun,
}: RunGroup): StoredRun[] {
  // A continuation's snapshot already excludes the sheets of the runs that it continues, and of the recuts before its calculation.
  return linkedRuns.filter(
    ({ summary, recut }) =>
      summary.number >= (recut ? calculatedRun : run.summary).number,
  );
}

/** Returns `sheets`, the stock of `group.run`, without those that its job's recuts have taken since. */
export function deductRecutSheets(
  sheets: readonly SnapshotSheet[],
  group: RunGroup,
): SnapshotSheet[] {
  const recuts = listConsumingRuns(group).filter(
    (run) => run.recut && run !== group.run,
  );
  return sheets.map((sheet) => ({
    ...sheet,
    qty: getRemainingQty(sheet, recuts),
  }));
}
