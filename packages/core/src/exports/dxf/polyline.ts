import {
  type ArcSegment,
  getDistance,
  getSegmentPoint,
  type Outline,
  type Point,
  TOLERANCE_MM,
} from "../../shapes/outline";

/** The largest distance between an ellipse and the circular arcs that approximate it. */
const ELLIPSE_TOLERANCE_MM = 0.01;
const MAX_SUBDIVISION_DEPTH = 10;

/** `bulge` is the tangent of a quarter of the angle that the arc to the next vertex sweeps; 0 for a line. */
export interface Vertex extends Point {
  bulge: number;
}

/** Returns the bulge of the circular arc from `start` to `end` through `point`. */
function getBulge(start: Point, point: Point, end: Point): number {
  const first = { x: point.x - start.x, y: point.y - start.y };
  const second = { x: end.x - point.x, y: end.y - point.y };
  // The chords on either side of any point of an arc turn by half of its sweep.
  const turnAngle = Math.atan2(
    first.x * second.y - first.y * second.x,
    first.x * second.x + first.y * second.y,
  );
  return Math.tan(turnAngle / 2);
}

/** Halves the span of `arc` that begins at `startFraction` until one circular arc fits each piece. */
function fitCircularArcs(
  arc: ArcSegment,
  startFraction: number,
  depth: number,
): Vertex[] {
  const span = 2 ** -depth;
  const [start, firstQuarter, middle, thirdQuarter, end] = [
    0, 0.25, 0.5, 0.75, 1,
  ].map((fraction) => getSegmentPoint(arc, startFraction + fraction * span));
  const bulge = getBulge(start, middle, end);
  // An arc's height is its bulge times half of its chord.
  const fits = [firstQuarter, thirdQuarter].every(
    (point) =>
      (Math.abs(getBulge(start, point, end) - bulge) *
        getDistance(start, end)) /
        2 <=
      ELLIPSE_TOLERANCE_MM,
  );
  if (fits || depth === MAX_SUBDIVISION_DEPTH) return [{ ...start, bulge }];
  return [
    ...fitCircularArcs(arc, startFraction, depth + 1),
    ...fitCircularArcs(arc, startFraction + span / 2, depth + 1),
  ];
}

/** Returns `outline` as one closed polyline, which has only lines and circular arcs. */
export function listVertices({ segments }: Outline): Vertex[] {
  return segments.flatMap((segment) => {
    if (segment.kind === "line") return { ...segment.start, bulge: 0 };
    return Math.abs(segment.radiusX - segment.radiusY) < TOLERANCE_MM
      ? { ...segment.start, bulge: Math.tan(segment.sweepAngle / 4) }
      : fitCircularArcs(segment, 0, 0);
  });
}
