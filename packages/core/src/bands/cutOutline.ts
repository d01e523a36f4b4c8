import { RECTANGLE_SHAPE_ID } from "../records/part";
import type { SnapshotPart } from "../records/runContent";
import { buildOutline } from "../shapes/buildOutline";
import { offsetOutline } from "../shapes/offsetOutline";
import type { Outline } from "../shapes/outline";
import type { PartGeometry } from "../shapes/shape";

/** Returns the geometry along which bands are measured. A shape entered at its cut size has no other. */
export function getFinishedGeometry(part: SnapshotPart): PartGeometry {
  const { shapeId, shapeParams, finishedSize, isCutSize } = part;
  return isCutSize && shapeId !== RECTANGLE_SHAPE_ID
    ? part
    : { shapeId, shapeParams, ...finishedSize };
}

/** Returns the outline along which a run's part is cut. Position it with `placeOutline`. */
export function buildCutOutline(part: SnapshotPart): Outline {
  if (part.isCutSize || part.shapeId === RECTANGLE_SHAPE_ID)
    return buildOutline(part);

  const finishedOutline = buildOutline(getFinishedGeometry(part));
  return offsetOutline(finishedOutline, part.edgeOffsetsMm) ?? finishedOutline;
}
