import type { Axis, Box, Interval } from "../geometry/box";
import { convertMmToUnits } from "../geometry/fixedPoint";

/** A shorter distance is a rounding error of the input, not material to cut off. */
const CUT_TOLERANCE = convertMmToUnits(0.002);

/** A saw pass at `position` on `axis`, which runs over `span` on the cross axis. */
export interface CutLine {
  axis: Axis;
  position: number;
  /** Not padded. */
  span: Interval;
  stage: number;
}

/** The cuts of one sheet in sawing order, and its offcuts as padded boxes. */
export interface SheetPlan {
  cutLines: CutLine[];
  offcutBoxes: Box[];
}

/** Returns whether there is material to remove between `start` and `end`. */
export function hasGap(start: number, end: number): boolean {
  return end - start >= CUT_TOLERANCE;
}
