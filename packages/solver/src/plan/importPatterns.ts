import { convertMmToUnits } from "../geometry/fixedPoint";
import { getPlacementRectangle } from "../geometry/sheetGeometry";
import type { Pattern } from "../model/layout";
import { findStock } from "../model/stock";
import { NestedPacking } from "../packing/nestedPacking";
import type { Packing } from "../packing/packing";
import type { Problem } from "../problem/problem";

/** Returns the packing of each valid pattern that is cut from the stock of `problem`. */
export function importPatterns(
  { partTypes, stockTypes }: Problem,
  patterns: readonly Pattern[],
): Map<Pattern, Packing> {
  const partsById = new Map(
    partTypes.flatMap((partType) =>
      partType.parts.map((part) => [part.id, { part, partType }]),
    ),
  );
  const packings = new Map<Pattern, Packing>();

  for (const pattern of patterns) {
    const stockType = stockTypes.find(({ source }) =>
      findStock([source], pattern),
    );
    if (!stockType) continue;
    const { source, kerf } = stockType;
    const placedParts = pattern.placements.flatMap((placement) => {
      const entry = partsById.get(placement.partId);
      if (!entry) return [];
      const { x, y, w, h } = getPlacementRectangle(placement, entry.part);
      return {
        x: convertMmToUnits(x) - convertMmToUnits(source.usableBounds.x),
        y: convertMmToUnits(y) - convertMmToUnits(source.usableBounds.y),
        width: convertMmToUnits(w) + kerf,
        height: convertMmToUnits(h) + kerf,
        partType: entry.partType,
      };
    });
    packings.set(pattern, new NestedPacking(stockType, placedParts));
  }
  return packings;
}
