import { sortDescending, sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import { getRelativeCost } from "../plan/planScore";
import { listSheetTypes } from "../problem/problem";
import {
  fitIntoMix,
  reduceCost,
  type SearchLimits,
} from "../ruinRecreate/reduceCost";
import { type StockMix, StockMixSelector } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { ColumnPool } from "./columnPool";
import { diveToPlan } from "./dive";
import { findCover, isCoverLikely } from "./findCover";
import { generateColumns, type WarmStart } from "./generateColumns";
import type { MasterProblem } from "./masterProblem";
import { RelaxedMix } from "./relaxedMix";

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

function getRepairLimits(effort: number): SearchLimits {
  return {
    moveCount: effort * CONFIG.repairMoveCount,
    maxSheetCount: CONFIG.repairSheetCount,
  };
}

function sumPartAreas(packings: readonly Packing[]): number {
  return sumBy(packings, ({ partArea }) => partArea);
}

/** Solves the linear relaxation with growing effort and rounds each solution to a plan. */
export class ColumnGeneration {
  /** The relative cost of the relaxation, per full dive. It is added after the partial dives that follow. */
  readonly costEstimates: number[] = [];
  private readonly mixSelector: StockMixSelector;
  private readonly pool: ColumnPool;
  /** Per mix, the fullest sheets that a partial dive has reached. They may lack parts, so the incumbent cannot keep them. */
  private readonly fullestSheetsByMix = new Map<string, Packing[]>();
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
      const packings = yield* this.roundSolution(plan, master, effort);
      yield* reduceCost(
        this.context,
        this.mixSelector,
        packings,
        getRepairLimits(effort),
      );
      for (let count = 0; count < effort * CONFIG.partialDiveCount; count++)
        yield* this.tryCheaperMix(master, effort);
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

  /** Dives from `master`, the relaxation of `plan`, and offers the result to the incumbent. */
  private *roundSolution(
    plan: PartialPlan,
    master: MasterProblem,
    effort: number,
  ): Steps<Packing[]> {
    const { context } = this;
    const packings = yield* diveToPlan(
      context,
      plan,
      master,
      effort,
      this.pool,
    );
    context.incumbent.offerPlan(packings);
    return packings;
  }

  /** Returns `packings` without the `replacedCount` sheets of the highest reduced cost. */
  private dropWorstSheets(
    packings: readonly Packing[],
    replacedCount: number,
  ): Packing[] {
    const { incumbent, random } = this.context;
    const { duals } = this.warmStart;
    const noise = CONFIG.replacementNoisePerWaste * incumbent.wasteShare;
    return sortDescending(
      packings,
      (packing) =>
        sumBy(packing.listParts(), ({ index }) => duals[index]) *
          random.sampleNoise(noise) -
        packing.stockType.relativeCost,
    ).slice(0, -replacedCount);
  }

  /** Returns the sheets from which a partial dive within `mix` starts. */
  private createPartialPlan(mix: StockMix): PartialPlan {
    const { problem, incumbent, random } = this.context;
    const plan = new PartialPlan(problem);
    let packings = incumbent.packings;
    let replacedCount =
      CONFIG.minReplacedSheetCount +
      random.sampleIndex(
        CONFIG.maxReplacedSheetCount - CONFIG.minReplacedSheetCount + 1,
      );
    // With one sheet size the relaxation already minimizes the sheet count, and the incumbent has the fullest sheets.
    if (listSheetTypes(problem).length > 1) {
      plan.supplies.set(mix);
      const fullestSheets = this.fullestSheetsByMix.get(mix.join());
      if (fullestSheets) packings = fullestSheets;
      else replacedCount = CONFIG.newMixReplacedSheetCount;
    }
    for (const packing of this.dropWorstSheets(packings, replacedCount))
      plan.addCopies(packing, 1);
    return plan;
  }

  /** Returns by how much the estimate of a relaxation may exceed the relative cost of a feasible plan. */
  private getTolerance(): number {
    return CONFIG.tolerancePerWaste * this.context.incumbent.wasteShare;
  }

  /** Selects a cheaper stock mix that `rootMaster` allows, and tries a cover and then a partial dive within it. */
  private *tryCheaperMix(rootMaster: MasterProblem, effort: number): Steps {
    const { context } = this;
    const relaxedMix = new RelaxedMix(context.problem, rootMaster);
    const mix = this.mixSelector.selectCheaperMix(
      relaxedMix.roundedMix,
      (candidate) =>
        relaxedMix.estimateSurplus(candidate) + this.getTolerance(),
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
    const plan = this.createPartialPlan(mix);
    const master = yield* this.solveRelaxation(
      plan,
      CONFIG.partialRoundCount,
      effort,
    );
    const planEstimate = getRelativeCost(plan.packings) + master.estimateCost();
    if (planEstimate - this.getTolerance() > this.mixSelector.getMixCost(mix))
      return;

    const packings = yield* this.roundSolution(plan, master, effort);
    const mixSheets = yield* fitIntoMix(
      this.context,
      packings,
      mix,
      getRepairLimits(effort),
    );
    const fullestSheets = this.fullestSheetsByMix.get(mix.join()) ?? [];
    if (sumPartAreas(mixSheets) >= sumPartAreas(fullestSheets))
      this.fullestSheetsByMix.set(mix.join(), mixSheets);
  }
}
