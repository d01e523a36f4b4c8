import type { Edge } from "@sheetwright/solver/model/job";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { findIntersection } from "./findIntersection";
import {
  getDistance,
  getSegmentPoint,
  type Outline,
  type Point,
  type Segment,
  TOLERANCE_MM,
} from "./outline";

/** A distance for each edge, in mm. Positive is outward. */
export type EdgeOffsets = Record<Edge, number>;

/** Segment ends closer than this already meet. */
const JOINT_TOLERANCE_MM = 0.001;
/** A tip that extends further than this multiple of the gap between its segments is bevelled. */
const MITER_LIMIT = 4;
const QUARTER_TURN = Math.PI / 2;

/** Returns the part of `segment` between two fractions, which can lie on its extension. */
function sliceSegment(
  segment: Segment,
  startFraction: number,
  endFraction: number,
): Segment {
  const start = getSegmentPoint(segment, startFraction);
  const end = getSegmentPoint(segment, endFraction);
  if (segment.kind === "line") return { ...segment, start, end };
  return {
    ...segment,
    start,
    end,
    startAngle: segment.startAngle + segment.sweepAngle * startFraction,
    sweepAngle: segment.sweepAngle * (endFraction - startFraction),
  };
}

/** Returns null for an arc whose radius the offset consumes. */
function offsetSegment(segment: Segment, offsetMm: number): Segment | null {
  if (segment.kind === "arc") {
    const radiusChange = Math.sign(segment.sweepAngle) * offsetMm;
    const radiusX = segment.radiusX + radiusChange;
    const radiusY = segment.radiusY + radiusChange;
    return Math.min(radiusX, radiusY) < TOLERANCE_MM
      ? null
      : sliceSegment({ ...segment, radiusX, radiusY }, 0, 1);
  }

  const { start, end } = segment;
  const scale = offsetMm / getDistance(start, end);
  const movePoint = ({ x, y }: Point): Point => ({
    x: x + (end.y - start.y) * scale,
    y: y - (end.x - start.x) * scale,
  });
  return { ...segment, start: movePoint(start), end: movePoint(end) };
}

/** Returns the fractions at which `first` ends and `second` starts. */
function findJoint(first: Segment, second: Segment): [number, number] {
  const gapMm = getDistance(first.end, second.start);
  const fractions =
    gapMm < JOINT_TOLERANCE_MM ? null : findIntersection(first, second);
  if (!fractions) return [1, 0];

  const isTip = fractions[0] > 1 && fractions[1] < 0;
  const extensionMm = getDistance(
    first.end,
    getSegmentPoint(first, fractions[0]),
  );
  return isTip && extensionMm > MITER_LIMIT * gapMm ? [1, 0] : fractions;
}

/** An `ArcSegment` is at most half of an ellipse. */
function splitLongArc(segment: Segment): Segment[] {
  return segment.kind === "arc" && Math.abs(segment.sweepAngle) > Math.PI
    ? [sliceSegment(segment, 0, 0.5), sliceSegment(segment, 0.5, 1)]
    : [segment];
}

function closeGaps(segments: Segment[]): Segment[] {
  return segments.flatMap((segment, index): Segment[] => {
    const { start: end } = segments[(index + 1) % segments.length];
    return getDistance(segment.end, end) < JOINT_TOLERANCE_MM
      ? [segment]
      : [
          segment,
          { kind: "line", edge: segment.edge, start: segment.end, end },
        ];
  });
}

/** Returns the start of `segment` and the points at which it crosses an axis of its ellipse. */
function listExtremePoints(segment: Segment): Point[] {
  if (segment.kind === "line") return [segment.start];

  const { startAngle, sweepAngle } = segment;
  const firstTurn = Math.ceil(
    Math.min(startAngle, startAngle + sweepAngle) / QUARTER_TURN,
  );
  const axisPoints = [0, 1, 2]
    .map(
      (turn) => ((firstTurn + turn) * QUARTER_TURN - startAngle) / sweepAngle,
    )
    .filter((fraction) => fraction > 0 && fraction < 1)
    .map((fraction) => getSegmentPoint(segment, fraction));
  return [segment.start, ...axisPoints];
}

function computeBounds(segments: Segment[]): Rectangle {
  const points = segments.flatMap(listExtremePoints);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

/**
 * Moves each segment along its normal by the offset of its edge, and joins the segments again.
 * An ellipse changes both radii. Returns null when the offsets consume a straight side or the whole shape.
 */
export function offsetOutline(
  outline: Outline,
  offsetsMm: EdgeOffsets,
): Outline | null {
  const movedSegments = outline.segments.flatMap(
    (segment) => offsetSegment(segment, offsetsMm[segment.edge]) ?? [],
  );
  const { length: segmentCount } = movedSegments;
  if (segmentCount < 2) return null;

  const joints = movedSegments.map((segment, index) =>
    findJoint(segment, movedSegments[(index + 1) % segmentCount]),
  );
  const joinedSegments: Segment[] = [];
  for (const [index, segment] of movedSegments.entries()) {
    const [, startFraction] = joints[(index + segmentCount - 1) % segmentCount];
    const [endFraction] = joints[index];
    if (endFraction <= startFraction) return null;
    joinedSegments.push(
      ...splitLongArc(sliceSegment(segment, startFraction, endFraction)),
    );
  }

  const segments = closeGaps(joinedSegments);
  return { bounds: computeBounds(segments), segments };
}
