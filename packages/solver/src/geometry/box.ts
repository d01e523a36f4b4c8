export const AXES = ["x", "y"] as const;
export type Axis = (typeof AXES)[number];

/** The half-open range [start, end), in fixed-point units. */
export interface Interval {
  readonly start: number;
  readonly end: number;
}

/** An axis-aligned rectangle, in fixed-point units. */
export type Box = Readonly<Record<Axis, Interval>>;

export function getCrossAxis(axis: Axis): Axis {
  return axis === "x" ? "y" : "x";
}

export function getLength(interval: Interval): number {
  return interval.end - interval.start;
}

function replaceInterval(box: Box, axis: Axis, interval: Interval): Box {
  return axis === "x" ? { x: interval, y: box.y } : { x: box.x, y: interval };
}

/** Returns the part of `box` before `position` on `axis`. */
export function getBoxBefore(box: Box, axis: Axis, position: number): Box {
  return replaceInterval(box, axis, { start: box[axis].start, end: position });
}

/** Returns the part of `box` from `position` on `axis`. */
export function getBoxAfter(box: Box, axis: Axis, position: number): Box {
  return replaceInterval(box, axis, { start: position, end: box[axis].end });
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.x.start < second.x.end &&
    second.x.start < first.x.end &&
    first.y.start < second.y.end &&
    second.y.start < first.y.end
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer.x.start <= inner.x.start &&
    inner.x.end <= outer.x.end &&
    outer.y.start <= inner.y.start &&
    inner.y.end <= outer.y.end
  );
}

/** Orders boxes from top to bottom, then from left to right. */
export function compareReadingOrder(first: Box, second: Box): number {
  return first.y.start - second.y.start || first.x.start - second.x.start;
}
