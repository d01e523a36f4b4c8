import {
  canContain,
  type Footprint,
  getFootprints,
  type PartType,
  type Size,
  type StockType,
} from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Steps } from "../search/steps";
import { listDualFeasibleFunctions } from "./dualFeasibleFunctions";

const CONFIG = SEARCH_CONFIG.bounds;

/** One way to cut a part. */
interface Option {
  stockType: StockType;
  footprint: Footprint;
}

/** Returns at most `maxCount` evenly spaced lengths at which a dual feasible function changes. */
function listThresholds(
  options: readonly Option[],
  side: keyof Size,
  maxCount: number,
): number[] {
  const lengths = options.map(({ stockType, footprint }) =>
    Math.min(footprint[side], stockType[side] - footprint[side] + 1),
  );
  const thresholds = [...new Set(lengths)].sort(
    (first, second) => second - first,
  );
  const count = Math.min(maxCount, thresholds.length);
  return Array.from(
    { length: count },
    (_, index) => thresholds[Math.floor((index * thresholds.length) / count)],
  );
}

/** Returns, per dual feasible function, the share of `side` that each option takes. */
function tabulateShares(
  options: readonly Option[],
  side: keyof Size,
  evaluationCount: number,
): Float64Array[] {
  const thresholdCount = Math.floor(
    Math.sqrt(evaluationCount / options.length) / 2,
  );
  return listDualFeasibleFunctions(
    listThresholds(options, side, thresholdCount),
  ).map(
    (getShare) =>
      new Float64Array(
        options.map(({ stockType, footprint }) =>
          getShare(footprint[side], stockType[side]),
        ),
      ),
  );
}

/** Sums the cheapest option of each part type. The options of a part type end at its entry of `optionEnds`. */
function sumCheapestOptions(
  optionEnds: readonly number[],
  weights: Float64Array,
  widthShares: Float64Array,
  heightShares: Float64Array,
): number {
  let total = 0;
  let index = 0;
  for (const end of optionEnds) {
    let minimum = Infinity;
    for (; index < end; index++)
      minimum = Math.min(
        minimum,
        weights[index] * widthShares[index] * heightShares[index],
      );
    total += minimum;
  }
  return total;
}

/**
 * Returns a lower bound on the total weight of the sheets that hold `partTypes`.
 * The product of two dual feasible shares sums to at most 1 on any sheet.
 * It evaluates about `evaluationCount` such products.
 */
export function* computeShareBound(
  partTypes: readonly PartType[],
  stockTypes: readonly StockType[],
  getWeight: (stockType: StockType) => number,
  evaluationCount: number,
): Steps<number> {
  const options: Option[] = [];
  const optionEnds: number[] = [];
  for (const partType of partTypes) {
    for (const stockType of stockTypes) {
      for (const footprint of getFootprints(stockType, partType)) {
        if (canContain(stockType, footprint))
          options.push({ stockType, footprint });
      }
    }
    if (options.length > CONFIG.maxOptionCount) return 0;
    optionEnds.push(options.length);
  }

  const weights = new Float64Array(
    options.map(
      ({ stockType, footprint }) =>
        getWeight(stockType) * footprint.partType.demand,
    ),
  );
  const heightTable = tabulateShares(options, "height", evaluationCount);
  yield;
  let bound = 0;
  for (const widthShares of tabulateShares(options, "width", evaluationCount)) {
    for (const heightShares of heightTable)
      bound = Math.max(
        bound,
        sumCheapestOptions(optionEnds, weights, widthShares, heightShares),
      );
    yield;
  }
  return bound;
}
