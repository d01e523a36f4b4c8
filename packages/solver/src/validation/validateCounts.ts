import type { JobPart } from "../model/job";
import type { Pattern } from "../model/layout";
import type { UnplacedPart } from "../model/solution";
import { findStock, type Stock } from "../model/stock";
import type { LayoutViolation } from "./layoutViolation";

function addCount<Key>(
  counts: Map<Key, number>,
  key: Key,
  count: number,
): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function validatePartCounts(
  partsById: ReadonlyMap<string, JobPart>,
  patterns: readonly Pattern[],
  unplacedParts: readonly UnplacedPart[],
): LayoutViolation[] {
  const actualCounts = new Map(
    [...partsById.keys()].map((partId) => [partId, 0]),
  );
  for (const { placements, count } of patterns) {
    for (const { partId } of placements) addCount(actualCounts, partId, count);
  }
  for (const { partId, qty } of unplacedParts)
    addCount(actualCounts, partId, qty);

  return [...actualCounts].flatMap(([partId, actualCount]) => {
    const expectedCount = partsById.get(partId)?.qty ?? 0;
    if (actualCount === expectedCount) return [];
    return { kind: "partCount", partId, expectedCount, actualCount };
  });
}

export function validateStockCounts(
  stockList: readonly Stock[],
  patterns: readonly Pattern[],
): LayoutViolation[] {
  const usedCounts = new Map<Stock, number>();
  for (const pattern of patterns) {
    const stock = findStock(stockList, pattern);
    if (stock) addCount(usedCounts, stock, pattern.count);
  }

  return [...usedCounts].flatMap(
    ([{ stockSheetId, remnantId, qty }, usedCount]) => {
      if (qty === null || usedCount <= qty) return [];
      return {
        kind: "stockCount",
        stockSheetId,
        remnantId,
        availableCount: qty,
        usedCount,
      };
    },
  );
}
