import {
  convertMmToUnits,
  convertUnitsToMm,
} from "@sheetwright/solver/geometry/fixedPoint";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { canRotatePart, type Stock } from "@sheetwright/solver/model/stock";
import { moveInside } from "../diagram/rectangles";
import type { PlacedPart } from "../runs/resolveLayouts";
import type { Point } from "../shapes/outline";

/** Placements that move, rotate and swap as one. */
export interface PlacementGroup {
  /** Never empty. */
  placedParts: PlacedPart[];
  /** The bounding box of `placedParts`, in mm. */
  bounds: Rectangle;
}

/** Returns one group for each part instance. */
export function groupPlacedParts(
  placedParts: readonly PlacedPart[],
): PlacementGroup[] {
  return placedParts.map((placedPart) => ({
    placedParts: [placedPart],
    bounds: placedPart.bounds,
  }));
}

/** Adds in fixed point, so that repeated moves accumulate no rounding error. */
function addLengths(firstMm: number, secondMm: number): number {
  return convertUnitsToMm(
    convertMmToUnits(firstMm) + convertMmToUnits(secondMm),
  );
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

function transposeRectangle({ x, y, w, h }: Rectangle): Rectangle {
  return { x: y, y: x, w: h, h: w };
}

/** Rotates `group` by 90°. It keeps its top left corner unless it would then extend into the trim. */
export function rotateGroup(
  { placedParts, bounds }: PlacementGroup,
  stock: Stock,
): PlacementGroup {
  const transposedGroup = {
    placedParts: placedParts.map((placedPart) => ({
      ...placedPart,
      rotated: !placedPart.rotated,
      bounds: transposeRectangle(placedPart.bounds),
    })),
    bounds: transposeRectangle(bounds),
  };
  return moveGroup(
    transposedGroup,
    moveInside({ ...bounds, w: bounds.h, h: bounds.w }, stock.usableBounds),
  );
}
