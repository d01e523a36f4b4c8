import { solveJob } from "@sheetwright/solver/solveJob";
import type { SolverHost } from "@/platform/solverHost/solverHost";

/** Fake timers stop the clock, so an iteration count limits the search. */
const ITERATION_LIMIT = 100;

/** Runs the real solver on the test's thread, without progress reports. */
export function createTestSolverHost(): SolverHost {
  return {
    solveJob: async (job, options) =>
      solveJob(job, { ...options, iterationLimit: ITERATION_LIMIT }),
    Runtime: () => null,
  };
}
