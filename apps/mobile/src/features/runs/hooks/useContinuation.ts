import type { Continuation } from "@sheetwright/core/records/runContent";
import { useRunContent } from "@/records/useRunContent";
import { useChildRuns } from "./useChildRuns";

/** Loads what the run that continues `runId` leaves of it. `continuation` is undefined without such a run. */
export function useContinuation(
  projectId: string,
  runId: string,
): { continuation: Continuation | undefined; isLoading: boolean } {
  const nextRun = useChildRuns(projectId, runId).continuation;
  const { data, error } = useRunContent(nextRun?.id);
  return {
    continuation: data?.continuation,
    isLoading: nextRun !== undefined && data === undefined && !error,
  };
}
