import type { RunSnapshot } from "@sheetwright/core/records/runContent";
import { assembleRunContent } from "@sheetwright/core/runs/buildRunContent";
import { describeImprovement } from "@sheetwright/core/runs/describeImprovement";
import { resolveLayouts } from "@sheetwright/core/runs/resolveLayouts";
import { computeRunFigures } from "@sheetwright/core/runs/runFigures";
import type {
  PlannedSolution,
  SolverProgress,
} from "@sheetwright/solver/model/solution";
import type { CalculationProgress, Preview } from "../calculationState";

const MIN_PREVIEW_INTERVAL_MS = 500;
/** A large job's preview blocks the app's thread, which then idles this many times as long. */
const IDLE_TIME_RATIO = 4;

interface TimedSolution {
  solution: PlannedSolution;
  elapsedMs: number;
}

function buildPreview(
  snapshot: RunSnapshot,
  { solution, elapsedMs }: TimedSolution,
  previous: Preview | null,
): Preview {
  const content = assembleRunContent(snapshot, solution);
  const figures = computeRunFigures(content);
  const description = describeImprovement(previous?.figures, figures);
  const improvements = previous?.improvements ?? [];
  return {
    version: (previous?.version ?? 0) + 1,
    layouts: resolveLayouts(content),
    figures,
    improvements: description
      ? [{ elapsedMs, description }, ...improvements]
      : improvements,
  };
}

/** Converts the solver's reports to progress whose preview changes at most twice a second. */
export function createProgressTracker(
  snapshot: RunSnapshot,
): (
  progress: SolverProgress,
  improvedSolution: PlannedSolution | null,
) => CalculationProgress {
  let preview: Preview | null = null;
  let pendingSolution: TimedSolution | null = null;
  let nextPreviewTimeMs = 0;

  return ({ elapsedMs, iterationCount }, improvedSolution) => {
    if (improvedSolution) {
      pendingSolution = { solution: improvedSolution, elapsedMs };
    }
    const startTimeMs = Date.now();
    if (pendingSolution && startTimeMs >= nextPreviewTimeMs) {
      preview = buildPreview(snapshot, pendingSolution, preview);
      pendingSolution = null;
      const idleTimeMs = IDLE_TIME_RATIO * (Date.now() - startTimeMs);
      nextPreviewTimeMs =
        Date.now() + Math.max(MIN_PREVIEW_INTERVAL_MS, idleTimeMs);
    }
    return { elapsedMs, iterationCount, preview };
  };
}
