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
  const memberIndexes = new Set(
    placedSets.flatMap(({ placementIndexes }) => placementIndexes),
  );
  const singleIndexes = [...placements.keys()].filter(
    (index) => !memberIndexes.has(index),
  );
  const brokenIndexes = singleIndexes.filter((index) =>
    setsByPartId.has(placements[index].partId),
  );
  if (brokenIndexes.length > 0)
    return [{ kind: "brokenSet", placementIndexes: brokenIndexes }];

  const groups = [
    ...placedSets,
    ...singleIndexes.map((index) => ({
      placementIndexes: [index],
      bounds: partRectangles[index],
    })),
  ];
  const boxes = groups.map(({ bounds }) =>
    convertRectangleToBox(bounds, convertMmToUnits(kerfMm)),
  );
  return findIntersections(boxes).map((groupIndexes) => ({
    kind: "overlap",
    placementIndexes: groupIndexes
      .flatMap((index) => groups[index].placementIndexes)
      .sort((first, second) => first - second),
  }));
}
