import { createSolver } from "./createSolver";
import type { CuttingJob } from "./model/job";
import type { SolverOptions, SolverResult } from "./model/solution";

/** Runs the search to its end on the calling thread. */
export function solveJob(
  job: CuttingJob,
  options: SolverOptions,
): SolverResult {
  const solver = createSolver(job, options);
  const { elapsedMs, stopReason } = solver.runSlice(Infinity);
  const solution = solver.getBestSolution();
  if (solution === null || stopReason === null) {
    throw new Error("runSlice(Infinity) returned before the search ended");
  }
  return { ...solution, elapsedMs, stopReason };
}
