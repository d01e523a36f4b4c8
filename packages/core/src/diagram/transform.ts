import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Point } from "../shapes/outline";
import { getCenter } from "./rectangles";

/** Maps layout coordinates in mm to points. It rotates and never mirrors. */
export interface SheetTransform {
  pointsPerMm: number;
  /** Turned 90° clockwise, so that the layout's x axis points down. */
  isRotated: boolean;
  /** The position of the layout's origin. */
  origin: Point;
}

/** Magnifies a drawing: a point p moves to p × `scale` + (`x`, `y`). */
export interface Zoom extends Point {
  scale: number;
}

/** Centers a sheet in `frame`, in the orientation that draws it larger. */
export function fitSheet(
  sheetBounds: Rectangle,
  frame: Rectangle,
): SheetTransform {
  const unrotatedScale = Math.min(
    frame.w / sheetBounds.w,
    frame.h / sheetBounds.h,
  );
  const rotatedScale = Math.min(
    frame.w / sheetBounds.h,
    frame.h / sheetBounds.w,
  );
  const isRotated = rotatedScale > unrotatedScale;
  const pointsPerMm = Math.max(rotatedScale, unrotatedScale);
  const halfSizeX = (sheetBounds.w * pointsPerMm) / 2;
  const halfSizeY = (sheetBounds.h * pointsPerMm) / 2;
  const center = getCenter(frame);
  const origin = isRotated
    ? { x: center.x + halfSizeY, y: center.y - halfSizeX }
    : { x: center.x - halfSizeX, y: center.y - halfSizeY };
  return { pointsPerMm, isRotated, origin };
}

export function applyZoom(
  { pointsPerMm, isRotated, origin }: SheetTransform,
  { scale, x, y }: Zoom,
): SheetTransform {
  "worklet";
  return {
    pointsPerMm: pointsPerMm * scale,
    isRotated,
    origin: { x: origin.x * scale + x, y: origin.y * scale + y },
  };
}

export function transformRectangle(
  { pointsPerMm, isRotated, origin }: SheetTransform,
  rectangle: Rectangle,
): Rectangle {
  "worklet";
  const x = rectangle.x * pointsPerMm;
  const y = rectangle.y * pointsPerMm;
  const w = rectangle.w * pointsPerMm;
  const h = rectangle.h * pointsPerMm;
  return isRotated
    ? { x: origin.x - y - h, y: origin.y + x, w: h, h: w }
    : { x: origin.x + x, y: origin.y + y, w, h };
}

/** Converts a displacement in points to layout coordinates in mm. */
export function convertOffsetToMm(
  { pointsPerMm, isRotated }: SheetTransform,
  offset: Point,
): Point {
  "worklet";
  const x = offset.x / pointsPerMm;
  const y = offset.y / pointsPerMm;
  return isRotated ? { x: y, y: -x } : { x, y };
}
