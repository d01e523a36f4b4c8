import { buildJobSnapshot } from "@sheetwright/core/jobs/buildJobSnapshot";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { buildJob } from "@sheetwright/core/runs/buildJob";
import { buildRunContent } from "@sheetwright/core/runs/buildRunContent";
import { computeRunFigures } from "@sheetwright/core/runs/runFigures";
import { solveJob } from "@sheetwright/solver/solveJob";
import { type JobRequest, type JobSummary, jobSummarySchema } from "./schemas";

export interface SolvedJob {
  content: RunContent;
  summary: JobSummary;
}

/** Calculates a job by the same steps as the app calculates a project. Blocks the calling thread. */
export function solveApiJob({
  name,
  timeLimitMs,
  seed,
  ...job
}: JobRequest): SolvedJob {
  const startTimeMs = Date.now();
  const snapshot = buildJobSnapshot(job);
  const solution = solveJob(buildJob(snapshot), { timeLimitMs, seed });
  const content = buildRunContent(snapshot, solution);
  // Parsing drops the figures that the API does not publish.
  const summary = jobSummarySchema.parse({
    ...computeRunFigures(content),
    elapsedMs: Date.now() - startTimeMs,
    stopReason: solution.stopReason,
  } satisfies JobSummary);
  return { content, summary };
}
