import { buildCutPlan } from "@sheetwright/solver/cutPlan/buildCutPlan";
import type { CuttingJob } from "@sheetwright/solver/model/job";
import type {
  SolverOptions,
  StopReason,
  UnplacedPart,
} from "@sheetwright/solver/model/solution";
import { solveJob } from "@sheetwright/solver/solveJob";
import { type ExpandedLayout, expandLayouts } from "./expandLayouts";

/** The JSON format of a solved job. */
export interface JobResult {
  layouts: ExpandedLayout[];
  unplacedParts: UnplacedPart[];
  /** Wall time of the search and the cut planning. */
  elapsedMs: number;
  stopReason: StopReason;
}

/** Solves `job` and plans its cuts. Blocks the calling thread. */
export function runJob(job: CuttingJob, options: SolverOptions): JobResult {
  const startTimeMs = Date.now();
  const { patterns, unplacedParts, stopReason } = solveJob(job, options);
  const layouts = expandLayouts({
    snapshot: job,
    layouts: buildCutPlan(job, patterns),
  });
  return {
    layouts,
    unplacedParts,
    elapsedMs: Date.now() - startTimeMs,
    stopReason,
  };
}
