import { formatLength } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { getShape } from "./catalog";
import { type Comparison, findLimitViolation } from "./limits";
import { formatParameterName, type PartGeometry } from "./shape";

export interface ShapeIssue {
  /** `widthMm` or a key of `shapeParams`. */
  fieldKey: string;
  /** Shown to users. */
  message: string;
}

const COMPARISON_PHRASES: Record<Comparison, string> = {
  greaterThan: "must be more than",
  atLeast: "must be at least",
  lessThan: "must be less than",
  atMost: "can be at most",
  equalTo: "must be",
};

function describeFix(comparison: Comparison, isWidth: boolean): string {
  switch (comparison) {
    case "equalTo":
      return "Change it or choose another shape.";
    case "greaterThan":
    case "atLeast":
      return `Increase it or ${isWidth ? "make the part shorter" : "choose another shape"}.`;
    case "lessThan":
    case "atMost":
      return `Reduce it or make the part ${isWidth ? "longer" : "larger"}.`;
  }
}

/** Returns why the shape is impossible at this size, or null. Requires a positive length. */
export function validateShape(
  geometry: PartGeometry,
  unit: LengthUnit,
): ShapeIssue | null {
  const violation = findLimitViolation(geometry);
  if (!violation) return null;

  const { fieldKey, comparison, limitMm } = violation;
  const isWidth = fieldKey === "widthMm";
  const name = isWidth
    ? "Width"
    : formatParameterName(getShape(geometry.shapeId).parameters[fieldKey]);
  const requirement = `${name} ${COMPARISON_PHRASES[comparison]}`;
  const message =
    limitMm === 0
      ? `${requirement} 0.`
      : `${requirement} ${formatLength(limitMm, unit)} for this shape. ${describeFix(comparison, isWidth)}`;
  return { fieldKey, message };
}
