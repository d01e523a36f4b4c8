import type { QuotaCheck } from "@sheetwright/core/plans/quotaCheck";
import { saveRun, type UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { logger } from "@/lib/logger";
import type { CalculationStatus } from "../calculationState";
import { type SolveRequest, solveProject } from "./solveProject";

interface CalculationRequest extends SolveRequest {
  /** Null when the cached quota decides alone. */
  quotaCheck: QuotaCheck | null;
  onStatusChange: (status: CalculationStatus) => void;
}

export interface CalculationControls {
  /** Ends the search and saves the best layout so far. */
  stop: () => void;
  /** Ends the search and saves nothing. */
  cancel: () => void;
  /** Repeats the step that failed. After a failed save, the layout is not searched again. */
  retry: () => void;
}

/** Starts to solve a project and to save the result as its next run. */
export function calculateRun({
  quotaCheck,
  onStatusChange,
  ...request
}: CalculationRequest): CalculationControls {
  let abortController = new AbortController();
  let isCancelled = false;
  let run: UnsavedRun | null = null;

  async function solveAndSave(): Promise<void> {
    try {
      if (!run) {
        onStatusChange({ phase: "searching" });
        run = await solveProject(request, abortController.signal);
      }
      if (isCancelled) return;

      onStatusChange({ phase: "finishing" });
      const isQuotaExceeded = await quotaCheck?.refetchIsExceeded();
      if (isCancelled) return;
      if (isQuotaExceeded) return onStatusChange({ phase: "quotaExceeded" });

      await saveRun(request.store, run, request.remainder?.changes);
      void quotaCheck?.chargeRun(run.id);
      onStatusChange({ phase: "saved", runId: run.id });
    } catch (error) {
      logger.warn(
        `Calculating project ${request.details.project.id} failed`,
        error,
      );
      if (isCancelled) return;
      onStatusChange(
        run ? { phase: "saveFailed", error } : { phase: "searchFailed" },
      );
    }
  }

  function cancel(): void {
    isCancelled = true;
    abortController.abort();
  }

  void quotaCheck?.isExceeded.then((isExceeded) => {
    if (!isExceeded || run) return;
    cancel();
    onStatusChange({ phase: "quotaExceeded" });
  });
  void solveAndSave();
  return {
    stop() {
      onStatusChange({ phase: "finishing" });
      abortController.abort();
    },
    cancel,
    retry() {
      abortController = new AbortController();
      void solveAndSave();
    },
  };
}
