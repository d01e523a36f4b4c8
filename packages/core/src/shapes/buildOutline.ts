import { RECTANGLE_SHAPE_ID } from "../records/part";
import { getShape } from "./catalog";
import { findLimitViolation } from "./limits";
import type { Outline, Segment } from "./outline";
import { traceSegments } from "./pathCommands";
import { getShapeValues, type PartGeometry, type PartSize } from "./shape";

/** Most parts are rectangles, so they bypass validation and tracing. */
function buildRectangleSegments({ lengthMm, widthMm }: PartSize): Segment[] {
  const topLeft = { x: 0, y: 0 };
  const topRight = { x: lengthMm, y: 0 };
  const bottomRight = { x: lengthMm, y: widthMm };
  const bottomLeft = { x: 0, y: widthMm };
  return [
    { kind: "line", edge: "top", start: topLeft, end: topRight },
    { kind: "line", edge: "right", start: topRight, end: bottomRight },
    { kind: "line", edge: "bottom", start: bottomRight, end: bottomLeft },
    { kind: "line", edge: "left", start: bottomLeft, end: topLeft },
  ];
}

/**
 * Returns the outline in mm, with its top left corner at the origin and its length along x.
 * A geometry that `validateShape` rejects has no true outline and yields its bounding box.
 */
export function buildOutline(geometry: PartGeometry): Outline {
  const bounds = { x: 0, y: 0, w: geometry.lengthMm, h: geometry.widthMm };
  if (geometry.shapeId === RECTANGLE_SHAPE_ID || findLimitViolation(geometry))
    return { bounds, segments: buildRectangleSegments(geometry) };

  const shape = getShape(geometry.shapeId);
  const commands = shape.traceEdges(getShapeValues(shape, geometry));
  return { bounds, segments: traceSegments(commands) };
}
