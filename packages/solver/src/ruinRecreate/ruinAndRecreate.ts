import { type FitPenalty, findBestFit } from "../packing/bestFit";
import { getFreeArea, type Packing } from "../packing/packing";
import type { PartType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import type { SheetSet } from "./sheetSet";

const CONFIG = SEARCH_CONFIG.ruinRecreate;

/** Each entry is equally likely. */
const INSERTION_ORDERS = [
  "area",
  "area",
  "area",
  "area",
  "longSide",
  "longSide",
  "shortSide",
  "shortSide",
  "random",
] as const;
type InsertionOrder = (typeof INSERTION_ORDERS)[number];

/** Returns a random sheet, usually the emptiest of a few. */
function selectSheetIndex(
  packings: readonly Packing[],
  random: Random,
): number {
  let sheetIndex = random.sampleIndex(packings.length);
  if (!random.sampleBoolean(CONFIG.tournamentProbability)) return sheetIndex;
  for (let round = 1; round < CONFIG.tournamentSize; round++) {
    const otherIndex = random.sampleIndex(packings.length);
    if (getFreeArea(packings[otherIndex]) > getFreeArea(packings[sheetIndex]))
      sheetIndex = otherIndex;
  }
  return sheetIndex;
}

/** Removes random parts from a few sheets and appends them to `pendingParts`. */
export function ruinSheets(
  sheets: SheetSet,
  pendingParts: PartType[],
  random: Random,
): void {
  const sheetCount = random.sampleCount(
    Math.min(CONFIG.maxRuinedSheetCount, sheets.packings.length),
  );
  for (let ruinedCount = 0; ruinedCount < sheetCount; ruinedCount++) {
    const draft = sheets.editSheet(selectSheetIndex(sheets.packings, random));
    const removalCount = random.sampleCount(CONFIG.maxRemovalsPerSheet);
    for (let count = 0; count < removalCount; count++)
      draft.removeRandomParts(random, pendingParts);
  }
}

function getSortKey(partType: PartType, order: InsertionOrder): number {
  switch (order) {
    case "area":
      return partType.area;
    case "longSide":
      return partType.longSide;
    case "shortSide":
      return partType.shortSide;
    case "random":
      return 1;
  }
}

/** Sorts by a descending noisy size. Insertion sort is the fastest for these short lists. */
function sortForInsertion(parts: PartType[], random: Random): void {
  const order = random.sampleItem(INSERTION_ORDERS);
  const keys: number[] = [];
  for (let sortedCount = 0; sortedCount < parts.length; sortedCount++) {
    const part = parts[sortedCount];
    const key = getSortKey(part, order) * random.sampleNoise(CONFIG.orderNoise);
    let index = sortedCount;
    for (; index > 0 && keys[index - 1] < key; index--) {
      keys[index] = keys[index - 1];
      parts[index] = parts[index - 1];
    }
    keys[index] = key;
    parts[index] = part;
  }
}

/**
 * Moves each of `pendingParts` that fits into its best slot, large parts first.
 * Returns the area of the rest, or Infinity as soon as it exceeds `maxPendingArea`.
 */
export function recreateSheets(
  sheets: SheetSet,
  pendingParts: PartType[],
  maxPendingArea: number,
  getPenalty: FitPenalty,
  random: Random,
): number {
  let pendingArea = 0;
  let pendingCount = 0;
  sortForInsertion(pendingParts, random);
  for (const part of pendingParts) {
    const insertion = findBestFit(sheets.packings, part, getPenalty, random);
    if (insertion) {
      sheets
        .editSheet(insertion.sheetIndex)
        .insertPart(insertion.slot, insertion.footprint);
    } else {
      pendingParts[pendingCount++] = part;
      pendingArea += part.area;
      if (pendingArea > maxPendingArea) return Infinity;
    }
  }
  pendingParts.length = pendingCount;
  return pendingArea;
}
