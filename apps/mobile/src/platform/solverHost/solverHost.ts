import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  PlannedSolution,
  SolverOptions,
  SolverProgress,
  SolverResult,
} from "@sheetwright/solver/model/solution";
import type { ComponentType } from "react";

export type PlannedResult = PlannedSolution & Omit<SolverResult, "patterns">;

export interface SolveControl {
  /**
   * Aborting resolves `solveJob` with the best solution so far and stopReason
   * "cancelled". The first solution always completes.
   */
  signal: AbortSignal;
  /** `improvedSolution` is null when the best solution has not changed. */
  onProgress(
    progress: SolverProgress,
    improvedSolution: PlannedSolution | null,
  ): void;
}

/** Runs the solver and plans the cuts without blocking the UI. */
export interface SolverHost {
  solveJob(
    job: CuttingJob,
    options: SolverOptions,
    control: SolveControl,
  ): Promise<PlannedResult>;
  /** Mount once at the app root. It renders nothing visible. */
  Runtime: ComponentType;
}
