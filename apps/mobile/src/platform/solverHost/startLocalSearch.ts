import { createSolver } from "@sheetwright/solver/createSolver";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  SolverOptions,
  SolverProgress,
} from "@sheetwright/solver/model/solution";
import { createSearchReporter, type SearchReport } from "./searchReport";

/** Short enough that the app still responds to touches between slices. */
const SLICE_MS = 25;
const MAX_COUNTED_WAIT_MS = 250;

/** Starts a search on the app's thread. The returned function searches until the next report is due. */
export function startLocalSearch(
  job: CuttingJob,
  options: SolverOptions,
): () => Promise<SearchReport> {
  const solver = createSolver(job, options);
  const reporter = createSearchReporter(job, solver);
  // Includes the time between slices, so that rendering does not extend the time limit.
  let elapsedMs = 0;

  async function runSlice(): Promise<SolverProgress> {
    const startTimeMs = Date.now();
    await new Promise((resolve) => setTimeout(resolve, 0));
    // A longer wait means that the app was suspended, which does not count.
    const waitMs = Math.min(Date.now() - startTimeMs, MAX_COUNTED_WAIT_MS);
    const sliceStartTimeMs = Date.now();
    const progress = solver.runSlice(SLICE_MS);
    elapsedMs += waitMs + Date.now() - sliceStartTimeMs;

    const hasTimedOut =
      progress.improvementCount > 0 &&
      options.iterationLimit === undefined &&
      elapsedMs >= options.timeLimitMs;
    return {
      ...progress,
      elapsedMs,
      stopReason: progress.stopReason ?? (hasTimedOut ? "timeout" : null),
    };
  }

  return async () => {
    const reportTimeMs = elapsedMs + reporter.getIntervalMs();
    let progress = await runSlice();
    while (progress.stopReason === null && elapsedMs < reportTimeMs) {
      progress = await runSlice();
    }
    return reporter.createReport(progress);
  };
}
