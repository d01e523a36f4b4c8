import { upperFirst } from "es-toolkit/string/upperFirst";
import { countInstances } from "../projects/countInstances";
import { type PartValues, RECTANGLE_SHAPE_ID } from "../records/part";
import { getShapeName } from "../shapes/catalog";
import { getAppliedBandEdges, getBandedEdges } from "../shapes/edgeLengths";
import { formatSize } from "../units/formatLength";
import { formatCount } from "../units/formatQuantities";
import type { LengthUnit } from "../units/lengthUnit";
import type { PartDraft } from "./partForm";

function describeOrientation({
  grainLocked,
  rotationAllowed,
}: PartDraft): string {
  if (grainLocked) return "grain";
  return rotationAllowed ? "can rotate" : "no rotation";
}

/** Summarizes a part's shape, banding and orientation: `1 edge banded · grain`. */
export function describePartOptions(part: PartDraft): string {
  const bandedEdgeCount = getBandedEdges(getAppliedBandEdges(part)).length;
  const summary = [
    part.shapeId !== RECTANGLE_SHAPE_ID && getShapeName(part.shapeId),
    bandedEdgeCount > 0 && `${formatCount(bandedEdgeCount, "edge")} banded`,
    describeOrientation(part),
  ]
    .filter(Boolean)
    .join(" · ");
  return upperFirst(summary);
}

/** Returns a part's name, if it has one, and its size: `Side, 72 × 12 3/8"`. */
export function describePart(part: PartDraft, unit: LengthUnit): string {
  const size = formatSize(part.lengthMm, part.widthMm, unit);
  return part.name ? `${part.name}, ${size}` : size;
}

/** Returns `C · Door`, or `Part C` without a name. */
export function formatPartHeading({
  code,
  name,
}: Pick<PartValues, "code" | "name">): string {
  return name ? `${code} · ${name}` : `Part ${code}`;
}

/** Returns the sum of the quantities: `9 parts`. */
export function formatInstanceCount(parts: readonly { qty: number }[]): string {
  return formatCount(countInstances(parts), "part");
}

/** Returns `C Door`, or `Part C` without a name. */
export function formatPartTitle({
  code,
  name,
}: Pick<PartValues, "code" | "name">): string {
  return name ? `${code} ${name}` : `Part ${code}`;
}
