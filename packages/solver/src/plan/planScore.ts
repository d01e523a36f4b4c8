import { countItems, sumBy } from "../collections";
import { getFreeArea, type Packing } from "../packing/packing";
import { getSheetAreaM2, type Problem } from "../problem/problem";
import { PartialPlan } from "./partialPlan";

/** Sums of areas exceed 2^53, so equal totals can differ by rounding. */
const RELATIVE_TOLERANCE = 1e-11;

/** Lower is better for every criterion except `maxFreeArea`. */
export interface PlanScore {
  /** 1 when the problem has remnants and the plan uses none. */
  remnantViolation: number;
  unplacedArea: number;
  cost: number;
  newSheetArea: number;
  partAreaOnNewSheets: number;
  remnantArea: number;
  /** The free area of the emptiest sheet. */
  maxFreeArea: number;
}

/** In descending order of priority. */
const MATERIAL_CRITERIA = [
  "remnantViolation",
  "unplacedArea",
  "cost",
  "newSheetArea",
  "partAreaOnNewSheets",
  "remnantArea",
] as const;

export function getRelativeCost(packings: readonly Packing[]): number {
  return sumBy(packings, ({ stockType }) => stockType.relativeCost);
}

export function scorePlan(
  problem: Problem,
  packings: readonly Packing[],
): PlanScore {
  const { demands } = new PartialPlan(problem, packings);
  const score: PlanScore = {
    remnantViolation: Number(
      problem.stockTypes.some(({ isRemnant }) => isRemnant),
    ),
    unplacedArea: sumBy(
      problem.partTypes,
      ({ index, netArea }) => demands[index] * netArea,
    ),
    cost: 0,
    newSheetArea: 0,
    partAreaOnNewSheets: 0,
    remnantArea: 0,
    maxFreeArea: 0,
  };
  for (const [packing, count] of countItems(packings)) {
    const { isRemnant, cost, source } = packing.stockType;
    score.maxFreeArea = Math.max(score.maxFreeArea, getFreeArea(packing));
    if (isRemnant) {
      score.remnantViolation = 0;
      score.remnantArea += getSheetAreaM2(source);
    } else {
      score.cost += count * cost;
      score.newSheetArea += count * getSheetAreaM2(source);
      score.partAreaOnNewSheets +=
        count * sumBy(packing.listParts(), ({ netArea }) => netArea);
    }
  }
  return score;
}

/** Returns `first` - `second`, or 0 when they differ only by rounding. */
export function compareTotals(first: number, second: number): number {
  return Math.abs(first - second) <=
    RELATIVE_TOLERANCE * Math.min(first, second)
    ? 0
    : first - second;
}

/** Returns a negative number when `first` uses material better than `second`. */
export function compareMaterialUse(
  first: PlanScore,
  second: PlanScore,
): number {
  for (const criterion of MATERIAL_CRITERIA) {
    const order = compareTotals(first[criterion], second[criterion]);
    if (order !== 0) return order;
  }
  return 0;
}
