import { sumBy } from "@sheetwright/solver/collections";
import { EDGES, type Edge } from "@sheetwright/solver/model/job";
import { mapEdges } from "../bands/mapEdges";
import { type BandEdges, RECTANGLE_SHAPE_ID } from "../records/part";
import { buildOutline } from "./buildOutline";
import { type ArcSegment, getDistance, type Segment } from "./outline";
import type { PartGeometry } from "./shape";

const SIMPSON_INTERVAL_COUNT = 64;

/** An elliptical arc's length has no closed form, so it is integrated by Simpson's rule. */
function getArcLength({
  radiusX,
  radiusY,
  startAngle,
  sweepAngle,
}: ArcSegment): number {
  if (radiusX === radiusY) return radiusX * Math.abs(sweepAngle);

  const step = sweepAngle / SIMPSON_INTERVAL_COUNT;
  const getSpeed = (angle: number): number =>
    Math.hypot(radiusX * Math.sin(angle), radiusY * Math.cos(angle));
  let weightedSum = 0;
  for (let index = 0; index < SIMPSON_INTERVAL_COUNT; index++) {
    const angle = startAngle + index * step;
    weightedSum +=
      getSpeed(angle) + 4 * getSpeed(angle + step / 2) + getSpeed(angle + step);
  }
  return (weightedSum * Math.abs(step)) / 6;
}

function getSegmentLength(segment: Segment): number {
  return segment.kind === "arc"
    ? getArcLength(segment)
    : getDistance(segment.start, segment.end);
}

/** Returns each edge's length along the true outline; 0 for an edge that the shape lacks. */
export function getEdgeLengthsMm(geometry: PartGeometry): Record<Edge, number> {
  const { shapeId, lengthMm, widthMm } = geometry;
  if (shapeId === RECTANGLE_SHAPE_ID)
    return { top: lengthMm, bottom: lengthMm, left: widthMm, right: widthMm };

  const lengthsMm = { top: 0, bottom: 0, left: 0, right: 0 };
  for (const segment of buildOutline(geometry).segments) {
    lengthsMm[segment.edge] += getSegmentLength(segment);
  }
  return lengthsMm;
}

export function getBandedEdges(bandEdges: BandEdges): Edge[] {
  return EDGES.filter((edge) => bandEdges[edge] !== null);
}

/** Returns the bands of `part` without those on an edge that its shape lacks. */
export function getAppliedBandEdges(
  part: PartGeometry & { bandEdges: BandEdges },
): BandEdges {
  const lengthsMm = getEdgeLengthsMm(part);
  return mapEdges((edge) =>
    lengthsMm[edge] > 0 ? part.bandEdges[edge] : null,
  );
}

/** Returns the band length of one instance of `part`. */
export function getBandLengthMm(
  part: PartGeometry & { bandEdges: BandEdges },
): number {
  const bandedEdges = getBandedEdges(part.bandEdges);
  if (bandedEdges.length === 0) return 0;

  const lengthsMm = getEdgeLengthsMm(part);
  return sumBy(bandedEdges, (edge) => lengthsMm[edge]);
}
