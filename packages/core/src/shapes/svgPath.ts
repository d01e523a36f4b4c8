import type { Edge } from "@sheetwright/solver/model/job";
import {
  getDistance,
  getSegmentPoint,
  type Outline,
  type Point,
  type Segment,
} from "./outline";

const RESOLUTION = 1000;

function roundCoordinate(value: number): number {
  return Math.round(value * RESOLUTION) / RESOLUTION;
}

/**
 * SVG enlarges a radius that is too small for its chord, but a radius slightly too large
 * visibly flattens a half circle, so radii round down.
 */
function roundRadius(radius: number): number {
  return Math.floor(radius * RESOLUTION) / RESOLUTION;
}

function formatOffset(origin: Point, point: Point): string {
  return `${roundCoordinate(point.x - origin.x)} ${roundCoordinate(point.y - origin.y)}`;
}

function areConnected(first: Segment, second: Segment): boolean {
  return getDistance(first.end, second.start) < 1 / RESOLUTION;
}

/** Returns how much of two lines a rounded corner between them replaces; 0 at other joints. */
function getCornerSetback(
  first: Segment,
  second: Segment,
  cornerRadius: number,
): number {
  if (
    cornerRadius === 0 ||
    first.kind === "arc" ||
    second.kind === "arc" ||
    !areConnected(first, second)
  )
    return 0;
  return Math.min(
    cornerRadius,
    getDistance(first.start, first.end) / 2,
    getDistance(second.start, second.end) / 2,
  );
}

function getLinePoint(line: Segment, distanceFromStart: number): Point {
  return getSegmentPoint(
    line,
    distanceFromStart / getDistance(line.start, line.end),
  );
}

function formatSegmentCommand(
  segment: Segment,
  start: Point,
  end: Point,
): string {
  if (segment.kind === "line") return `l${formatOffset(start, end)}`;
  const radii = `${roundRadius(segment.radiusX)} ${roundRadius(segment.radiusY)}`;
  const sweepFlag = segment.sweepAngle > 0 ? 1 : 0;
  return `a${radii} 0 0 ${sweepFlag} ${formatOffset(start, end)}`;
}

/** Returns relative commands from `origin`. Connected segments share a subpath. */
function formatRelativeCommands(
  segments: readonly Segment[],
  origin: Point,
  cornerRadius: number,
): string {
  let path = "";
  let currentPoint = origin;
  segments.forEach((segment, index) => {
    const previous = segments[(index + segments.length - 1) % segments.length];
    const next = segments[(index + 1) % segments.length];
    if (index === 0 || !areConnected(previous, segment)) {
      const startSetback = getCornerSetback(previous, segment, cornerRadius);
      const start =
        startSetback > 0 ? getLinePoint(segment, startSetback) : segment.start;
      path += `m${formatOffset(currentPoint, start)}`;
      currentPoint = start;
    }

    const setback = getCornerSetback(segment, next, cornerRadius);
    if (setback === 0) {
      path += formatSegmentCommand(segment, currentPoint, segment.end);
      currentPoint = segment.end;
      return;
    }
    const cornerStart = getLinePoint(
      segment,
      getDistance(segment.start, segment.end) - setback,
    );
    const cornerEnd = getLinePoint(next, setback);
    path += formatSegmentCommand(segment, currentPoint, cornerStart);
    path += `q${formatOffset(cornerStart, segment.end)} ${formatOffset(cornerStart, cornerEnd)}`;
    currentPoint = cornerEnd;
  });
  return path;
}

/** Returns the absolute move that positions a relative path. */
export function formatMove({ x, y }: Point): string {
  return `M${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/**
 * Returns closed SVG path data relative to the top left corner of `outline.bounds`, so that
 * one string serves every instance of a part. `cornerRadius` rounds corners between lines.
 */
export function formatRelativeOutlinePath(
  outline: Outline,
  cornerRadius: number = 0,
): string {
  return `${formatRelativeCommands(outline.segments, outline.bounds, cornerRadius)}z`;
}

/** Like `formatRelativeOutlinePath`, but open and limited to the segments of `edges`. */
export function formatRelativeEdgesPath(
  outline: Outline,
  edges: readonly Edge[],
  cornerRadius: number = 0,
): string {
  const segments = outline.segments.filter((segment) =>
    edges.includes(segment.edge),
  );
  return formatRelativeCommands(segments, outline.bounds, cornerRadius);
}

/** Returns closed SVG path data. The paths of several outlines can be concatenated. */
export function formatOutlinePath(
  outline: Outline,
  cornerRadius: number = 0,
): string {
  return (
    formatMove(outline.bounds) +
    formatRelativeOutlinePath(outline, cornerRadius)
  );
}

/** Returns open SVG path data for the segments of `edges`; empty when there are none. */
export function formatEdgesPath(
  outline: Outline,
  edges: readonly Edge[],
  cornerRadius: number = 0,
): string {
  const relativePath = formatRelativeEdgesPath(outline, edges, cornerRadius);
  return relativePath && formatMove(outline.bounds) + relativePath;
}

/** Returns open SVG path data for any selection of an outline's segments. */
export function formatSegmentsPath(segments: readonly Segment[]): string {
  const origin = { x: 0, y: 0 };
  return formatMove(origin) + formatRelativeCommands(segments, origin, 0);
}
