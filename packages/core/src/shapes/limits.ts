import { getShape } from "./catalog";
import { TOLERANCE_MM } from "./outline";
import {
  getShapeValues,
  type Limits,
  type PartGeometry,
  type PartSize,
  type Shape,
} from "./shape";

/** A width derived from the length is rounded, so it can differ from the exact ratio. */
const PROPORTION_TOLERANCE_MM = 0.001;

export type Comparison = keyof Limits | "equalTo";

/** The value of `fieldKey` must be `comparison` `limitMm`, and is not. */
interface LimitViolation {
  /** `widthMm` or a parameter key. */
  fieldKey: string;
  comparison: Comparison;
  limitMm: number;
}

function checkLimits(
  fieldKey: string,
  valueMm: number,
  limits: Limits,
): LimitViolation | null {
  const {
    atLeast,
    greaterThan = 0,
    lessThan = Infinity,
    atMost = Infinity,
  } = limits;
  if (atLeast === undefined && valueMm < greaterThan + TOLERANCE_MM)
    return { fieldKey, comparison: "greaterThan", limitMm: greaterThan };
  if (atLeast !== undefined && valueMm < atLeast - TOLERANCE_MM)
    return { fieldKey, comparison: "atLeast", limitMm: atLeast };
  if (valueMm > lessThan - TOLERANCE_MM)
    return { fieldKey, comparison: "lessThan", limitMm: lessThan };
  if (valueMm > atMost + TOLERANCE_MM)
    return { fieldKey, comparison: "atMost", limitMm: atMost };
  return null;
}

function checkWidth(
  shape: Shape,
  { lengthMm, widthMm }: PartSize,
): LimitViolation | null {
  if (!shape.proportion)
    return checkLimits(
      "widthMm",
      widthMm,
      shape.getWidthLimits?.(lengthMm) ?? {},
    );

  const limitMm = lengthMm * shape.proportion.widthRatio;
  return Math.abs(widthMm - limitMm) > PROPORTION_TOLERANCE_MM
    ? { fieldKey: "widthMm", comparison: "equalTo", limitMm }
    : null;
}

/**
 * Returns the first limit that `geometry` violates, or null. Later limits depend on
 * earlier values, so only the first violation is meaningful.
 */
export function findLimitViolation(
  geometry: PartGeometry,
): LimitViolation | null {
  const shape = getShape(geometry.shapeId);
  const values = getShapeValues(shape, geometry);
  let violation = checkWidth(shape, geometry);
  for (const [key, parameter] of Object.entries(shape.parameters)) {
    violation ??= checkLimits(key, values[key], parameter.getLimits(values));
  }
  return violation;
}
