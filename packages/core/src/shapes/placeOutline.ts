import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Outline, Point, Segment } from "./outline";

/** Exact cosines and sines, indexed by the number of clockwise quarter turns. */
const COSINES = [1, 0, -1, 0];
const SINES = [0, 1, 0, -1];

/**
 * Rotates `outline` clockwise by `quarterTurnCount` × 90°, then scales and translates it
 * to fill `target`. It never mirrors. A rotated placement is one quarter turn, which
 * moves the part's top edge to the right; a rotated view of the sheet adds its own turns.
 */
export function placeOutline(
  outline: Outline,
  target: Rectangle,
  quarterTurnCount: number = 0,
): Outline {
  const { bounds } = outline;
  const turnIndex = ((quarterTurnCount % 4) + 4) % 4;
  const cosine = COSINES[turnIndex];
  const sine = SINES[turnIndex];
  const swapsAxes = sine !== 0;
  const scaleX = target.w / (swapsAxes ? bounds.h : bounds.w);
  const scaleY = target.h / (swapsAxes ? bounds.w : bounds.h);

  function placePoint(point: Point): Point {
    // Fractions of the bounding box from its centre, between -0.5 and 0.5.
    const x = (point.x - bounds.x) / bounds.w - 0.5;
    const y = (point.y - bounds.y) / bounds.h - 0.5;
    return {
      x: target.x + (x * cosine - y * sine + 0.5) * target.w,
      y: target.y + (x * sine + y * cosine + 0.5) * target.h,
    };
  }

  function placeSegment(segment: Segment): Segment {
    const start = placePoint(segment.start);
    const end = placePoint(segment.end);
    if (segment.kind === "line")
      return { kind: "line", edge: segment.edge, start, end };
    return {
      ...segment,
      start,
      end,
      center: placePoint(segment.center),
      radiusX: (swapsAxes ? segment.radiusY : segment.radiusX) * scaleX,
      radiusY: (swapsAxes ? segment.radiusX : segment.radiusY) * scaleY,
      startAngle: segment.startAngle + (turnIndex * Math.PI) / 2,
    };
  }

  return { bounds: target, segments: outline.segments.map(placeSegment) };
}

/** Centres `outline` in `frame` at the largest size that keeps its proportions. */
export function fitOutline(outline: Outline, frame: Rectangle): Outline {
  const scale = Math.min(
    frame.w / outline.bounds.w,
    frame.h / outline.bounds.h,
  );
  const w = outline.bounds.w * scale;
  const h = outline.bounds.h * scale;
  return placeOutline(outline, {
    x: frame.x + (frame.w - w) / 2,
    y: frame.y + (frame.h - h) / 2,
    w,
    h,
  });
}
