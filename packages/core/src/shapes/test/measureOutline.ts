import {
  flattenOutline,
  getSegmentPoint,
  type Outline,
  type Point,
  type Segment,
} from "../outline";

const QUARTER_TURN = Math.PI / 2;
const CONTACT_TOLERANCE = 1e-9;

/** Returns the segment's ends and the points where an arc is horizontal or vertical. */
function getExtremePoints(segment: Segment): Point[] {
  if (segment.kind === "line") return [segment.start, segment.end];
  const axisFractions = Array.from(
    { length: 17 },
    (_, index) =>
      ((index - 8) * QUARTER_TURN - segment.startAngle) / segment.sweepAngle,
  );
  return [0, 1, ...axisFractions]
    .filter((fraction) => fraction >= 0 && fraction <= 1)
    .map((fraction) => getSegmentPoint(segment, fraction));
}

/** Returns the exact extent of the segments, independent of `outline.bounds`. */
export function measureExtent(outline: Outline) {
  const points = outline.segments.flatMap(getExtremePoints);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

function getChords(outline: Outline): [Point, Point][] {
  const points = flattenOutline(outline);
  return points.map((point, index) => [
    point,
    points[(index + 1) % points.length],
  ]);
}

/** Positive for a clockwise outline and negative for its mirror image. */
export function measureSignedArea(outline: Outline): number {
  return getChords(outline).reduce(
    (sum, [start, end]) => sum + (start.x * end.y - end.x * start.y) / 2,
    0,
  );
}

/** Returns whether `points` are all strictly on one side of the chord, or beyond one of its ends. */
function isSeparated([start, end]: [Point, Point], points: Point[]): boolean {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx ** 2 + dy ** 2;
  const across = points.map(
    ({ x, y }) => (dx * (y - start.y) - dy * (x - start.x)) / squaredLength,
  );
  const along = points.map(
    ({ x, y }) => (dx * (x - start.x) + dy * (y - start.y)) / squaredLength,
  );
  const gap = Math.max(
    Math.min(...across),
    -Math.max(...across),
    Math.min(...along) - 1,
    -Math.max(...along),
  );
  return gap > CONTACT_TOLERANCE;
}

/** Returns whether two chords that are not neighbours cross or touch. */
export function hasSelfIntersection(outline: Outline): boolean {
  const chords = getChords(outline);
  return chords.some((chord, index) =>
    chords
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some(
        (other) => !isSeparated(chord, other) && !isSeparated(other, chord),
      ),
  );
}
