import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import type { RunFigures } from "@sheetwright/core/runs/runFigures";

export interface Improvement {
  elapsedMs: number;
  description: string;
}

/** The best layout so far. */
export interface Preview {
  /** Counts the previews of one search from 1. */
  version: number;
  layouts: ResolvedLayout[];
  figures: RunFigures;
  /** Newest first. */
  improvements: Improvement[];
}

export interface CalculationProgress {
  elapsedMs: number;
  iterationCount: number;
  /** Null until the first layout exists. */
  preview: Preview | null;
}

export type CalculationStatus =
  | { phase: "searching" }
  /** Stopping or saving. */
  | { phase: "finishing" }
  | { phase: "saved"; runId: string }
  /** Another device has used the quota that this one had cached. */
  | { phase: "quotaExceeded" }
  | { phase: "searchFailed" }
  | { phase: "saveFailed"; error: unknown };

export const INITIAL_PROGRESS: CalculationProgress = {
  elapsedMs: 0,
  iterationCount: 0,
  preview: null,
};
