import { createSolutionPlanner } from "@sheetwright/solver/cutPlan/createSolutionPlanner";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  PlannedSolution,
  Solver,
  SolverProgress,
} from "@sheetwright/solver/model/solution";

const FIRST_SOLUTION_REPORT_INTERVAL_MS = 25;
const REPORT_INTERVAL_MS = 200;
/** Cut planning pauses the search, which then runs at least this many times as long. */
const SEARCH_TIME_RATIO = 4;

export interface SearchReport {
  progress: SolverProgress;
  /** Null when there is no new solution to report. */
  improvedSolution: PlannedSolution | null;
}

interface SearchReporter {
  /** Returns the search time until the next report. */
  getIntervalMs(): number;
  createReport(progress: SolverProgress): SearchReport;
}

/** Plans the cuts of improved solutions and throttles them. The first and the last are reported at once. */
export function createSearchReporter(
  job: CuttingJob,
  solver: Solver,
): SearchReporter {
  const planSolution = createSolutionPlanner(job);
  let reportedCount = 0;
  let nextPlanElapsedMs = 0;

  function planBestSolution({
    elapsedMs,
    improvementCount,
  }: SolverProgress): PlannedSolution | null {
    const startTimeMs = Date.now();
    const solution = solver.getBestSolution();
    const plannedSolution = solution && planSolution(solution);
    reportedCount = improvementCount;
    nextPlanElapsedMs =
      elapsedMs + SEARCH_TIME_RATIO * (Date.now() - startTimeMs);
    return plannedSolution;
  }

  return {
    getIntervalMs: () =>
      reportedCount === 0
        ? FIRST_SOLUTION_REPORT_INTERVAL_MS
        : REPORT_INTERVAL_MS,
    createReport(progress) {
      const hasImproved = progress.improvementCount > reportedCount;
      const isDue =
        progress.stopReason !== null || progress.elapsedMs >= nextPlanElapsedMs;
      return {
        progress,
        improvedSolution:
          hasImproved && isDue ? planBestSolution(progress) : null,
      };
    },
  };
}
