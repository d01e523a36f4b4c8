import { convertToNested } from "../packing/convertPacking";
import { generatePacking } from "../patterns/generatePacking";
import { improvePacking } from "../patterns/improvePacking";
import { Knapsack } from "../patterns/knapsack";
import { canTabulate, tabulatePackings } from "../patterns/tabulatePackings";
import type { PartialPlan } from "../plan/partialPlan";
import type { StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { MasterProblem } from "./masterProblem";
import type { PatternColumn } from "./patternColumn";
import { recombineColumns } from "./recombineColumns";

const CONFIG = SEARCH_CONFIG.pricing;

/** The columns and duals from which a master problem starts, usually those of another. */
export interface WarmStart {
  columns: readonly Pick<PatternColumn, "packing" | "bias">[];
  duals: Float64Array;
}

/** Offers every packing that short local searches visit. Most start from a column in use. */
function* priceByLocalSearch(
  context: SearchContext,
  master: MasterProblem,
  knapsack: Knapsack,
  stockTypes: StockType[],
): Steps {
  const { random, partTypes } = knapsack;
  const usedColumns = master.columns.filter(
    ({ level }) => level > CONFIG.minStartLevel,
  );
  const attemptCount =
    CONFIG.minAttemptCount + CONFIG.attemptsPerPartType * partTypes.length;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const startPacking =
      usedColumns.length === 0 ||
      random.sampleBoolean(CONFIG.newPackingProbability)
        ? yield* generatePacking(
            knapsack,
            random.sampleItem(stockTypes),
            CONFIG.stripSampleCount,
          )
        : random.sampleItem(usedColumns).packing;
    const isNested =
      context.isNestingEnabled &&
      random.sampleBoolean(SEARCH_CONFIG.nested.searchProbability);
    yield* improvePacking(
      knapsack,
      isNested ? convertToNested(startPacking) : startPacking,
      {
        moveCount: CONFIG.movesPerAttempt,
        maxRemovalCount: CONFIG.maxRemovalCount,
      },
      (packing, value) => {
        const { stockType } = packing;
        if (
          value > master.getAdmissionValue(stockType) &&
          !master.hasColumn(stockType, packing.partHash)
        )
          master.addPacking(packing.createDraft());
      },
    );
  }
}

/** Alternates pricing and master steps for `effort` × `roundCount` rounds, on the open demand of `plan`. */
export function* generateColumns(
  context: SearchContext,
  plan: PartialPlan,
  warmStart: WarmStart,
  roundCount: number,
  effort: number,
): Steps<MasterProblem> {
  const { temperaturePerWaste, coolingExponent, minOpenShare } =
    SEARCH_CONFIG.masterProblem;
  const temperature =
    (temperaturePerWaste * context.incumbent.wasteShare) /
    effort ** coolingExponent;
  const master = new MasterProblem(plan, warmStart.duals.slice(), temperature);
  for (const { packing, bias } of warmStart.columns) {
    if (plan.getOpenShare(packing) < minOpenShare) continue;
    master.addPacking(packing, bias);
    yield;
  }
  yield* master.improveSolution();

  const stockTypes = plan.listAvailableStockTypes();
  const knapsack = new Knapsack(context, master.duals, plan.demands);
  for (
    let round = 1;
    round <= effort * roundCount && stockTypes.length > 0;
    round++
  ) {
    const stockType = context.random.sampleItem(stockTypes);
    if (
      round % CONFIG.tabulationInterval === 0 &&
      canTabulate(knapsack, stockType)
    ) {
      for (const packing of yield* tabulatePackings(
        knapsack,
        stockType,
        effort,
      ))
        master.addPacking(packing);
    }
    yield* recombineColumns(master, knapsack, stockTypes);
    yield* priceByLocalSearch(context, master, knapsack, stockTypes);
    yield* master.improveSolution();
  }
  return master;
}
