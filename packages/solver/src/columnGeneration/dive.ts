import { sortDescending, sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { completePlan } from "../patterns/packSequentially";
import type { PartialPlan } from "../plan/partialPlan";
import { getRelativeCost } from "../plan/planScore";
import { getMaxStockArea } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { generateColumns } from "./generateColumns";
import type { MasterProblem } from "./masterProblem";
import type { PatternColumn } from "./patternColumn";

const CONFIG = SEARCH_CONFIG.dive;

/** Prefers packings of large parts, because small parts combine more easily on the last sheets. */
function getFixingPriority({ level, packing }: PatternColumn): number {
  const weightedMeanArea =
    sumBy(packing.listParts(), ({ area }) => area ** 2) / packing.partArea;
  return level * weightedMeanArea ** CONFIG.largePartBias;
}

/** Adds the integer part of every level to `plan`, then single sheets until `minSheetCount` are added. */
function fixColumns(
  plan: PartialPlan,
  columns: readonly PatternColumn[],
  minSheetCount: number,
  priorityNoise: number,
  random: Random,
): void {
  const targetCount = plan.packings.length + minSheetCount;
  const sortedColumns = sortDescending(
    columns,
    (column) =>
      getFixingPriority(column) *
      Math.exp(priorityNoise * random.sampleFloat()),
  );
  for (const { packing, level } of sortedColumns) {
    if (level >= 1) plan.addCopies(packing, Math.floor(level));
  }
  for (const { packing } of sortedColumns) {
    if (plan.packings.length < targetCount) plan.addCopies(packing, 1);
  }
}

/** A plan with some sheets fixed, and the relaxation of its open demand. */
export interface DiveNode {
  readonly plan: PartialPlan;
  readonly master: MasterProblem;
  readonly depth: number;
}

/** Returns the relative cost of the fixed sheets plus that of the relaxation. */
export function estimateNodeCost({ plan, master }: DiveNode): number {
  return getRelativeCost(plan.packings) + master.estimateCost();
}

interface DiveResult {
  packings: Packing[];
  /** The nodes below the start from which another dive could differ. */
  nodes: DiveNode[];
}

/** Rounds the solution at `start` to a complete plan by fixing sheets and solving for the rest. `firstNoise` is the priority noise of the first level. */
export function* diveToPlan(
  context: SearchContext,
  start: DiveNode,
  effort: number,
  firstNoise: number,
): Steps<DiveResult> {
  const sheetArea = getMaxStockArea(context.problem);
  const plan = start.plan.clone();
  const nodes: DiveNode[] = [];
  let { master, depth } = start;
  while (master.columns.length > 0) {
    const fixedCount = Math.round(
      (CONFIG.fixedShare * plan.getOpenArea()) / sheetArea,
    );
    const noise = depth === start.depth ? firstNoise : CONFIG.priorityNoise;
    fixColumns(
      plan,
      master.columns,
      Math.max(1, fixedCount),
      noise,
      context.random,
    );
    if (plan.getOpenArea() < CONFIG.greedySheetCount * sheetArea) break;
    master = yield* generateColumns(
      context,
      plan,
      master,
      CONFIG.roundsPerLevel,
      effort,
    );
    nodes.push({ plan: plan.clone(), master, depth: ++depth });
  }
  const packings = yield* completePlan(
    context,
    plan.packings,
    CONFIG.completionEffort,
  );
  return { packings, nodes: nodes.slice(0, -CONFIG.minRestartLevelCount) };
}
