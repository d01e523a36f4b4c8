import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  Solution,
  SolverOptions,
  SolverProgress,
  SolverResult,
} from "@sheetwright/solver/model/solution";
import type { ComponentType } from "react";

export interface SolveControl {
  /**
   * Aborting resolves `solveJob` with the best solution so far and stopReason
   * "cancelled". The first solution always completes.
   */
  signal: AbortSignal;
  /** `improvedSolution` is null when the best solution has not changed. */
  onProgress(progress: SolverProgress, improvedSolution: Solution | null): void;
}

/** Runs the solver without blocking the UI. */
export interface SolverHost {
  solveJob(
    job: CuttingJob,
    options: SolverOptions,
    control: SolveControl,
  ): Promise<SolverResult>;
  /** Mount once at the app root. It renders nothing visible. */
  Runtime: ComponentType;
}
