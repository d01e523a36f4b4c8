import type { CuttingJob, SawSettings } from "@sheetwright/solver/model/job";
import {
  canRotatePart,
  listStock,
  type Stock,
} from "@sheetwright/solver/model/stock";
import { getOverhang } from "./collision";
import type { DraftSheet } from "./draftSheet";
import { findFreePosition } from "./findFreePosition";
import { moveGroup, type PlacementGroup, rotateGroup } from "./placementGroup";
import type { GroupLocation, TransferTarget } from "./sheetEdits";

/** A sheet that a group can move to. */
export interface Destination {
  sheet: DraftSheet;
  sheetIndex: number;
  isNew: boolean;
}

/** Returns `group` in the first corner of `stock`, in each orientation that is allowed and fits; the current one first. */
function listOrientations(
  group: PlacementGroup,
  stock: Stock,
): PlacementGroup[] {
  const movedGroup = moveGroup(group, stock.usableBounds);
  return [movedGroup, rotateGroup(movedGroup, stock)].filter(
    ({ placedParts, bounds }) =>
      getOverhang(bounds, stock.usableBounds) === 0 &&
      placedParts.every(
        ({ part, rotated }) => !rotated || canRotatePart(part, stock),
      ),
  );
}

/** Every remnant of a run is in use, so only stock sheets can have a spare. */
function hasSpareSheet(
  { stockSheetId, qty }: Stock,
  sheets: readonly DraftSheet[],
): boolean {
  if (stockSheetId === null) return false;
  const usedSheets = sheets.filter(
    ({ stock }) => stock.stockSheetId === stockSheetId,
  );
  return qty === null || usedSheets.length < qty;
}

/** Returns the other sheets of the same material that are large enough, then a new sheet of each size in stock. */
export function listDestinations(
  job: CuttingJob,
  sheets: readonly DraftSheet[],
  source: GroupLocation,
): Destination[] {
  const { materialKey } = sheets[source.sheetIndex].stock;
  const existingSheets = sheets.map((sheet, sheetIndex) => ({
    sheet,
    sheetIndex,
    isNew: false,
  }));
  const newSheets = listStock(job)
    .filter((stock) => hasSpareSheet(stock, sheets))
    .map((stock) => ({
      sheet: { stock, groups: [] },
      sheetIndex: sheets.length,
      isNew: true,
    }));

  return [...existingSheets, ...newSheets].filter(
    ({ sheet: { stock }, sheetIndex }) =>
      sheetIndex !== source.sheetIndex &&
      stock.materialKey === materialKey &&
      listOrientations(source.group, stock).length > 0,
  );
}

/** Positions `group` in free space, rotated if necessary. Without room it goes in the first corner, for the user to resolve. */
export function planTransfer(
  group: PlacementGroup,
  { sheet, sheetIndex }: Destination,
  settings: SawSettings,
): TransferTarget & { hasFreePosition: boolean } {
  const { stock } = sheet;
  const orientations = listOrientations(group, stock);
  for (const orientation of orientations) {
    const position = findFreePosition(sheet, orientation, settings);
    if (position)
      return {
        sheetIndex,
        stock,
        group: moveGroup(orientation, position),
        hasFreePosition: true,
      };
  }
  return { sheetIndex, stock, group: orientations[0], hasFreePosition: false };
}
