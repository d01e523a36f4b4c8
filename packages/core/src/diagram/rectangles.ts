/* The functions marked as worklets also run on the UI thread, during a drag in the layout editor. */
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Point } from "../shapes/outline";

export function getCenter({ x, y, w, h }: Rectangle): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function centerRectangle(
  { x, y }: Point,
  w: number,
  h: number,
): Rectangle {
  return { x: x - w / 2, y: y - h / 2, w, h };
}

/** Translates `rectangle` by the shortest distance that puts it inside `frame`. */
export function moveInside(rectangle: Rectangle, frame: Rectangle): Rectangle {
  "worklet";
  const { x, y, w, h } = rectangle;
  return {
    ...rectangle,
    x: Math.max(frame.x, Math.min(x, frame.x + frame.w - w)),
    y: Math.max(frame.y, Math.min(y, frame.y + frame.h - h)),
  };
}

export function getShortSide({ w, h }: Rectangle): number {
  return Math.min(w, h);
}

/** A negative `inset` enlarges the rectangle. */
export function insetRectangle(
  { x, y, w, h }: Rectangle,
  inset: number,
): Rectangle {
  "worklet";
  return { x: x + inset, y: y + inset, w: w - 2 * inset, h: h - 2 * inset };
}

/** The result has a side of 0 or less when the rectangles do not overlap. */
export function intersectRectangles(
  first: Rectangle,
  second: Rectangle,
): Rectangle {
  "worklet";
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    w: Math.min(first.x + first.w, second.x + second.w) - x,
    h: Math.min(first.y + first.h, second.y + second.h) - y,
  };
}

/** Also true for a line, given as a rectangle with a side of 0, that crosses `second`. */
export function overlapsRectangle(
  first: Rectangle,
  second: Rectangle,
): boolean {
  "worklet";
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** Returns 0 for a `point` inside the rectangle. */
export function getDistanceToRectangle(
  point: Point,
  { x, y, w, h }: Rectangle,
): number {
  "worklet";
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - w),
    Math.max(y - point.y, 0, point.y - y - h),
  );
}

/** Scales a size to fit `frame` and centers it there. No side gets shorter than `minSide`. */
export function fitRectangle(
  size: { lengthMm: number; widthMm: number },
  frame: Rectangle,
  minSide: number,
): Rectangle {
  const scale = Math.min(frame.w / size.lengthMm, frame.h / size.widthMm);
  const w = Math.max(minSide, size.lengthMm * scale);
  const h = Math.max(minSide, size.widthMm * scale);
  return {
    x: frame.x + (frame.w - w) / 2,
    y: frame.y + (frame.h - h) / 2,
    w,
    h,
  };
}
