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
  // Assertions with the same `seed` receive the same jobs, which are solved once.
  const solutionsByJob = new Map<string, SolverResult>();

  function getSolution(job: CuttingJob): SolverResult {
    const key = JSON.stringify(job);
    const solution = solutionsByJob.get(key) ?? solveJob(job, solverOptions);
    solutionsByJob.set(key, solution);
    return solution;
  }

  return (assertSolution, seed = 1) => {
    fc.assert(
      fc.property(jobs, (job) => {
        assertSolution(job, getSolution(job));
      }),
      { seed, numRuns: jobCount },
    );
  };
}
