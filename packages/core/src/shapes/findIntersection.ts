import { clamp } from "es-toolkit/math/clamp";
import {
  getDistance,
  getSegmentPoint,
  type Point,
  type Segment,
  TOLERANCE_MM,
} from "./outline";

const MAX_ITERATION_COUNT = 40;
/** The search starts this far from the joint, where tangent segments are no longer parallel. */
const START_FRACTION = 0.1;
/** A longer step along an arc can reach the intersection on its far side. */
const MAX_STEP_ANGLE = Math.PI / 8;
const MIN_SINE = 1e-9;
const CONVERGENCE_MM = TOLERANCE_MM / 1000;

/** Returns the derivative of `getSegmentPoint` with respect to `fraction`. */
function getTangent(segment: Segment, fraction: number): Point {
  if (segment.kind === "line")
    return {
      x: segment.end.x - segment.start.x,
      y: segment.end.y - segment.start.y,
    };

  const { radiusX, radiusY, startAngle, sweepAngle } = segment;
  const angle = startAngle + sweepAngle * fraction;
  return {
    x: -radiusX * Math.sin(angle) * sweepAngle,
    y: radiusY * Math.cos(angle) * sweepAngle,
  };
}

function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

function clampStep(segment: Segment, step: number): number {
  if (segment.kind === "line") return step;
  const maxStep = MAX_STEP_ANGLE / Math.abs(segment.sweepAngle);
  return clamp(step, -maxStep, maxStep);
}

/**
 * Finds, by Newton's method, where the end of `first` meets the start of `second`. Returns the fraction
 * of each, which is outside 0 to 1 on a segment's extension; null when they do not meet.
 */
export function findIntersection(
  first: Segment,
  second: Segment,
): [number, number] | null {
  let firstFraction = 1 - START_FRACTION;
  let secondFraction = START_FRACTION;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const firstPoint = getSegmentPoint(first, firstFraction);
    const secondPoint = getSegmentPoint(second, secondFraction);
    if (getDistance(firstPoint, secondPoint) < CONVERGENCE_MM)
      return [firstFraction, secondFraction];

    const firstTangent = getTangent(first, firstFraction);
    const secondTangent = getTangent(second, secondFraction);
    const determinant = getCrossProduct(firstTangent, secondTangent);
    const lengthProduct =
      Math.hypot(firstTangent.x, firstTangent.y) *
      Math.hypot(secondTangent.x, secondTangent.y);
    if (Math.abs(determinant) < MIN_SINE * lengthProduct) return null;

    const gap = {
      x: secondPoint.x - firstPoint.x,
      y: secondPoint.y - firstPoint.y,
    };
    firstFraction += clampStep(
      first,
      getCrossProduct(gap, secondTangent) / determinant,
    );
    secondFraction += clampStep(
      second,
      getCrossProduct(gap, firstTangent) / determinant,
    );
  }
  return null;
}
