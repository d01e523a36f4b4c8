/*
 * The per-frame check of a drag. These functions are worklets, which run on the app's UI
 * thread and can call only other worklets. `validateLayout` decides what can be saved.
 */
import { UNITS_PER_MM } from "@sheetwright/solver/geometry/fixedPoint";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Stock } from "@sheetwright/solver/model/stock";
import { insetRectangle, overlapsRectangle } from "../diagram/rectangles";

/** Lengths that differ by less than this are equal in fixed point. */
export const TOLERANCE_MM = 0.5 / UNITS_PER_MM;

/** What a moving group must stay clear of. */
export interface CollisionContext {
  stock: Stock;
  /** The bounds of the other groups on the sheet. */
  obstacles: readonly Rectangle[];
}

/** Returns how far `bounds` extends past `frame`, or 0 when it is inside. */
export function getOverhang(bounds: Rectangle, frame: Rectangle): number {
  "worklet";
  const overhang = Math.max(
    frame.x - bounds.x,
    frame.y - bounds.y,
    bounds.x + bounds.w - frame.x - frame.w,
    bounds.y + bounds.h - frame.y - frame.h,
  );
  return overhang > TOLERANCE_MM ? overhang : 0;
}

/** Returns the obstacles that overlap `bounds` or are less than one kerf from it. */
export function findCollisions(
  bounds: Rectangle,
  { stock, obstacles }: CollisionContext,
): Rectangle[] {
  "worklet";
  const clearance = insetRectangle(bounds, TOLERANCE_MM - stock.kerfMm);
  return obstacles.filter((obstacle) => overlapsRectangle(obstacle, clearance));
}

export function isPositionFree(
  bounds: Rectangle,
  context: CollisionContext,
): boolean {
  "worklet";
  return (
    getOverhang(bounds, context.stock.usableBounds) === 0 &&
    findCollisions(bounds, context).length === 0
  );
}
