import { sortDescending, sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import { getRelativeCost } from "../plan/planScore";
import { listSheetTypes } from "../problem/problem";
import { reduceCost } from "../ruinRecreate/reduceCost";
import { type StockMix, StockMixSelector } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { ColumnPool } from "./columnPool";
import { diveToPlan } from "./dive";
import { findCover, isCoverLikely } from "./findCover";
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
  /** The relative cost of the relaxation, per full dive. It is added after the partial dives that follow. */
  readonly costEstimates: number[] = [];
  private readonly mixSelector: StockMixSelector;
  private readonly pool: ColumnPool;
  /** The last relaxation of the whole demand. */
  private warmStart: WarmStart;

  constructor(private readonly context: SearchContext) {
    this.warmStart = createWarmStart(context);
    this.mixSelector = new StockMixSelector(context);
    const poolSize = Math.min(
      CONFIG.maxPoolSize,
      CONFIG.minPoolSize +
        CONFIG.poolSizePerPartType * context.problem.partTypes.length,
    );
    this.pool = new ColumnPool(poolSize, this.warmStart.duals);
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
      this.pool.duals = master.duals;
      yield* this.roundSolution(plan, master, effort);
      for (let count = 0; count < effort * CONFIG.partialDiveCount; count++)
        yield* this.tryCheaperMix(master, costEstimate, effort);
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
      this.pool.extendWarmStart({
        columns: [...columns, ...incumbentColumns],
        duals,
      }),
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
    const packings = yield* diveToPlan(
      context,
      plan,
      master,
      effort,
      this.pool,
    );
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
    const noise = CONFIG.replacementNoisePerWaste * incumbent.wasteShare;
    const sortedPackings = sortDescending(
      incumbent.packings,
      (packing) =>
        sumBy(packing.listParts(), ({ index }) => duals[index]) *
          random.sampleNoise(noise) -
        packing.stockType.relativeCost,
    );
    const replacedCount =
      CONFIG.minReplacedSheetCount +
      random.sampleIndex(
        CONFIG.maxReplacedSheetCount - CONFIG.minReplacedSheetCount + 1,
      );
    return sortedPackings.slice(0, -replacedCount);
  }

  /** Returns by how much the estimate of a relaxation may exceed the relative cost of a feasible plan. */
  private getTolerance(): number {
    return CONFIG.tolerancePerWaste * this.context.incumbent.wasteShare;
  }

  /** Selects a cheaper stock mix that `costEstimate` allows, and tries a cover and then a partial dive within it. */
  private *tryCheaperMix(
    rootMaster: MasterProblem,
    costEstimate: number,
    effort: number,
  ): Steps {
    const { context } = this;
    const mix = this.mixSelector.selectCheaperMix(
      context.incumbent.packings,
      costEstimate - this.getTolerance(),
    );
    yield;
    if (!mix) return;

    const packings = isCoverLikely(context)
      ? yield* findCover(context, rootMaster, this.pool.columns, mix)
      : null;
    if (packings) context.incumbent.offerPlan(packings);
    else
      yield* this.replaceWorstSheets(mix, CONFIG.partialEffortShare * effort);
  }

  /** A partial dive. It ends early when its relaxation costs more than `mix`. */
  private *replaceWorstSheets(mix: StockMix, effort: number): Steps {
    const { problem } = this.context;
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
    if (planEstimate - this.getTolerance() <= this.mixSelector.getMixCost(mix))
      yield* this.roundSolution(plan, master, effort);
  }
}
