import type { Edge } from "@sheetwright/solver/model/job";
import type { Rectangle } from "@sheetwright/solver/model/layout";

/* The y axis points down, as in layouts and SVG, so positive angles turn clockwise. */

export interface Point {
  x: number;
  y: number;
}

interface SegmentBase {
  /** The part's band edge that covers this segment. Rotation does not change it. */
  edge: Edge;
  start: Point;
  end: Point;
}

interface LineSegment extends SegmentBase {
  kind: "line";
}

/** At most half of an axis-aligned ellipse; circular when the radii are equal. */
export interface ArcSegment extends SegmentBase {
  kind: "arc";
  center: Point;
  radiusX: number;
  radiusY: number;
  /** The parametric angle of `start`, in radians. */
  startAngle: number;
  /** Positive on a convex arc and negative on a concave arc. */
  sweepAngle: number;
}

export type Segment = LineSegment | ArcSegment;

/** A closed clockwise sequence of segments that touches all four sides of `bounds`. */
export interface Outline {
  bounds: Rectangle;
  segments: Segment[];
}

/** Lengths that differ by less than this are equal. It is below the stored resolution. */
export const TOLERANCE_MM = 1e-6;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the point at `fraction`, between 0 and 1, of a line's length or an arc's sweep. */
export function getSegmentPoint(segment: Segment, fraction: number): Point {
  if (segment.kind === "line") {
    const { start, end } = segment;
    return {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
  }
  const angle = segment.startAngle + segment.sweepAngle * fraction;
  return {
    x: segment.center.x + segment.radiusX * Math.cos(angle),
    y: segment.center.y + segment.radiusY * Math.sin(angle),
  };
}

const CHORDS_PER_ARC = 16;

/** Returns the vertices of a polygon that approximates `outline`. */
export function flattenOutline({ segments }: Outline): Point[] {
  return segments.flatMap((segment) =>
    segment.kind === "line"
      ? segment.start
      : Array.from({ length: CHORDS_PER_ARC }, (_, index) =>
          getSegmentPoint(segment, index / CHORDS_PER_ARC),
        ),
  );
}
