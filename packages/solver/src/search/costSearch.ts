import { computeLowerBounds } from "../bounds/lowerBounds";
import { ColumnGeneration } from "../columnGeneration/columnGeneration";
import { runValueCorrection } from "../patterns/valueCorrection";
import { compareTotals, getRelativeCost } from "../plan/planScore";
import { countInstances, listSheetTypes } from "../problem/problem";
import { runRuinRecreate } from "../ruinRecreate/reduceCost";
import { SEARCH_CONFIG } from "./config";
import { getMoveScale, type SearchContext } from "./searchContext";
import type { Steps } from "./steps";

const CONFIG = SEARCH_CONFIG.schedule;

export function isCostOptimal({ incumbent, bounds }: SearchContext): boolean {
  const { unplacedArea, cost } = incumbent.score;
  return unplacedArea === 0 && compareTotals(cost, bounds.cost) <= 0;
}

function* raiseBounds(context: SearchContext): Steps {
  const { cost, sheetCount } = yield* computeLowerBounds(context.problem);
  context.bounds = {
    cost: Math.max(cost, context.bounds.cost),
    sheetCount: Math.max(sheetCount, context.bounds.sheetCount),
  };
}

/** Returns the relative cost of a plan with one sheet less, or null when a smaller saving is possible. */
function getTargetCost({ problem, incumbent }: SearchContext): number | null {
  const sheetTypes = listSheetTypes(problem);
  if (sheetTypes.length !== 1 || incumbent.score.unplacedArea > 0) return null;
  return getRelativeCost(incumbent.packings) - sheetTypes[0].relativeCost;
}

/**
 * Returns whether the relaxation will stay above the cost of a plan with one sheet less.
 * It extrapolates the last change of the estimate, and requires a margin that falls with each dive.
 */
function isSavingUnlikely(
  context: SearchContext,
  costEstimates: readonly number[],
): boolean {
  const targetCost = getTargetCost(context);
  const diveCount = costEstimates.length;
  if (targetCost === null || diveCount < 2) return false;
  const [previous, last] = costEstimates.slice(-2);
  const finalEstimate =
    last - CONFIG.extrapolatedDiveCount * Math.abs(previous - last);
  return finalEstimate > targetCost + CONFIG.relaxationMargin / diveCount;
}

interface Turn {
  steps: Steps;
  iterationCount: number;
}

/** Runs the three cost algorithms in turns. Value correction and column generation keep their state between calls of `minimizeCost`. */
export class CostSearch {
  private readonly columnGeneration: ColumnGeneration;
  private readonly dives: Steps;
  private readonly valueCorrection: Steps;
  private readonly boundTightening: Steps;
  /** The extra iterations of value correction's first turn; 0 once that turn is planned. */
  private leadIterationCount: number;

  constructor(private readonly context: SearchContext) {
    this.columnGeneration = new ColumnGeneration(context);
    this.dives = this.columnGeneration.runDives();
    this.valueCorrection = runValueCorrection(context);
    this.boundTightening = raiseBounds(context);
    this.leadIterationCount =
      CONFIG.valueCorrectionLead * getMoveScale(context);
  }

  /** Computes the bounds from all dual feasible functions. A later call only does the work that remains. */
  tightenBounds(): Steps {
    return this.boundTightening;
  }

  /** Ends when the cost reaches its lower bound or stagnates. */
  *minimizeCost(): Steps {
    const { context } = this;
    const { problem, incumbent } = context;
    const { costEstimates } = this.columnGeneration;
    const firstDiveIndex = costEstimates.length;
    const maxStalledCount =
      getMoveScale(context) *
      Math.min(
        CONFIG.maxStalledIterations,
        CONFIG.stalledIterationsPerInstance * countInstances(problem),
      );
    // A run in progress would keep the representation of the previous call.
    const ruinRecreate = runRuinRecreate(context);
    let stalledCount = 0;
    while (
      stalledCount < maxStalledCount &&
      !isSavingUnlikely(context, costEstimates.slice(firstDiveIndex))
    ) {
      for (const { steps, iterationCount } of this.planNextTurns(
        ruinRecreate,
      )) {
        for (let openCount = iterationCount; openCount > 0; openCount--) {
          if (isCostOptimal(context)) return;
          const { materialRevision } = incumbent;
          steps.next();
          stalledCount++;
          if (incumbent.materialRevision !== materialRevision) {
            stalledCount = 0;
            openCount = Math.max(openCount, CONFIG.turnAfterSaving);
          }
          yield;
        }
      }
      yield* this.tightenBounds();
    }
  }

  private planNextTurns(ruinRecreate: Steps): Turn[] {
    const hasDived = this.columnGeneration.costEstimates.length > 0;
    const valueCorrectionTurn =
      this.leadIterationCount + (hasDived ? 0 : CONFIG.valueCorrectionTurn);
    this.leadIterationCount = 0;
    const reach = Math.min(
      1,
      CONFIG.ruinRecreateSheetCount / this.context.incumbent.packings.length,
    );
    const ruinRecreateTurn = Math.max(
      CONFIG.minRuinRecreateTurn,
      hasDived ? reach * CONFIG.maxRuinRecreateTurn : 0,
    );
    return [
      { steps: this.valueCorrection, iterationCount: valueCorrectionTurn },
      { steps: ruinRecreate, iterationCount: ruinRecreateTurn },
      { steps: this.dives, iterationCount: CONFIG.columnGenerationTurn },
    ];
  }
}
