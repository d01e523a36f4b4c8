import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import type { Budget } from "../search/budget";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { enlargeOffcut } from "./enlargeOffcut";
import { simplifyCuts } from "./simplifyCuts";

/** Improves the incumbent for the operator at equal cost: first the offcut, then the cuts. */
export function* finishPlan(context: SearchContext, budget: Budget): Steps {
  const { problem, incumbent } = context;
  // The last sheet of this plan excludes its offcut, so that later moves leave the offcut whole.
  let workingPlan = incumbent.packings;

  function reportPlan(packings: Packing[]): void {
    workingPlan = packings;
    const wholeSheets = packings.map((packing) => {
      const stockType = problem.stockTypes[packing.stockType.index];
      return stockType === packing.stockType
        ? packing
        : packing.createDraft(stockType);
    });
    incumbent.offerEquivalentPlan(
      new PartialPlan(problem, wholeSheets).packings,
    );
  }

  yield* budget.runShare(
    SEARCH_CONFIG.schedule.offcutShare,
    enlargeOffcut(context, workingPlan, reportPlan),
  );
  yield* simplifyCuts(context, workingPlan, reportPlan);
}
