import { type Axis, type Box, getLength } from "../geometry/box";
import { getFirstAxis, getSheetGeometry } from "../geometry/sheetGeometry";
import { getMaxStage, type SawSettings } from "../model/job";
import type { Stock } from "../model/stock";
import { hasGap } from "./sheetPlan";

export interface StageLimits {
  /** The axes that the cuts of stage 1 may divide, in order of preference. */
  firstAxes: readonly Axis[];
  maxStage: number;
}

/** "y" starts with rip cuts, along the sheet's length. */
export const NO_STAGE_LIMITS: StageLimits = {
  firstAxes: ["y", "x"],
  maxStage: Infinity,
};

/** A part that spans the usable sheet leaves no room for the requested first cut, and lifts that limit. */
export function getStageLimits(
  settings: SawSettings,
  stock: Stock,
  partBoxes: readonly Box[],
): StageLimits {
  const { usableBox, minPieceSize } = getSheetGeometry(stock);
  const axis = getFirstAxis(settings, stock);
  const isAxisFree =
    axis === null ||
    partBoxes.some(
      (box) =>
        !hasGap(
          getLength(box[axis]) + minPieceSize,
          getLength(usableBox[axis]),
        ),
    );
  return {
    firstAxes: isAxisFree ? NO_STAGE_LIMITS.firstAxes : [axis],
    maxStage: getMaxStage(settings.cutType),
  };
}
