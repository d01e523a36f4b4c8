import type { Pattern, SheetLayout } from "./layout";

export const STOP_REASONS = [
  "optimal",
  "converged",
  "timeout",
  "cancelled",
] as const;
export type StopReason = (typeof STOP_REASONS)[number];

export const DEFAULT_TIME_LIMIT_MS = 20_000;

export interface UnplacedPart {
  partId: string;
  qty: number;
}

export interface Solution {
  /** Remnant patterns come first, across all materials. */
  patterns: Pattern[];
  unplacedParts: UnplacedPart[];
  /** True when every material's sheet count equals a proven lower bound. */
  isSheetCountMinimal: boolean;
}

/** A solution whose patterns have their cuts and offcuts. */
export interface PlannedSolution extends Solution {
  patterns: SheetLayout[];
}

export interface SolverOptions {
  seed: number;
  /** Covers all materials. Only time spent inside the solver counts. */
  timeLimitMs: number;
  /** Replaces the clock as the search budget, which makes the result reproducible. */
  iterationLimit?: number;
  /** An earlier solution of the same job. The result is never worse than it. */
  initialPatterns?: Pattern[];
}

export interface SolverProgress {
  elapsedMs: number;
  iterationCount: number;
  /** Increases whenever the best solution changes; 0 until the first one exists. */
  improvementCount: number;
  /** Null while the search can continue. */
  stopReason: StopReason | null;
}

/** A resumable search. */
export interface Solver {
  /** Searches for about `sliceMs`, or until the search ends. */
  runSlice(sliceMs: number): SolverProgress;
  getBestSolution(): Solution | null;
}

export interface SolverResult extends Solution {
  elapsedMs: number;
  stopReason: StopReason;
}
