import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  PlannedSolution,
  Solution,
  SolverOptions,
  SolverProgress,
} from "@sheetwright/solver/model/solution";
import type { SearchReport } from "./searchReport";
import type { SolverConnection } from "./solverConnection";
import type { PlannedResult, SolveControl } from "./solverHost";
import { startLocalSearch } from "./startLocalSearch";

const INITIAL_PROGRESS: SolverProgress = {
  elapsedMs: 0,
  iterationCount: 0,
  improvementCount: 0,
  stopReason: null,
};

interface SearchControl extends SolveControl {
  /** Pauses the search, and its time limit, until the returned promise resolves. */
  waitUntilRunnable?(): Promise<void>;
}

/** Continues on the app's thread from `solution`, with the time that `earlier` has left. */
function resumeLocally(
  job: CuttingJob,
  options: SolverOptions,
  earlier: SolverProgress,
  solution: Solution | null,
): () => Promise<SearchReport> {
  const advanceSearch = startLocalSearch(job, {
    ...options,
    timeLimitMs: Math.max(0, options.timeLimitMs - earlier.elapsedMs),
    initialPatterns: solution?.patterns ?? options.initialPatterns,
  });
  return async () => {
    const { progress, improvedSolution } = await advanceSearch();
    return {
      improvedSolution,
      progress: {
        elapsedMs: earlier.elapsedMs + progress.elapsedMs,
        iterationCount: earlier.iterationCount + progress.iterationCount,
        improvementCount: earlier.improvementCount + progress.improvementCount,
        stopReason: progress.stopReason,
      },
    };
  };
}

/** Solves `job` through `connection`, and finishes on the app's thread if the connection closes. */
export async function runSearch(
  connection: SolverConnection,
  job: CuttingJob,
  options: SolverOptions,
  control: SearchControl,
): Promise<PlannedResult> {
  const remoteSearch = connection.startSearch(job, options);
  let advanceSearch = remoteSearch.advance;
  let progress = INITIAL_PROGRESS;
  let bestSolution: PlannedSolution | null = null;
  // An abort does not wait for the running slice.
  const abortReport = new Promise<SearchReport>((resolve) =>
    control.signal.addEventListener("abort", () =>
      resolve({ progress, improvedSolution: null }),
    ),
  );
  try {
    while (true) {
      await control.waitUntilRunnable?.();
      const report: SearchReport | null = await (bestSolution
        ? Promise.race([advanceSearch(), abortReport])
        : advanceSearch());
      if (!report) {
        advanceSearch = resumeLocally(job, options, progress, bestSolution);
        continue;
      }

      progress = report.progress;
      bestSolution = report.improvedSolution ?? bestSolution;
      control.onProgress(progress, report.improvedSolution);
      const stopReason =
        progress.stopReason ?? (control.signal.aborted ? "cancelled" : null);
      if (bestSolution && stopReason) {
        return { ...bestSolution, elapsedMs: progress.elapsedMs, stopReason };
      }
    }
  } finally {
    remoteSearch.dispose();
  }
}
