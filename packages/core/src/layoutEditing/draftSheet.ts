import { groupBy, sumBy } from "@sheetwright/solver/collections";
import type { Pattern } from "@sheetwright/solver/model/layout";
import type { Stock } from "@sheetwright/solver/model/stock";
import { weakMapMemoize } from "reselect";
import type { RunContent } from "../records/runContent";
import {
  type PlacedPart,
  type ResolvedLayout,
  resolveLayouts,
} from "../runs/resolveLayouts";
import { groupPlacedParts, type PlacementGroup } from "./placementGroup";

/** One physical sheet in the layout editor. It can be empty or invalid. */
export interface DraftSheet {
  stock: Stock;
  /** The most recently edited group is last. */
  groups: readonly PlacementGroup[];
}

/** Returns one entry per physical sheet, so that an edit changes only one of several identical sheets. */
export function createDraftSheets(content: RunContent): DraftSheet[] {
  return resolveLayouts(content).flatMap((layout) =>
    new Array<DraftSheet>(layout.count).fill({
      stock: layout.stock,
      groups: groupPlacedParts(layout),
    }),
  );
}

export function addGroup(sheet: DraftSheet, group: PlacementGroup): DraftSheet {
  return { ...sheet, groups: [...sheet.groups, group] };
}

export function removeGroups(
  sheet: DraftSheet,
  groups: readonly PlacementGroup[],
): DraftSheet {
  return {
    ...sheet,
    groups: sheet.groups.filter((group) => !groups.includes(group)),
  };
}

export function listPlacedParts({ groups }: DraftSheet): PlacedPart[] {
  return groups.flatMap(({ placedParts }) => placedParts);
}

export function convertSheetToPattern(sheet: DraftSheet): Pattern {
  return {
    stockSheetId: sheet.stock.stockSheetId,
    remnantId: sheet.stock.remnantId,
    count: 1,
    placements: listPlacedParts(sheet).map(({ part, bounds, rotated }) => ({
      partId: part.id,
      x: bounds.x,
      y: bounds.y,
      rotated,
    })),
  };
}

/** Returns the input of a diagram. Cuts and offcuts are planned only on save. */
export const convertSheetToLayout = weakMapMemoize(
  (sheet: DraftSheet, sheetIndex: number): ResolvedLayout => {
    const { stock } = sheet;
    const placedParts = listPlacedParts(sheet);
    const partAreaMm2 = sumBy(placedParts, ({ bounds }) => bounds.w * bounds.h);
    return {
      ...convertSheetToPattern(sheet),
      stock,
      placedParts,
      firstSheetIndex: sheetIndex,
      yieldPct: (100 * partAreaMm2) / (stock.bounds.w * stock.bounds.h),
      cuts: [],
      offcuts: [],
      cutLengthMm: 0,
    };
  },
);

/** Equal for patterns with the same stock and the same placements in any order. */
export function getPatternKey({
  stockSheetId,
  remnantId,
  placements,
}: Pattern): string {
  const placementKeys = placements.map(
    ({ partId, x, y, rotated }) => `${partId} ${x} ${y} ${rotated}`,
  );
  return [stockSheetId, remnantId, ...placementKeys.sort()].join();
}

function getSheetKey(sheet: DraftSheet): string {
  return getPatternKey(convertSheetToPattern(sheet));
}

/** Drops empty sheets and merges equal ones into one pattern, at the index of the first. */
export function mergeSheets(sheets: readonly DraftSheet[]): Pattern[] {
  const usedSheets = sheets.filter(({ groups }) => groups.length > 0);
  return [...groupBy(usedSheets, getSheetKey).values()].map((equalSheets) => ({
    ...convertSheetToPattern(equalSheets[0]),
    count: equalSheets.length,
  }));
}

/** Returns the indices of the sheets whose placements differ from those in `initialSheets`. */
export function listChangedIndices(
  sheets: readonly DraftSheet[],
  initialSheets: readonly DraftSheet[],
): number[] {
  return sheets.flatMap((sheet, sheetIndex) => {
    const initialSheet = initialSheets.at(sheetIndex) ?? {
      ...sheet,
      groups: [],
    };
    const isUnchanged =
      sheet === initialSheet ||
      getSheetKey(sheet) === getSheetKey(initialSheet);
    return isUnchanged ? [] : sheetIndex;
  });
}
