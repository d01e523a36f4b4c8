import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import { solveJob } from "@sheetwright/solver/solveJob";
import type { SolverHost } from "@/platform/solverHost/solverHost";

/** Fake timers stop the clock, so an iteration count limits the search. */
const ITERATION_LIMIT = 100;

/** Runs the real solver on the test's thread, without progress reports. */
export function createTestSolverHost(): SolverHost {
  return {
    async solveJob(job, options) {
      const result = solveJob(job, {
        ...options,
        iterationLimit: ITERATION_LIMIT,
      });
      return { ...result, patterns: buildCutPlan(job, result.patterns) };
    },
    Runtime: () => null,
  };
}
