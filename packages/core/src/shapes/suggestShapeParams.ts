import {
  type LengthUnit,
  MM_PER_UNIT,
  roundToResolution,
} from "../units/lengthUnit";
import { findLimitViolation } from "./limits";
import type { PartGeometry, PartSize, Shape } from "./shape";

const METRIC_STEPS_MM = [10, 5, 1, 0.1];
const INCH_STEPS_MM = [1, 1 / 2, 1 / 4, 1 / 8, 1 / 16, 1 / 64].map(
  (inches) => inches * MM_PER_UNIT.in,
);
/** Rounding to a step of at most 1/20 of a value changes it by at most 2.5%. */
const MIN_STEP_COUNT = 20;

function roundLength(lengthMm: number, unit: LengthUnit): number {
  const stepsMm = unit === "in" ? INCH_STEPS_MM : METRIC_STEPS_MM;
  const stepMm =
    stepsMm.find((candidateMm) => candidateMm * MIN_STEP_COUNT <= lengthMm) ??
    Math.min(...stepsMm);
  return roundToResolution(Math.round(lengthMm / stepMm) * stepMm);
}

/** Returns the default parameters for `size`, as round figures in `unit` where the limits allow. */
export function suggestShapeParams(
  shape: Shape,
  size: PartSize,
  unit: LengthUnit,
): PartGeometry["shapeParams"] {
  const shapeParams: PartGeometry["shapeParams"] = {};
  for (const [key, parameter] of Object.entries(shape.parameters)) {
    const defaultMm = parameter.getDefaultMm(size);
    shapeParams[key] = roundLength(defaultMm, unit);
    const violation = findLimitViolation({
      ...size,
      shapeId: shape.id,
      shapeParams,
    });
    // Rounding half of the length would move an apex or a slot off centre.
    if (violation?.fieldKey === key || defaultMm === size.lengthMm / 2)
      shapeParams[key] = roundToResolution(defaultMm);
  }
  return shapeParams;
}
