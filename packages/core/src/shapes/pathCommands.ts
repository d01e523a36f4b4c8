import type { Edge } from "@sheetwright/solver/model/job";
import {
  type ArcSegment,
  getDistance,
  type Point,
  type Segment,
  TOLERANCE_MM,
} from "./outline";

interface Curvature {
  radiusX: number;
  radiusY: number;
  /** 1 for clockwise (convex) and -1 for counterclockwise (concave). */
  direction: 1 | -1;
}

/** A segment that starts at the end of the previous command. */
interface PathCommand {
  end: Point;
  curvature: Curvature | null;
}

/**
 * An outline, clockwise through top, right, bottom and left. The first command starts
 * at the end of the last one. A side that the shape only touches has no commands.
 */
export type EdgeCommands = Record<Edge, PathCommand[]>;

const CLOCKWISE_EDGES: readonly Edge[] = ["top", "right", "bottom", "left"];

export function lineTo(x: number, y: number): PathCommand {
  return { end: { x, y }, curvature: null };
}

/** Returns a convex arc of at most 180°. */
export function arcTo(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number = radiusX,
): PathCommand {
  return { end: { x, y }, curvature: { radiusX, radiusY, direction: 1 } };
}

/** Returns a concave circular arc of at most 180°. */
export function concaveArcTo(
  x: number,
  y: number,
  radius: number,
): PathCommand {
  return {
    end: { x, y },
    curvature: { radiusX: radius, radiusY: radius, direction: -1 },
  };
}

/** Converts an arc from endpoint to centre parameterization, working on the unit circle. */
function createArc(
  edge: Edge,
  start: Point,
  end: Point,
  { radiusX, radiusY, direction }: Curvature,
): ArcSegment {
  const halfChordX = (end.x - start.x) / (2 * radiusX);
  const halfChordY = (end.y - start.y) / (2 * radiusY);
  const halfChord = Math.min(1, Math.hypot(halfChordX, halfChordY));
  const centerOffset = (direction * Math.sqrt(1 - halfChord ** 2)) / halfChord;
  const center = {
    x: (start.x + end.x) / 2 - centerOffset * halfChordY * radiusX,
    y: (start.y + end.y) / 2 + centerOffset * halfChordX * radiusY,
  };
  return {
    kind: "arc",
    edge,
    start,
    end,
    center,
    radiusX,
    radiusY,
    startAngle: Math.atan2(
      (start.y - center.y) / radiusY,
      (start.x - center.x) / radiusX,
    ),
    sweepAngle: direction * 2 * Math.asin(halfChord),
  };
}

/** Converts `commands` to segments, without those of zero length. */
export function traceSegments(commands: EdgeCommands): Segment[] {
  const path = CLOCKWISE_EDGES.flatMap((edge) =>
    commands[edge].map((command) => ({ edge, ...command })),
  );
  const segments: Segment[] = [];
  let start = path[path.length - 1].end;
  for (const { edge, end, curvature } of path) {
    if (getDistance(start, end) >= TOLERANCE_MM) {
      segments.push(
        curvature
          ? createArc(edge, start, end, curvature)
          : { kind: "line", edge, start, end },
      );
    }
    start = end;
  }
  return segments;
}
