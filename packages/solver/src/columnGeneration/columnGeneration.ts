import { sortDescending, sumBy } from "../collections";
import { PartialPlan } from "../plan/partialPlan";
import { getRelativeCost } from "../plan/planScore";
import { listSheetTypes } from "../problem/problem";
import { reduceCost } from "../ruinRecreate/reduceCost";
import { StockMixSelector } from "../ruinRecreate/stockMix";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { type DiveNode, diveToPlan, estimateNodeCost } from "./dive";
import { DiveTree } from "./diveTree";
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
    const hasMixedStock = listSheetTypes(this.context.problem).length > 1;
    const partialDiveCount = hasMixedStock ? CONFIG.partialDiveCount : 0;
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
      yield* this.roundSolution({ plan, master, depth: 0 }, effort);
      for (let count = 0; count < effort * partialDiveCount; count++)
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

  /** Dives from `root`, and again from the best nodes while their estimates allow a saving. */
  private *roundSolution(root: DiveNode, effort: number): Steps {
    const { context } = this;
    const tree = new DiveTree(context);
    let start: DiveNode | null = root;
    tree.addNodes([start]);
    for (
      let restartCount = 0;
      start && restartCount <= effort * CONFIG.maxRestartCount;
      restartCount++
    ) {
      const { priorityNoise, restartNoise } = SEARCH_CONFIG.dive;
      const { packings, nodes } = yield* diveToPlan(
        context,
        start,
        effort,
        restartCount === 0 ? priorityNoise : restartNoise,
      );
      context.incumbent.offerPlan(packings);
      yield* reduceCost(context, this.mixSelector, packings, {
        moveCount: effort * CONFIG.repairMoveCount,
        maxSheetCount: CONFIG.repairSheetCount,
      });
      tree.addNodes(nodes);
      start = tree.selectRestartNode();
    }
  }

  /** Keeps the incumbent's sheets of lowest reduced cost and dives for the rest, within a cheaper stock mix. */
  private *replaceWorstSheets(costEstimate: number, effort: number): Steps {
    const { problem, incumbent, random } = this.context;
    const mix = this.mixSelector.selectCheaperMix(
      incumbent.packings,
      costEstimate - CONFIG.estimateTolerance,
    );
    if (!mix) return;

    const sortedPackings = sortDescending(incumbent.packings, (packing) => {
      const value = sumBy(
        packing.listParts(),
        ({ index }) => this.warmStart.duals[index],
      );
      return (
        value * random.sampleNoise(CONFIG.replacementNoise) -
        packing.stockType.relativeCost
      );
    });
    const plan = new PartialPlan(problem);
    plan.supplies.set(mix);
    for (const packing of sortedPackings.slice(0, -CONFIG.replacedSheetCount))
      plan.addCopies(packing, 1);
    const master = yield* this.solveRelaxation(
      plan,
      CONFIG.partialRoundCount,
      effort,
    );
    const root = { plan, master, depth: 0 };
    if (estimateNodeCost(root) < getRelativeCost(incumbent.packings))
      yield* this.roundSolution(root, effort);
  }
}
