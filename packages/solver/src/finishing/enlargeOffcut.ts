import { countItems, sortDescending } from "../collections";
import { MIN_REUSABLE_OFFCUT_MM } from "../cutPlan/reusableOffcuts";
import { convertMmToUnits } from "../geometry/fixedPoint";
import {
  type Dimension,
  getCrossDimension,
  HORIZONTAL,
  NO_NODE,
  VERTICAL,
} from "../packing/cutTree";
import { getFreeArea, type Packing } from "../packing/packing";
import { TreePacking } from "../packing/treePacking";
import {
  canContain,
  type PartType,
  type Size,
  type StockType,
} from "../problem/problem";
import { insertPendingParts } from "../ruinRecreate/insertPendingParts";
import { isEditable } from "../ruinRecreate/sheetSet";
import { SEARCH_CONFIG } from "../search/config";
import { getMoveScale, type SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";

const CONFIG = SEARCH_CONFIG.offcut;

/** The rectangle that one cut takes from the far end of a sheet in `dimension`. */
interface Offcut {
  dimension: Dimension;
  area: number;
}

function getUsedSize(packing: Packing): Size {
  if (!(packing instanceof TreePacking)) return packing.stockType;
  const { tree } = packing;
  if (tree.root === NO_NODE) return { width: 0, height: 0 };
  return {
    width: tree.getSize(tree.root, HORIZONTAL),
    height: tree.getSize(tree.root, VERTICAL),
  };
}

function getMinOffcutSide({ kerf }: StockType): number {
  return convertMmToUnits(MIN_REUSABLE_OFFCUT_MM) + kerf;
}

/** The area is 0 when neither end of the sheet is reusable. */
function findLargestOffcut(stockType: StockType, packing: Packing): Offcut {
  const usedSize = getUsedSize(packing);
  const [freeWidth, freeHeight] = [
    stockType.width - usedSize.width,
    stockType.height - usedSize.height,
  ].map((side) => (side < getMinOffcutSide(stockType) ? 0 : side));
  const rightArea = freeWidth * stockType.height;
  const bottomArea = freeHeight * stockType.width;
  return rightArea >= bottomArea
    ? { dimension: HORIZONTAL, area: rightArea }
    : { dimension: VERTICAL, area: bottomArea };
}

/** Returns the rest of the sheet. Parts that are packed on it leave at least `offcut` free. */
function subtractOffcut(
  stockType: StockType,
  { dimension, area }: Offcut,
): StockType {
  const minSide = area > 0 ? getMinOffcutSide(stockType) : 0;
  let { width, height } = stockType;
  if (dimension === HORIZONTAL)
    width = Math.max(0, width - Math.max(minSide, Math.ceil(area / height)));
  else
    height = Math.max(0, height - Math.max(minSide, Math.ceil(area / width)));
  return { ...stockType, width, height, area: width * height };
}

/** Returns `[lastSheet, ...otherSheets]` repacked with the last sheet reduced to `stockType`, or null. */
function* shrinkLastSheet(
  context: SearchContext,
  [lastSheet, ...otherSheets]: readonly Packing[],
  stockType: StockType,
  moveCount: number,
): Steps<Packing[] | null> {
  const draft = lastSheet.createDraft();
  const pendingParts: PartType[] = [];
  while (!canContain(stockType, getUsedSize(draft)))
    draft.removeRandomParts(context.random, pendingParts);
  yield;
  if (pendingParts.length > SEARCH_CONFIG.ruinRecreate.maxPendingCount)
    return null;

  const packings = [draft.createDraft(stockType), ...otherSheets];
  const result = yield* insertPendingParts(
    context,
    { packings, pendingParts },
    moveCount,
  );
  return result.pendingParts.length === 0 ? result.packings : null;
}

/** Selects the sheets to repack, emptiest first. Remnants and most repeated sheets stay as they are. */
function selectSheets(packings: readonly Packing[]): {
  selectedSheets: Packing[];
  fixedSheets: Packing[];
} {
  const hasNewSheet = packings.some(({ stockType }) => !stockType.isRemnant);
  const copyCounts = countItems(packings);
  const selectedSheets: Packing[] = [];
  const fixedSheets: Packing[] = [];
  for (const packing of sortDescending(packings, getFreeArea)) {
    const maxCount =
      copyCounts.get(packing) === 1
        ? CONFIG.maxSheetCount
        : CONFIG.maxSheetCountWithCopies;
    const isSelected =
      selectedSheets.length < maxCount &&
      !(hasNewSheet && packing.stockType.isRemnant) &&
      packing instanceof TreePacking &&
      isEditable(packing);
    (isSelected ? selectedSheets : fixedSheets).push(packing);
  }
  return { selectedSheets, fixedSheets };
}

/**
 * Gathers the waste into one offcut by shrinking the emptiest sheet in ever smaller
 * steps. In each reported plan that sheet has a stock type without the offcut.
 */
export function* enlargeOffcut(
  context: SearchContext,
  packings: readonly Packing[],
  reportPlan: (packings: Packing[]) => void,
): Steps {
  const { selectedSheets, fixedSheets } = selectSheets(packings);
  if (selectedSheets.length === 0) return;
  const { stockType } = selectedSheets[0];
  let sheets = selectedSheets;

  for (const { growthShare, moveCount, sheetCount } of CONFIG.steps) {
    for (;;) {
      const [lastSheet, ...otherSheets] = sheets;
      const offcut = findLargestOffcut(stockType, lastSheet);
      reportPlan([
        ...fixedSheets,
        ...otherSheets,
        lastSheet.createDraft(subtractOffcut(stockType, offcut)),
      ]);
      if (lastSheet.listParts().length === 0) return;

      const area = offcut.area + growthShare * (stockType.area - offcut.area);
      let newSheets: Packing[] | null = null;
      for (const dimension of [
        offcut.dimension,
        getCrossDimension(offcut.dimension),
      ]) {
        newSheets ??= yield* shrinkLastSheet(
          context,
          sheets.slice(0, sheetCount),
          subtractOffcut(stockType, { dimension, area }),
          moveCount * getMoveScale(context),
        );
      }
      if (!newSheets) break;
      sheets = [...newSheets, ...sheets.slice(sheetCount)];
    }
  }
}
