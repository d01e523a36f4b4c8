import { runInSlices } from "@sheetwright/core/documents/resumable";
import type { Plan } from "@sheetwright/core/plans/products";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import {
  applyPartCodes,
  saveUniquePartCodes,
} from "@sheetwright/core/projects/uniquePartCodes";
import {
  REMNANTS,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { RunContent } from "@sheetwright/core/records/runContent";
import type { Remainder } from "@sheetwright/core/recuts/planRemainder";
import { canUseRemnant } from "@sheetwright/core/remnants/remnantStatus";
import { buildJob } from "@sheetwright/core/runs/buildJob";
import {
  assembleRunContent,
  assertValidLayoutInSteps,
} from "@sheetwright/core/runs/buildRunContent";
import { buildSnapshot } from "@sheetwright/core/runs/buildSnapshot";
import { getInitialPatterns } from "@sheetwright/core/runs/getInitialPatterns";
import { hashInputs } from "@sheetwright/core/runs/hashInputs";
import { isBaselineRun } from "@sheetwright/core/runs/isBaselineRun";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { DEFAULT_TIME_LIMIT_MS } from "@sheetwright/solver/model/solution";
import { getDeviceCurrency } from "@/lib/deviceLocale";
import { logger } from "@/lib/logger";
import type { SolverHost } from "@/platform/solverHost/solverHost";
import type { CalculationProgress } from "../calculationState";
import { createProgressTracker } from "./createProgressTracker";

export interface SolveRequest {
  plan: Plan;
  store: RecordStore;
  solverHost: SolverHost;
  details: ProjectDetails;
  /** Null calculates the whole project. */
  remainder: Remainder | null;
  onProgress: (progress: CalculationProgress) => void;
}

/** Returns the latest run's content if it is a baseline. An unreadable run must not block a new one. */
async function readBaselineRun(
  store: RecordStore,
  details: ProjectDetails,
): Promise<RunContent | null> {
  const { latestRun } = details;
  if (!latestRun || !isBaselineRun(latestRun, details)) return null;
  try {
    return await store.storage.readRunContent(latestRun.id);
  } catch (error) {
    logger.warn(`Reading the content of run ${latestRun.id} failed`, error);
    return null;
  }
}

/** Searches for the project's best layout. Aborting `signal` returns the best one so far. */
export async function solveProject(
  { store, solverHost, details, remainder, onProgress, plan }: SolveRequest,
  signal: AbortSignal,
): Promise<UnsavedRun> {
  const settings = await store.loadRecords(WORKSPACE_SETTINGS);
  const remnants = await store.loadRecords(REMNANTS);
  const partCodes = await saveUniquePartCodes(store, details.project.id);
  const inputs = applyPartCodes(details, partCodes);
  const snapshot = buildSnapshot(
    remainder ? applyPartCodes(remainder.inputs, partCodes) : inputs,
    settings.at(0)?.currency ?? getDeviceCurrency(),
    remainder?.remnants ??
      remnants.filter((remnant) => canUseRemnant(remnant, details.project.id)),
  );
  const job = buildJob(snapshot);
  const previousContent = await readBaselineRun(store, details);
  const trackProgress = createProgressTracker(snapshot);

  const result = await solverHost.solveJob(
    job,
    {
      // Each run of a project searches differently, and reproducibly.
      seed: (details.latestRun?.number ?? 0) + 1,
      timeLimitMs: DEFAULT_TIME_LIMIT_MS,
      initialPatterns: previousContent
        ? await runInSlices(getInitialPatterns(job, previousContent))
        : undefined,
    },
    {
      signal,
      onProgress: (progress, improvedSolution) =>
        onProgress(trackProgress(progress, improvedSolution)),
    },
  );
  await runInSlices(assertValidLayoutInSteps(job, result));

  return {
    id: store.createId(),
    projectId: details.project.id,
    kind: remainder ? "continuation" : "computed",
    parentRunId: remainder?.parentRun.id ?? null,
    plan,
    inputsHash: hashInputs(inputs),
    stopReason: result.stopReason,
    isSheetCountMinimal: result.isSheetCountMinimal,
    content: {
      ...assembleRunContent(snapshot, result),
      continuation: remainder?.continuation,
      projectSnapshot: remainder
        ? buildSnapshot(inputs, snapshot.currency)
        : undefined,
    },
  };
}
