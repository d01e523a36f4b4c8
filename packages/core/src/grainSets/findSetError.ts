import { sortDescending } from "@sheetwright/solver/collections";
import { canFitSet } from "@sheetwright/solver/geometry/setGeometry";
import {
  type GrainSet,
  hasWholeCopies,
} from "@sheetwright/solver/model/grainSet";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import type { Stock } from "@sheetwright/solver/model/stock";

export type SetError =
  | { kind: "mixedMaterials" | "unevenQuantities" }
  | { kind: "doesNotFit"; largestStock: Stock };

/** Returns why `set` cannot be cut. Its members must have their cut sizes. Missing stock is not the set's error. */
export function findSetError(
  set: GrainSet,
  stockList: readonly Stock[],
  matchMaterial: (part: MaterialSpec) => string[],
): SetError | null {
  const materialKeys = new Set(
    set.members.flatMap((part) => matchMaterial(part)),
  );
  if (materialKeys.size > 1) return { kind: "mixedMaterials" };
  if (!hasWholeCopies(set)) return { kind: "unevenQuantities" };

  const matchingStock = stockList.filter(({ materialKey }) =>
    materialKeys.has(materialKey),
  );
  if (
    matchingStock.length === 0 ||
    matchingStock.some((stock) => canFitSet(set, stock))
  )
    return null;
  const [largestStock] = sortDescending(
    matchingStock,
    ({ usableBounds }) => usableBounds.w * usableBounds.h,
  );
  return { kind: "doesNotFit", largestStock };
}
