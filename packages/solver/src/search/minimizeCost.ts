import type { LowerBounds } from "../bounds/lowerBounds";
import { sumBy } from "../collections";
import type { ColumnGeneration } from "../columnGeneration/columnGeneration";
import { runValueCorrection } from "../patterns/valueCorrection";
import { compareTotals, type PlanScore } from "../plan/planScore";
import { countInstances } from "../problem/problem";
import { runRuinRecreate } from "../ruinRecreate/reduceCost";
import { SEARCH_CONFIG } from "./config";
import { getMoveScale, type SearchContext } from "./searchContext";
import type { Steps } from "./steps";

const CONFIG = SEARCH_CONFIG.schedule;

export function isCostOptimal(
  { unplacedArea, cost }: PlanScore,
  bounds: LowerBounds,
): boolean {
  return unplacedArea === 0 && compareTotals(cost, bounds.cost) <= 0;
}

/** Returns whether the relaxation costs more than a plan with one sheet less, by a margin that falls with each dive. */
function isSavingUnlikely(
  { problem, incumbent }: SearchContext,
  costEstimates: readonly number[],
): boolean {
  const sheetTypes = problem.stockTypes.filter(({ isRemnant }) => !isRemnant);
  const diveCount = costEstimates.length;
  if (
    sheetTypes.length !== 1 ||
    incumbent.score.unplacedArea > 0 ||
    diveCount < CONFIG.minDiveCount
  )
    return false;

  const targetCost =
    sumBy(incumbent.packings, ({ stockType }) => stockType.relativeCost) -
    sheetTypes[0].relativeCost;
  return (
    Math.min(...costEstimates.slice(-2)) >
    targetCost + CONFIG.relaxationMargin / diveCount
  );
}

/** Runs the three algorithms in turns until the cost reaches its lower bound or stagnates. */
export function* minimizeCost(
  context: SearchContext,
  bounds: LowerBounds,
  columnGeneration: ColumnGeneration,
): Steps {
  const { problem, incumbent } = context;
  const valueCorrection = runValueCorrection(context);
  const turns = [
    { steps: valueCorrection, iterationCount: CONFIG.valueCorrectionTurn },
    {
      steps: runRuinRecreate(context),
      iterationCount: CONFIG.ruinRecreateTurn,
    },
    {
      steps: columnGeneration.runDives(),
      iterationCount: CONFIG.columnGenerationTurn,
    },
  ];
  const maxStalledCount =
    getMoveScale(context) *
    Math.min(
      CONFIG.maxStalledIterations,
      CONFIG.stalledIterationsPerInstance * countInstances(problem),
    );

  function* runTurn(steps: Steps, iterationCount: number): Steps {
    for (let iteration = 0; iteration < iterationCount; iteration++) {
      if (isCostOptimal(incumbent.score, bounds)) return;
      steps.next();
      yield;
    }
  }

  yield* runTurn(
    valueCorrection,
    CONFIG.valueCorrectionLead * getMoveScale(context),
  );
  let stalledCount = 0;
  while (
    stalledCount < maxStalledCount &&
    !isCostOptimal(incumbent.score, bounds) &&
    !isSavingUnlikely(context, columnGeneration.costEstimates)
  ) {
    const { materialRevision } = incumbent;
    for (const { steps, iterationCount } of turns) {
      yield* runTurn(steps, iterationCount);
      stalledCount += iterationCount;
    }
    if (incumbent.materialRevision !== materialRevision) stalledCount = 0;
  }
}
