import { sortDescending, sumBy } from "../collections";
import type { Packing } from "../packing/packing";
import { completePlan } from "../patterns/packSequentially";
import type { PartialPlan } from "../plan/partialPlan";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import type { ColumnPool } from "./columnPool";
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
  random: Random,
): void {
  const targetCount = plan.packings.length + minSheetCount;
  const sortedColumns = sortDescending(
    columns,
    (column) =>
      getFixingPriority(column) * random.sampleNoise(CONFIG.priorityNoise),
  );
  for (const { packing, level } of sortedColumns) {
    if (level >= 1) plan.addCopies(packing, Math.floor(level));
  }
  for (const { packing } of sortedColumns) {
    if (plan.packings.length < targetCount) plan.addCopies(packing, 1);
  }
}

/**
 * Rounds `rootMaster`, the relaxation of `plan`, to a complete plan by fixing sheets
 * in `plan` and solving for the rest. Each level reads and extends `pool`.
 */
export function* diveToPlan(
  context: SearchContext,
  plan: PartialPlan,
  rootMaster: MasterProblem,
  effort: number,
  pool: ColumnPool,
): Steps<Packing[]> {
  let master = rootMaster;
  while (master.columns.length > 0) {
    pool.addColumns(master.columns);
    const fixedCount = Math.round(CONFIG.fixedShare * plan.getOpenSheetCount());
    fixColumns(plan, master.columns, Math.max(1, fixedCount), context.random);
    if (plan.getOpenSheetCount() < CONFIG.greedySheetCount) break;
    master = yield* generateColumns(
      context,
      plan,
      pool.extendWarmStart(master),
      CONFIG.roundsPerLevel,
      effort,
    );
  }
  return yield* completePlan(context, plan.packings, CONFIG.completionEffort);
}
