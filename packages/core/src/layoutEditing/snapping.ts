import type { Axis } from "@sheetwright/solver/geometry/box";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { insetRectangle } from "../diagram/rectangles";
import type { Point } from "../shapes/outline";
import {
  findCollisions,
  isPositionFree,
  type Surroundings,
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
  { stock, obstacles }: Surroundings,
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
  surroundings: Surroundings,
  rangeMm: number,
): (number | null)[] {
  "worklet";
  const start = bounds[axis];
  const stops = listStops(bounds, axis, surroundings)
    .filter((stop) => Math.abs(stop - start) < rangeMm)
    .sort(
      (first, second) => Math.abs(first - start) - Math.abs(second - start),
    );
  return [...stops.slice(0, MAX_STOPS_PER_AXIS), null];
}

/** Moves `bounds` by less than `rangeMm` on each axis, to the nearest stops that leave it free. Without any, it stays. */
export function snapBounds(
  bounds: Rectangle,
  surroundings: Surroundings,
  rangeMm: number,
): SnapResult {
  "worklet";
  const nearby = {
    stock: surroundings.stock,
    obstacles: findCollisions(insetRectangle(bounds, -rangeMm), surroundings),
  };
  const yOptions = listSnapOptions(bounds, "y", nearby, rangeMm);
  for (const x of listSnapOptions(bounds, "x", nearby, rangeMm)) {
    for (const y of yOptions) {
      const candidate = { ...bounds, x: x ?? bounds.x, y: y ?? bounds.y };
      if (isPositionFree(candidate, nearby)) {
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
  surroundings: Surroundings,
): Point | null {
  const nextStop = listStops(bounds, axis, surroundings)
    .filter((stop) => direction * (stop - bounds[axis]) > TOLERANCE_MM)
    .sort((first, second) => direction * (first - second))
    .at(0);
  return nextStop === undefined
    ? null
    : { x: bounds.x, y: bounds.y, [axis]: nextStop };
}
