import { findPlacedSets } from "../geometry/findPlacedSets";
import { convertMmToUnits } from "../geometry/fixedPoint";
import { getPlacementRectangle } from "../geometry/sheetGeometry";
import { type GrainSet, indexGrainSets } from "../model/grainSet";
import type { JobPart } from "../model/job";
import type { Pattern, Rectangle } from "../model/layout";
import { findStock } from "../model/stock";
import { NestedPacking } from "../packing/nestedPacking";
import type { Packing, PlacedPart } from "../packing/packing";
import {
  getFootprints,
  type PartType,
  type Problem,
  type StockType,
} from "../problem/problem";

interface PartIndex {
  /** A set is listed under its first member. */
  partsById: Map<string, { part: JobPart; partType: PartType }>;
  setsByPartId: Map<string, GrainSet>;
}

function indexParts({ partTypes }: Problem): PartIndex {
  const members = new Set(
    partTypes.flatMap(({ grainSet }) => grainSet?.members ?? []),
  );
  return {
    partsById: new Map(
      partTypes.flatMap((partType) =>
        partType.parts.map((part) => [part.id, { part, partType }]),
      ),
    ),
    setsByPartId: indexGrainSets([...members]),
  };
}

function createPlacedPart(
  { x, y, w, h }: Rectangle,
  partType: PartType,
  { source, kerf }: StockType,
): PlacedPart {
  return {
    x: convertMmToUnits(x) - convertMmToUnits(source.usableBounds.x),
    y: convertMmToUnits(y) - convertMmToUnits(source.usableBounds.y),
    width: convertMmToUnits(w) + kerf,
    height: convertMmToUnits(h) + kerf,
    partType,
  };
}

function importParts(
  { placements }: Pattern,
  { partsById }: PartIndex,
  stockType: StockType,
): PlacedPart[] {
  return placements.flatMap((placement) => {
    const entry = partsById.get(placement.partId);
    if (!entry || entry.partType.grainSet) return [];
    return createPlacedPart(
      getPlacementRectangle(placement, entry.part),
      entry.partType,
      stockType,
    );
  });
}

/** A rotated square set has no footprint of its own, and is left for the search to place again. */
function importSets(
  { placements }: Pattern,
  { partsById, setsByPartId }: PartIndex,
  stockType: StockType,
): PlacedPart[] {
  return findPlacedSets(
    placements,
    setsByPartId,
    stockType.source.kerfMm,
  ).flatMap(({ placementIndices, bounds }) => {
    const { partId, rotated } = placements[placementIndices[0]];
    const entry = partsById.get(partId);
    const footprint =
      entry && getFootprints(stockType, entry.partType).at(Number(rotated));
    if (!footprint) return [];
    const { x, y, width } = createPlacedPart(
      bounds,
      footprint.partType,
      stockType,
    );
    // The break-off margin of a rotated set is on its left.
    return { x: rotated ? x + width - footprint.width : x, y, ...footprint };
  });
}

/** Returns the packing of each valid pattern that is cut from the stock of `problem`. */
export function importPatterns(
  problem: Problem,
  patterns: readonly Pattern[],
): Map<Pattern, Packing> {
  const partIndex = indexParts(problem);
  const packings = new Map<Pattern, Packing>();
  for (const pattern of patterns) {
    const stockType = problem.stockTypes.find(({ source }) =>
      findStock([source], pattern),
    );
    if (!stockType) continue;
    const placedParts = [
      ...importParts(pattern, partIndex, stockType),
      ...importSets(pattern, partIndex, stockType),
    ];
    packings.set(pattern, new NestedPacking(stockType, placedParts));
  }
  return packings;
}
