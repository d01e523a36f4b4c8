import { sortDescending } from "../collections";
import {
  canFitStock,
  getMaxStockArea,
  getTotalPartArea,
  type Problem,
  type StockType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import { computeShareBound } from "./shareBound";

/** Keeps a rounding error from raising a bound by a whole sheet. */
const SAFETY_FACTOR = 1 - 1e-9;

/** Proven minima of the plans that place every part, for any cut type. */
export interface LowerBounds {
  cost: number;
  /** Includes remnants. */
  sheetCount: number;
}

/**
 * Returns a lower bound on the cost of whole sheets with a total area of at least
 * `minArea` and a total cost of at least `minCost`, by branch and bound.
 */
function findCheapestCover(
  stockTypes: readonly StockType[],
  minArea: number,
  minCost: number,
): number {
  const sortedTypes = sortDescending(
    stockTypes,
    ({ cost, area }) => -cost / area,
  );
  let bestCost = Infinity;
  let nodeCount = 0;

  function exploreBranch(typeIndex: number, area: number, cost: number): void {
    if (area >= minArea && cost >= minCost) {
      bestCost = Math.min(bestCost, cost);
      return;
    }
    const stockType = sortedTypes.at(typeIndex);
    if (!stockType) return;
    const countForArea = (minArea - area) / stockType.area;
    const relaxedCost = Math.max(minCost, cost + countForArea * stockType.cost);

    const countForCost =
      stockType.cost > 0 ? (minCost - cost) / stockType.cost : 0;
    const maxCount = Math.min(
      stockType.supply,
      Math.ceil(Math.max(countForArea, countForCost)),
    );
    const minCount = typeIndex === sortedTypes.length - 1 ? maxCount : 0;
    for (
      let count = maxCount;
      count >= minCount && relaxedCost < bestCost;
      count--
    ) {
      // Past the node limit, the fractional cost is still a valid bound.
      if (++nodeCount > SEARCH_CONFIG.bounds.maxCoverNodeCount)
        bestCost = relaxedCost;
      else
        exploreBranch(
          typeIndex + 1,
          area + count * stockType.area,
          cost + count * stockType.cost,
        );
    }
  }

  exploreBranch(0, 0, 0);
  return bestCost;
}

/** A higher `evaluationCount` tries more dual feasible functions. */
export function* computeLowerBounds(
  problem: Problem,
  evaluationCount: number = SEARCH_CONFIG.bounds.evaluationCount,
): Steps<LowerBounds> {
  const { partTypes, stockTypes } = problem;
  const partArea = SAFETY_FACTOR * getTotalPartArea(problem);
  const areaBound = partArea / getMaxStockArea(problem);
  const shareBound =
    SAFETY_FACTOR *
    (yield* computeShareBound(partTypes, stockTypes, () => 1, evaluationCount));
  const sheetCount = Math.ceil(Math.max(areaBound, shareBound));
  if (stockTypes.length === 1)
    return { sheetCount, cost: sheetCount * stockTypes[0].cost };

  const remnants = stockTypes.filter(({ isRemnant }) => isRemnant);
  const costBound = yield* computeShareBound(
    partTypes.filter(
      (partType) => !remnants.some((remnant) => canFitStock(remnant, partType)),
    ),
    stockTypes.filter(({ isRemnant }) => !isRemnant),
    ({ cost }) => cost,
    evaluationCount,
  );
  return {
    sheetCount,
    cost: findCheapestCover(stockTypes, partArea, SAFETY_FACTOR * costBound),
  };
}
