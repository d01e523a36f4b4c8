import type { CuttingJob } from "../model/job";
import type { SheetLayout } from "../model/layout";
import type { PlannedSolution, Solution } from "../model/solution";
import { createPatternPlanner } from "./buildCutPlan";

/**
 * Returns a function that plans the cuts of successive solutions of `job`. A pattern
 * that the previous solution also had is not planned again, and keeps its identity.
 */
export function createSolutionPlanner(
  job: CuttingJob,
): (solution: Solution) => PlannedSolution {
  const planPattern = createPatternPlanner(job);
  let previousLayouts = new Map<string, SheetLayout>();

  return (solution) => {
    const layouts = new Map<string, SheetLayout>();
    const patterns = solution.patterns.map((pattern, patternIndex) => {
      const key = JSON.stringify(pattern);
      const layout =
        previousLayouts.get(key) ?? planPattern(pattern, patternIndex);
      layouts.set(key, layout);
      return layout;
    });
    previousLayouts = layouts;
    return { ...solution, patterns };
  };
}
