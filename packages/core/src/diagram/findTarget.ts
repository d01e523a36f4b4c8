import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { PlacedPart, ResolvedLayout } from "../runs/resolveLayouts";
import type { Point } from "../shapes/outline";
import { getDistanceToRectangle } from "./rectangles";
import { type SheetTransform, transformRectangle } from "./transform";

/** A tap on a kerf or on the trim selects the nearest target within this many points. */
const MAX_TAP_DISTANCE = 8;

export type DiagramTarget = PlacedPart | { part: null; bounds: Rectangle };

/** Returns the part or offcut at `point`, in points. An offcut's `part` is null. */
export function findTarget(
  layout: ResolvedLayout,
  transform: SheetTransform,
  point: Point,
): DiagramTarget | null {
  const offcuts = layout.offcuts.map((bounds) => ({ part: null, bounds }));
  let nearestTarget: DiagramTarget | null = null;
  let nearestDistance = MAX_TAP_DISTANCE;
  for (const target of [...layout.placedParts, ...offcuts]) {
    const distance = getDistanceToRectangle(
      point,
      transformRectangle(transform, target.bounds),
    );
    if (distance < nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}
