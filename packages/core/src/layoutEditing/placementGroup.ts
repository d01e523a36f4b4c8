import { addLengths } from "@sheetwright/solver/geometry/fixedPoint";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { canRotatePart, type Stock } from "@sheetwright/solver/model/stock";
import { moveInside } from "../diagram/rectangles";
import { listPlacedSets } from "../grainSets/placedSets";
import type { PlacedPart, ResolvedLayout } from "../runs/resolveLayouts";
import type { Point } from "../shapes/outline";

/** Placements that move, rotate and swap as one. */
export interface PlacementGroup {
  /** Never empty. */
  placedParts: PlacedPart[];
  /** The bounding box of `placedParts`, in mm. */
  bounds: Rectangle;
}

/** Returns one group for each grain-matched set, and one for each other part instance. */
export function groupPlacedParts(layout: ResolvedLayout): PlacementGroup[] {
  const setGroups = listPlacedSets(layout).map(
    ({ placementIndices, bounds }) => ({
      placedParts: placementIndices.map((index) => layout.placedParts[index]),
      bounds,
    }),
  );
  const setMembers = new Set(
    setGroups.flatMap(({ placedParts }) => placedParts),
  );
  const singleGroups = layout.placedParts
    .filter((placedPart) => !setMembers.has(placedPart))
    .map((placedPart) => ({
      placedParts: [placedPart],
      bounds: placedPart.bounds,
    }));
  return [...setGroups, ...singleGroups];
}

/** Returns `group` with its top left corner at `position`. */
export function moveGroup(
  { placedParts, bounds }: PlacementGroup,
  position: Point,
): PlacementGroup {
  function translateRectangle(rectangle: Rectangle): Rectangle {
    return {
      ...rectangle,
      x: addLengths(rectangle.x, position.x - bounds.x),
      y: addLengths(rectangle.y, position.y - bounds.y),
    };
  }

  return {
    placedParts: placedParts.map((placedPart) => ({
      ...placedPart,
      bounds: translateRectangle(placedPart.bounds),
    })),
    bounds: translateRectangle(bounds),
  };
}

/** A rotated part can always return to its unrotated orientation. */
export function canRotateGroup(
  { placedParts }: PlacementGroup,
  stock: Stock,
): boolean {
  return placedParts.every(
    ({ part, rotated }) => rotated || canRotatePart(part, stock),
  );
}

/** Turns a part a quarter turn clockwise, or back when it is rotated, within a group of `size` at the origin. */
function rotatePart(
  { part, rotated, bounds }: PlacedPart,
  size: Rectangle,
): PlacedPart {
  const { x, y, w, h } = bounds;
  const position = rotated
    ? { x: y, y: size.w - x - w }
    : { x: size.h - y - h, y: x };
  return { part, rotated: !rotated, bounds: { ...position, w: h, h: w } };
}

/** Rotates `group` by 90°. It keeps its top left corner unless it would then extend into the trim. */
export function rotateGroup(
  group: PlacementGroup,
  stock: Stock,
): PlacementGroup {
  const { placedParts, bounds } = moveGroup(group, { x: 0, y: 0 });
  const size = { w: bounds.h, h: bounds.w };
  return moveGroup(
    {
      placedParts: placedParts.map((placedPart) =>
        rotatePart(placedPart, bounds),
      ),
      bounds: { ...bounds, ...size },
    },
    moveInside({ ...group.bounds, ...size }, stock.usableBounds),
  );
}
