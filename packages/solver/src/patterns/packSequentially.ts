import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import { canFitStock, type Problem, type StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { generatePacking } from "./generatePacking";
import { improvePacking } from "./improvePacking";
import { Knapsack } from "./knapsack";

const CONFIG = SEARCH_CONFIG.sequentialPacking;

interface ValuedPacking {
  packing: Packing;
  value: number;
}

/** Returns values that grow slightly faster than area, because large parts are harder to pack. */
export function getInitialValues({ partTypes }: Problem): Float64Array {
  return Float64Array.from(
    partTypes,
    ({ area }) => area ** CONFIG.areaExponent,
  );
}

/** Improves the most valuable of `effort` generated packings and of the `knownPackings` whose parts are still in demand. */
function* packSheet(
  knapsack: Knapsack,
  stockType: StockType,
  effort: number,
  knownPackings: readonly Packing[],
): Steps<ValuedPacking> {
  const { sampleCount, greedySampleCount } = SEARCH_CONFIG.stripGeneration;
  const firstPacking = yield* generatePacking(
    knapsack,
    stockType,
    effort === 0 ? greedySampleCount : sampleCount,
  );
  let best = {
    packing: firstPacking,
    value: knapsack.sumValues(firstPacking.listParts()),
  };
  for (let attempt = 1; attempt < effort; attempt++) {
    const packing = yield* generatePacking(knapsack, stockType);
    const value = knapsack.sumValues(packing.listParts());
    if (value > best.value) best = { packing, value };
  }
  for (const packing of knownPackings) {
    if (packing.stockType !== stockType) continue;
    const value = knapsack.sumValues(packing.listParts());
    if (value > best.value && knapsack.isInDemand(packing.listParts()))
      best = { packing, value };
  }
  yield* improvePacking(
    knapsack,
    best.packing,
    {
      moveCount: effort * CONFIG.movesPerEffort,
      maxRemovalCount: CONFIG.maxRemovalCount,
    },
    (packing, value) => {
      if (value > best.value) best = { packing: packing.createDraft(), value };
    },
  );
  return best;
}

/** Returns the smallest remnant that fits an open part, or else all such sheets. */
function listNextStockTypes(
  plan: PartialPlan,
  knapsack: Knapsack,
): StockType[] {
  const stockTypes = plan
    .listAvailableStockTypes()
    .filter((stockType) =>
      knapsack.partTypes.some(
        (partType) =>
          plan.demands[partType.index] > 0 && canFitStock(stockType, partType),
      ),
    );
  const remnants = stockTypes
    .filter(({ isRemnant }) => isRemnant)
    .sort((first, second) => first.area - second.area);
  return remnants.length > 0 ? [remnants[0]] : stockTypes;
}

/** Returns the packing with the best value per cost, or null when no open part fits the remaining stock. */
function* packNextSheet(
  plan: PartialPlan,
  knapsack: Knapsack,
  effort: number,
  knownPackings: readonly Packing[],
): Steps<Packing | null> {
  let bestPacking: Packing | null = null;
  let bestRatio = 0;
  for (const stockType of listNextStockTypes(plan, knapsack)) {
    const { packing, value } = yield* packSheet(
      knapsack,
      stockType,
      effort,
      knownPackings,
    );
    const ratio = value / stockType.relativeCost;
    if (ratio > bestRatio) {
      bestPacking = packing;
      bestRatio = ratio;
    }
  }
  return bestPacking;
}

/** Completes `plan` sheet by sheet, and repeats each as demand allows. An `effort` of 0 is one greedy pass per sheet. */
export function* packSequentially(
  context: SearchContext,
  plan: PartialPlan,
  values: Float64Array,
  effort: number,
  knownPackings: readonly Packing[] = [],
): Steps {
  for (;;) {
    const knapsack = new Knapsack(context, values, plan.demands);
    for (let count = 0; count < CONFIG.patternsPerKnapsack; count++) {
      const packing = yield* packNextSheet(
        plan,
        knapsack,
        effort,
        knownPackings,
      );
      if (packing === null) return;
      plan.addCopies(packing, Infinity);
    }
  }
}

/** Returns `packings` without empty sheets, plus greedily packed sheets for the missing parts. */
export function* completePlan(
  context: SearchContext,
  packings: readonly Packing[],
  effort: number,
): Steps<Packing[]> {
  const plan = new PartialPlan(context.problem, packings);
  yield* packSequentially(
    context,
    plan,
    getInitialValues(context.problem),
    effort,
  );
  return plan.packings;
}
