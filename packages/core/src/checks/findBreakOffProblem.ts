import type { Blank } from "@sheetwright/solver/model/job";
import { canFitPart, type Stock } from "@sheetwright/solver/model/stock";
import { formatLength } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import { describeUsableSize } from "./describeFitProblem";

export interface BreakOffProblem {
  kind: "thinStrip";
  message: string;
}

/** Returns the problem of a part that only the break-off width keeps off every item of `stockList`. */
export function findBreakOffProblem(
  part: Blank,
  stockList: readonly Stock[],
  unit: LengthUnit,
): BreakOffProblem | null {
  const largeEnoughStock = stockList.find(
    (stock) =>
      stock.minBreakOffMm > 0 &&
      canFitPart(part, { ...stock, minBreakOffMm: 0 }),
  );
  if (!largeEnoughStock || stockList.some((stock) => canFitPart(part, stock)))
    return null;

  const { minBreakOffMm } = largeEnoughStock;
  const limit = `the ${formatLength(minBreakOffMm, unit)} break-off width`;
  return {
    kind: "thinStrip",
    message:
      Math.min(part.lengthMm, part.widthMm) < minBreakOffMm
        ? `It is narrower than ${limit} of its sheet.`
        : `The strip left beside it is under ${limit}. ${describeUsableSize(largeEnoughStock, unit)}`,
  };
}
