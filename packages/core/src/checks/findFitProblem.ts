import {
  convertMmToUnits,
  convertUnitsToMm,
} from "@sheetwright/solver/geometry/fixedPoint";
import type { JobPart } from "@sheetwright/solver/model/job";
import {
  canFitPart,
  canRotatePart,
  type Stock,
} from "@sheetwright/solver/model/stock";

/** By how much a part exceeds the usable area of `stock` in one orientation. */
interface Overhang {
  stock: Stock;
  excessLengthMm: number;
  excessWidthMm: number;
}

/** The smallest overhang of a part that fits no stock of its material. */
export interface FitProblem extends Overhang {
  kind: "doesNotFit";
  /** What forbids the rotation in which the part would fit; null when rotating does not help. */
  rotationBlocker: "grain" | "setting" | null;
}

function getExcessMm(sizeMm: number, availableMm: number): number {
  return convertUnitsToMm(
    Math.max(0, convertMmToUnits(sizeMm) - convertMmToUnits(availableMm)),
  );
}

function listOverhangs(part: JobPart, stock: Stock): Overhang[] {
  const { w, h } = stock.usableBounds;
  const measureOverhang = (lengthMm: number, widthMm: number): Overhang => ({
    stock,
    excessLengthMm: getExcessMm(part.lengthMm, lengthMm),
    excessWidthMm: getExcessMm(part.widthMm, widthMm),
  });
  return canRotatePart(part, stock)
    ? [measureOverhang(w, h), measureOverhang(h, w)]
    : [measureOverhang(w, h)];
}

function getTotalExcessMm(overhang: Overhang): number {
  return overhang.excessLengthMm + overhang.excessWidthMm;
}

function canFitAnyStock(part: JobPart, stockList: readonly Stock[]): boolean {
  return stockList.some((stock) => canFitPart(part, stock));
}

/** The part values that remove each rotation blocker. */
export const ROTATION_FIXES = {
  setting: { rotationAllowed: true },
  grain: { rotationAllowed: true, grainLocked: false },
};

function findRotationBlocker(
  part: JobPart,
  stockList: readonly Stock[],
): FitProblem["rotationBlocker"] {
  if (canFitAnyStock({ ...part, ...ROTATION_FIXES.setting }, stockList))
    return "setting";
  return canFitAnyStock({ ...part, ...ROTATION_FIXES.grain }, stockList)
    ? "grain"
    : null;
}

/** Returns null when `part` fits an item of `stockList`, or when there is no stock to compare with. */
export function findFitProblem(
  part: JobPart,
  stockList: readonly Stock[],
): FitProblem | null {
  if (stockList.length === 0 || canFitAnyStock(part, stockList)) return null;

  const smallestOverhang = stockList
    .flatMap((stock) => listOverhangs(part, stock))
    .reduce((smallest, overhang) =>
      getTotalExcessMm(overhang) < getTotalExcessMm(smallest)
        ? overhang
        : smallest,
    );
  return {
    kind: "doesNotFit",
    ...smallestOverhang,
    rotationBlocker: findRotationBlocker(part, stockList),
  };
}
