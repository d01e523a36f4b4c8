import type { Axis } from "@sheetwright/solver/geometry/box";
import {
  convertMmToUnits,
  UNITS_PER_MM,
} from "@sheetwright/solver/geometry/fixedPoint";
import type { Cut } from "@sheetwright/solver/model/layout";

/** A stored cut in the fixed-point coordinates of the solver's padded boxes. */
export interface CutPosition {
  order: number;
  axis: Axis;
  /** The cut removes [position - kerf, position) on `axis`. */
  position: number;
  spanStart: number;
  spanEnd: number;
}

export function getCutPosition(
  { order, x1, y1, x2, y2 }: Cut,
  kerf: number,
): CutPosition {
  const axis = x1 === x2 ? "x" : "y";
  const [centerMm, startMm, endMm] = axis === "x" ? [x1, y1, y2] : [y1, x1, x2];
  return {
    order,
    axis,
    position: Math.round(centerMm * UNITS_PER_MM + kerf / 2),
    spanStart: convertMmToUnits(startMm),
    spanEnd: convertMmToUnits(endMm),
  };
}
