import type { Axis } from "@sheetwright/solver/geometry/box";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { insetRectangle } from "../diagram/rectangles";
import type { Point } from "../shapes/outline";
import {
  type CollisionContext,
  findCollisions,
  isPositionFree,
  TOLERANCE_MM,
} from "./collision";

/** Bounds the combinations that one frame tries among many small parts. */
const MAX_STOPS_PER_AXIS = 5;

export interface SnapResult {
  bounds: Rectangle;
  /** The number of axes on which `bounds` is at a stop. */
  snappedAxisCount: number;
}

export function getSizeOnAxis({ w, h }: Rectangle, axis: Axis): number {
  "worklet";
  return axis === "x" ? w : h;
}

/** A stop is a coordinate inside the trim at which `bounds` touches the trim, is one kerf from an obstacle or is flush with one. */
function listStops(
  bounds: Rectangle,
  axis: Axis,
  { stock, obstacles }: CollisionContext,
): number[] {
  "worklet";
  const size = getSizeOnAxis(bounds, axis);
  const minStop = stock.usableBounds[axis];
  const maxStop = minStop + getSizeOnAxis(stock.usableBounds, axis) - size;
  const obstacleStops = obstacles.flatMap((obstacle) => {
    const start = obstacle[axis];
    const end = start + getSizeOnAxis(obstacle, axis);
    return [start - stock.kerfMm - size, end + stock.kerfMm, start, end - size];
  });
  return Array.from(new Set([minStop, maxStop].concat(obstacleStops))).filter(
    (stop) => stop > minStop - TOLERANCE_MM && stop < maxStop + TOLERANCE_MM,
  );
}

/** Returns the stops within `rangeMm`, nearest first, then null for not snapping. */
function listSnapOptions(
  bounds: Rectangle,
  axis: Axis,
  context: CollisionContext,
  rangeMm: number,
): (number | null)[] {
  "worklet";
  const start = bounds[axis];
  const stops = listStops(bounds, axis, context)
    .filter((stop) => Math.abs(stop - start) < rangeMm)
    .sort(
      (first, second) => Math.abs(first - start) - Math.abs(second - start),
    );
  return [...stops.slice(0, MAX_STOPS_PER_AXIS), null];
}

/** Moves `bounds` by less than `rangeMm` on each axis, to the nearest stops that leave it free. Without any, it stays. */
export function snapBounds(
  bounds: Rectangle,
  context: CollisionContext,
  rangeMm: number,
): SnapResult {
  "worklet";
  const nearbyContext = {
    stock: context.stock,
    obstacles: findCollisions(insetRectangle(bounds, -rangeMm), context),
  };
  const yOptions = listSnapOptions(bounds, "y", nearbyContext, rangeMm);
  for (const x of listSnapOptions(bounds, "x", nearbyContext, rangeMm)) {
    for (const y of yOptions) {
      const candidate = { ...bounds, x: x ?? bounds.x, y: y ?? bounds.y };
      if (isPositionFree(candidate, nearbyContext)) {
        return {
          bounds: candidate,
          snappedAxisCount: Number(x !== null) + Number(y !== null),
        };
      }
    }
  }
  return { bounds, snappedAxisCount: 0 };
}

/** Returns the position at the next stop in `direction` along `axis`, or null at the trim. */
export function findNextStop(
  bounds: Rectangle,
  axis: Axis,
  direction: 1 | -1,
  context: CollisionContext,
): Point | null {
  const nextStop = listStops(bounds, axis, context)
    .filter((stop) => direction * (stop - bounds[axis]) > TOLERANCE_MM)
    .sort((first, second) => direction * (first - second))
    .at(0);
  return nextStop === undefined
    ? null
    : { x: bounds.x, y: bounds.y, [axis]: nextStop };
}
