import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { PlacedPart, ResolvedLayout } from "../runs/resolveLayouts";
import type { Point } from "../shapes/outline";
import { getDistanceToRectangle } from "./rectangles";
import { type SheetTransform, transformRectangle } from "./transform";

/** A tap on a kerf or on the trim selects the nearest target within this many points. */
const MAX_TAP_DISTANCE = 8;

export type DiagramTarget = PlacedPart | { part: null; bounds: Rectangle };

/**
 * Returns the index of the rectangle, in mm, nearest to `point`, in points, or null when none
 * is in range. The last of several overlapping rectangles is on top.
 */
export function findTargetIndex(
  rectangles: readonly Rectangle[],
  transform: SheetTransform,
  point: Point,
): number | null {
  "worklet";
  let nearestIndex: number | null = null;
  let nearestDistance = MAX_TAP_DISTANCE;
  for (let index = 0; index < rectangles.length; index++) {
    const distance = getDistanceToRectangle(
      point,
      transformRectangle(transform, rectangles[index]),
    );
    if (distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** Returns the part or offcut at `point`, in points. An offcut's `part` is null. */
export function findTarget(
  layout: ResolvedLayout,
  transform: SheetTransform,
  point: Point,
): DiagramTarget | null {
  const offcuts = layout.offcuts.map((bounds) => ({ part: null, bounds }));
  const targets = [...layout.placedParts, ...offcuts];
  const index = findTargetIndex(
    targets.map(({ bounds }) => bounds),
    transform,
    point,
  );
  return index === null ? null : targets[index];
}
