import { sortDescending } from "../collections";
import { convertToNested } from "../packing/convertPacking";
import { createPacking } from "../packing/createPacking";
import { getFreeArea, type Packing } from "../packing/packing";
import { completePlan } from "../patterns/packSequentially";
import { PartialPlan } from "../plan/partialPlan";
import type { PartType, Problem } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { insertPendingParts } from "./insertPendingParts";
import { isEditable } from "./sheetSet";
import { type StockMix, StockMixSelector } from "./stockMix";

const CONFIG = SEARCH_CONFIG.ruinRecreate;

export interface SearchLimits {
  moveCount: number;
  /** Only this many of the emptiest sheets change. */
  maxSheetCount: number;
}

/** Keeps the fullest packings that `mix` allows and adds empty sheets for the rest of it. */
function applyMix(
  problem: Problem,
  packings: readonly Packing[],
  mix: StockMix,
): Packing[] {
  const openCounts = [...mix];
  const sheets = sortDescending(packings, ({ partArea }) => partArea).filter(
    ({ stockType }) => openCounts[stockType.index]-- > 0,
  );
  for (const stockType of problem.stockTypes) {
    for (let count = openCounts[stockType.index]; count > 0; count--)
      sheets.push(createPacking(stockType, problem.cutType));
  }
  return sheets;
}

function listPendingParts(
  { problem, random }: SearchContext,
  packings: readonly Packing[],
): PartType[] {
  const plan = new PartialPlan(problem, packings);
  const parts = plan
    .listOpenPartTypes()
    .flatMap((partType) =>
      new Array<PartType>(
        Math.min(plan.demands[partType.index], CONFIG.maxPendingCount),
      ).fill(partType),
    );
  return sortDescending(parts, () => random.sampleFloat()).slice(
    0,
    CONFIG.maxPendingCount,
  );
}

/**
 * Moves as much of `packings` as possible onto the sheets of `mix` and returns
 * those sheets. Offers them to the incumbent, with more sheets for the remaining parts.
 */
export function* fitIntoMix(
  context: SearchContext,
  packings: readonly Packing[],
  mix: StockMix,
  limits: SearchLimits,
): Steps<Packing[]> {
  const { problem, incumbent, random } = context;
  const sheets = sortDescending(
    applyMix(problem, packings, mix),
    (packing) =>
      getFreeArea(packing) * random.sampleNoise(CONFIG.sheetSelectionNoise),
  );
  const editedSheets = sheets.filter(isEditable);
  const fixedSheets = [
    ...editedSheets.splice(limits.maxSheetCount),
    ...sheets.filter((sheet) => !isEditable(sheet)),
  ];
  if (editedSheets.length === 0) return fixedSheets;

  const assignment = {
    packings: context.isNestingEnabled
      ? editedSheets.map(convertToNested)
      : editedSheets,
    pendingParts: listPendingParts(context, sheets),
  };
  const result = yield* insertPendingParts(
    context,
    assignment,
    limits.moveCount,
  );
  const mixSheets = [...fixedSheets, ...result.packings];
  incumbent.offerPlan(
    yield* completePlan(context, mixSheets, CONFIG.completionEffort),
  );
  return mixSheets;
}

/** Tries to turn `packings` into a plan that leaves less unplaced or costs less than the incumbent. */
export function* reduceCost(
  context: SearchContext,
  selector: StockMixSelector,
  packings: readonly Packing[],
  limits: SearchLimits,
): Steps {
  const mix =
    context.incumbent.score.unplacedArea > 0
      ? selector.getCurrentMix(packings)
      : selector.selectMixByArea(packings);
  yield;
  if (mix) yield* fitIntoMix(context, packings, mix, limits);
}

/** Ruin and recreate from the incumbent, in runs that grow while they fail. Never ends. */
export function* runRuinRecreate(context: SearchContext): Steps {
  const selector = new StockMixSelector(context);
  let moveCount: number = CONFIG.firstRunLength;
  for (;;) {
    const { materialRevision, packings } = context.incumbent;
    yield* reduceCost(context, selector, packings, {
      moveCount,
      maxSheetCount: CONFIG.maxSheetCount,
    });
    if (context.incumbent.materialRevision === materialRevision)
      moveCount = Math.min(
        CONFIG.maxRunLength,
        moveCount * CONFIG.runLengthGrowth,
      );
  }
}
