import type {
  Solution,
  Solver,
  SolverProgress,
} from "@sheetwright/solver/model/solution";

const FIRST_SOLUTION_REPORT_INTERVAL_MS = 25;
const REPORT_INTERVAL_MS = 200;

export interface SearchReport {
  progress: SolverProgress;
  /** Null when the best solution has not changed since the previous report. */
  improvedSolution: Solution | null;
}

interface SearchReporter {
  /** Returns the search time until the next report. */
  getIntervalMs(): number;
  createReport(progress: SolverProgress): SearchReport;
}

/** Throttles reports, except that the first solution is reported at once. */
export function createSearchReporter(solver: Solver): SearchReporter {
  let reportedCount = 0;
  return {
    getIntervalMs: () =>
      reportedCount === 0
        ? FIRST_SOLUTION_REPORT_INTERVAL_MS
        : REPORT_INTERVAL_MS,
    createReport(progress) {
      const hasImproved = progress.improvementCount > reportedCount;
      reportedCount = progress.improvementCount;
      return {
        progress,
        improvedSolution: hasImproved ? solver.getBestSolution() : null,
      };
    },
  };
}
