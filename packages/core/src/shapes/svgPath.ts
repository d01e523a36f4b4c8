import type { Edge } from "@sheetwright/solver/model/job";
import type { Outline, Point, Segment } from "./outline";

const COORDINATE_PRECISION = 1000;

function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

/**
 * SVG enlarges a radius that is too small for its chord, but a radius slightly too large
 * visibly flattens a half circle, so radii round down.
 */
function roundRadius(radius: number): number {
  return Math.floor(radius * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Returns the path command of `segment` up to its end point. */
function formatCommandPrefix(segment: Segment): string {
  if (segment.kind === "line") return "L";
  const sweepFlag = segment.sweepAngle > 0 ? 1 : 0;
  return `A${roundRadius(segment.radiusX)} ${roundRadius(segment.radiusY)} 0 0 ${sweepFlag} `;
}

/** Returns open SVG path data in which consecutive segments share a subpath. */
export function formatSegmentsPath(segments: readonly Segment[]): string {
  let path = "";
  let currentPoint = "";
  for (const segment of segments) {
    const start = formatPoint(segment.start);
    if (start !== currentPoint) path += `M${start}`;
    currentPoint = formatPoint(segment.end);
    path += formatCommandPrefix(segment) + currentPoint;
  }
  return path;
}

/** Returns closed SVG path data. The paths of several outlines can be concatenated. */
export function formatOutlinePath({ segments }: Outline): string {
  let path = `M${formatPoint(segments[0].start)}`;
  for (const segment of segments) {
    path += formatCommandPrefix(segment) + formatPoint(segment.end);
  }
  return `${path}Z`;
}

/** Returns open SVG path data for the segments of `edges`; empty when there are none. */
export function formatEdgesPath(
  outline: Outline,
  edges: readonly Edge[],
): string {
  return formatSegmentsPath(
    outline.segments.filter((segment) => edges.includes(segment.edge)),
  );
}
