import { TEST_SOLVER_OPTIONS } from "@sheetwright/core/test/runFactories";
import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import type {
  SolverOptions,
  SolverResult,
  StopReason,
} from "@sheetwright/solver/model/solution";
import { solveJob } from "@sheetwright/solver/solveJob";
import { act } from "@testing-library/react-native";
import type {
  PlannedResult,
  SolverHost,
} from "@/platform/solverHost/solverHost";

interface ManualSearch {
  options: SolverOptions;
  result: SolverResult;
  reportSolution(): Promise<void>;
  finish(
    stopReason: StopReason,
    overrides?: Partial<PlannedResult>,
  ): Promise<void>;
}

/** Solves with the real solver, but reports and finishes only when the test says so, or on abort. */
export function createManualSolverHost() {
  const searches: ManualSearch[] = [];
  const solverHost: SolverHost = {
    Runtime: () => null,
    solveJob: (job, options, { signal, onProgress }) =>
      new Promise((resolve) => {
        const result = solveJob(job, TEST_SOLVER_OPTIONS);
        const plannedResult = {
          ...result,
          patterns: buildCutPlan(job, result.patterns),
        };
        const progress = {
          elapsedMs: 7000,
          iterationCount: 18_420,
          improvementCount: 1,
          stopReason: null,
        };
        signal.addEventListener("abort", () =>
          resolve({ ...plannedResult, stopReason: "cancelled" }),
        );
        searches.push({
          options,
          result,
          reportSolution: () =>
            act(async () => onProgress(progress, plannedResult)),
          finish: (stopReason, overrides) =>
            act(async () =>
              resolve({ ...plannedResult, stopReason, ...overrides }),
            ),
        });
      }),
  };
  return { solverHost, searches };
}
