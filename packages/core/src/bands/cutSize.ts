import type { Edge } from "@sheetwright/solver/model/job";
import { RECTANGLE_SHAPE_ID } from "../records/part";
import { buildOutline } from "../shapes/buildOutline";
import { type EdgeOffsets, offsetOutline } from "../shapes/offsetOutline";
import type { PartGeometry, PartSize } from "../shapes/shape";
import { roundToResolution } from "../units/lengthUnit";
import { mapEdges } from "./mapEdges";

/** What is done to a part's edges after cutting. */
export interface EdgeFinish {
  /** Removed from every edge. */
  allowanceMm: number;
  /** Added to each edge; 0 on an edge without a band. */
  bandThicknessesMm: Record<Edge, number>;
}

/** Returns the distance from each finished edge outward to its cut edge. */
export function getEdgeOffsets({
  allowanceMm,
  bandThicknessesMm,
}: EdgeFinish): EdgeOffsets {
  return mapEdges((edge) => allowanceMm - bandThicknessesMm[edge]);
}

function createSize(lengthMm: number, widthMm: number): PartSize {
  return {
    lengthMm: roundToResolution(lengthMm),
    widthMm: roundToResolution(widthMm),
  };
}

function getOffsetSize(
  part: PartSize | PartGeometry,
  offsetsMm: EdgeOffsets,
): PartSize {
  const { lengthMm, widthMm } = part;
  if (Object.values(offsetsMm).every((offsetMm) => offsetMm === 0))
    return { lengthMm, widthMm };

  if ("shapeId" in part && part.shapeId !== RECTANGLE_SHAPE_ID) {
    const bounds = offsetOutline(buildOutline(part), offsetsMm)?.bounds;
    return createSize(bounds?.w ?? 0, bounds?.h ?? 0);
  }
  const { top, bottom, left, right } = offsetsMm;
  return createSize(lengthMm + left + right, widthMm + top + bottom);
}

/** Returns the bounding box to cut. A side is 0 or less when `finish` leaves no valid part. */
export function getCutSize(
  finishedPart: PartSize | PartGeometry,
  finish: EdgeFinish,
): PartSize {
  return getOffsetSize(finishedPart, getEdgeOffsets(finish));
}

/** The inverse of `getCutSize`. */
export function getFinishedSize(
  cutPart: PartGeometry,
  finish: EdgeFinish,
): PartSize {
  const offsetsMm = getEdgeOffsets(finish);
  return getOffsetSize(
    cutPart,
    mapEdges((edge) => -offsetsMm[edge]),
  );
}
