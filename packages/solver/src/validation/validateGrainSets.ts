import { findIntersections } from "../geometry/findIntersections";
import { findPlacedSets } from "../geometry/findPlacedSets";
import { convertMmToUnits } from "../geometry/fixedPoint";
import { convertRectangleToBox } from "../geometry/sheetGeometry";
import type { GrainSet } from "../model/grainSet";
import type { Placement, Rectangle } from "../model/layout";
import type { SheetViolation } from "./layoutViolation";

/**
 * Checks that the members of sets form complete copies, and that each copy has its
 * bounding box to itself. `partRectangles` must be at least one kerf apart.
 */
export function validateGrainSets(
  placements: readonly Placement[],
  partRectangles: readonly Rectangle[],
  setsByPartId: ReadonlyMap<string, GrainSet>,
  kerfMm: number,
): SheetViolation[] {
  if (setsByPartId.size === 0) return [];
  const placedSets = findPlacedSets(placements, setsByPartId, kerfMm);
  const memberIndices = new Set(
    placedSets.flatMap(({ placementIndices }) => placementIndices),
  );
  const singleIndices = [...placements.keys()].filter(
    (index) => !memberIndices.has(index),
  );
  const brokenIndices = singleIndices.filter((index) =>
    setsByPartId.has(placements[index].partId),
  );
  if (brokenIndices.length > 0)
    return [{ kind: "brokenSet", placementIndices: brokenIndices }];

  const groups = [
    ...placedSets,
    ...singleIndices.map((index) => ({
      placementIndices: [index],
      bounds: partRectangles[index],
    })),
  ];
  const boxes = groups.map(({ bounds }) =>
    convertRectangleToBox(bounds, convertMmToUnits(kerfMm)),
  );
  return findIntersections(boxes).map((groupIndices) => ({
    kind: "overlap",
    placementIndices: groupIndices
      .flatMap((index) => groups[index].placementIndices)
      .sort((first, second) => first - second),
  }));
}
