import { sortDescending, sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import { getRelativeCost } from "../plan/planScore";
import { listSheetTypes } from "../problem/problem";
import { reduceCost } from "../ruinRecreate/reduceCost";
import { StockMixSelector } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { diveToPlan } from "./dive";
import { generateColumns, type WarmStart } from "./generateColumns";
import type { MasterProblem } from "./masterProblem";

const CONFIG = SEARCH_CONFIG.columnGeneration;

/** Prices parts by area, at the rate of the incumbent's full and costly sheets. */
export function createWarmStart({
  problem,
  incumbent: { packings },
}: SearchContext): WarmStart {
  const costPerArea =
    sumBy(
      packings,
      ({ stockType, partArea }) => stockType.relativeCost ** 2 * partArea,
    ) /
    sumBy(
      packings,
      ({ stockType, partArea }) => stockType.relativeCost * partArea ** 2,
    );
  const partDuals = problem.partTypes.map(({ area }) => area * costPerArea);
  const stockDuals = problem.stockTypes.map(({ supply, relativeCost, area }) =>
    supply < packings.length
      ? Math.min(
          0,
          relativeCost - CONFIG.expectedFillRatio * area * costPerArea,
        )
      : 0,
  );
  return {
    columns: [],
    duals: new Float64Array([...partDuals, ...stockDuals]),
  };
}

/** Solves the linear relaxation with growing effort and rounds each solution to a plan. */
export class ColumnGeneration {
  /** The relative cost of the relaxation, per completed dive. */
  readonly costEstimates: number[] = [];
  private readonly mixSelector: StockMixSelector;
  private warmStart: WarmStart;

  constructor(private readonly context: SearchContext) {
    this.warmStart = createWarmStart(context);
    this.mixSelector = new StockMixSelector(context);
  }

  /** Never ends. */
  *runDives(): Steps {
    for (
      let effort: number = CONFIG.firstEffort;
      ;
      effort = Math.min(CONFIG.maxEffort, effort + CONFIG.effortIncrement)
    ) {
      const plan = new PartialPlan(this.context.problem);
      const master = yield* this.solveRelaxation(
        plan,
        CONFIG.rootRoundCount,
        effort,
      );
      const costEstimate = master.estimateCost();
      this.warmStart = master;
      yield* this.roundSolution(plan, master, effort);
      for (let count = 0; count < effort * CONFIG.partialDiveCount; count++)
        yield* this.replaceWorstSheets(
          costEstimate,
          CONFIG.partialEffortShare * effort,
        );
      this.costEstimates.push(costEstimate);
    }
  }

  private solveRelaxation(
    plan: PartialPlan,
    roundCount: number,
    effort: number,
  ): Steps<MasterProblem> {
    const { columns, duals } = this.warmStart;
    const incumbentColumns = [...new Set(this.context.incumbent.packings)].map(
      (packing) => ({ packing, bias: 0 }),
    );
    return generateColumns(
      this.context,
      plan,
      { columns: [...columns, ...incumbentColumns], duals },
      roundCount,
      effort,
    );
  }

  /** Dives from `master`, the relaxation of `plan`, and repairs the result by ruin and recreate. */
  private *roundSolution(
    plan: PartialPlan,
    master: MasterProblem,
    effort: number,
  ): Steps {
    const { context } = this;
    const packings = yield* diveToPlan(context, plan, master, effort);
    context.incumbent.offerPlan(packings);
    yield* reduceCost(context, this.mixSelector, packings, {
      moveCount: effort * CONFIG.repairMoveCount,
      maxSheetCount: CONFIG.repairSheetCount,
    });
  }

  /** Returns the incumbent's sheets without a random number of those with the highest reduced cost. */
  private selectKeptSheets(): Packing[] {
    const { incumbent, random } = this.context;
    const { duals } = this.warmStart;
    const sortedPackings = sortDescending(
      incumbent.packings,
      (packing) =>
        sumBy(packing.listParts(), ({ index }) => duals[index]) *
          random.sampleNoise(CONFIG.replacementNoise) -
        packing.stockType.relativeCost,
    );
    const replacedCount =
      CONFIG.minReplacedSheetCount +
      random.sampleIndex(
        CONFIG.maxReplacedSheetCount - CONFIG.minReplacedSheetCount + 1,
      );
    return sortedPackings.slice(0, -replacedCount);
  }

  /** A partial dive within a cheaper stock mix. It ends early when a relaxation rules that mix out. */
  private *replaceWorstSheets(costEstimate: number, effort: number): Steps {
    const { problem, incumbent } = this.context;
    const tolerance = CONFIG.tolerancePerWaste * incumbent.wasteShare;
    const mix = this.mixSelector.selectCheaperMix(
      incumbent.packings,
      costEstimate - tolerance,
    );
    yield;
    if (!mix) return;

    const plan = new PartialPlan(problem);
    // With one sheet size the relaxation already minimizes the sheet count.
    if (listSheetTypes(problem).length > 1) plan.supplies.set(mix);
    for (const packing of this.selectKeptSheets()) plan.addCopies(packing, 1);
    const master = yield* this.solveRelaxation(
      plan,
      CONFIG.partialRoundCount,
      effort,
    );
    const planEstimate = getRelativeCost(plan.packings) + master.estimateCost();
    if (planEstimate - tolerance <= this.mixSelector.getMixCost(mix))
      yield* this.roundSolution(plan, master, effort);
  }
}
