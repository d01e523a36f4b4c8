import fc from "fast-check";
import type { CuttingJob } from "../model/job";
import type { SolverOptions, SolverResult } from "../model/solution";
import { solveJob } from "../solveJob";

type SolutionAssertion = (job: CuttingJob, solution: SolverResult) => void;

/** Returns a function that solves `jobCount` of `jobs`, drawn with `seed`, and calls `assertSolution` on each. */
export function createRandomJobAssertion(
  jobs: fc.Arbitrary<CuttingJob>,
  solverOptions: SolverOptions,
  jobCount: number,
): (assertSolution: SolutionAssertion, seed?: number) => void {
  return (assertSolution, seed = 1) => {
    fc.assert(
      fc.property(jobs, (job) => {
        assertSolution(job, solveJob(job, solverOptions));
      }),
      { seed, numRuns: jobCount },
    );
  };
}
