import { getRunCollection } from "@sheetwright/core/records/collections";
import type { Continuation } from "@sheetwright/core/records/runContent";
import { listLaterRuns } from "@sheetwright/core/recuts/linkedRuns";
import { mergeContinuations } from "@sheetwright/core/recuts/mergeContinuations";
import { useQueries } from "@tanstack/react-query";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";
import { getRunContentOptions, useRunContent } from "@/records/useRunContent";
import { useSyncEngine } from "@/records/useSyncEngine";

/** Loads what the runs that continue `runId` leave of it. `continuation` is undefined without such a run. */
export function useContinuation(
  projectId: string,
  runId: string,
): { continuation: Continuation | undefined; isLoading: boolean } {
  const store = useRecordStore();
  const engine = useSyncEngine();
  const { data: runs = [] } = useRecords(getRunCollection(projectId));
  const laterRuns = listLaterRuns(runs, runId);
  const { data, error } = useRunContent(laterRuns.at(0)?.id);
  const isLoadingNextRun = laterRuns.length > 0 && data === undefined && !error;
  return useQueries({
    queries: laterRuns
      .slice(1)
      .map(({ id }) => getRunContentOptions(store, engine, id)),
    combine: (results) => ({
      continuation: mergeContinuations(
        runId,
        data?.continuation,
        results.map((result) => result.data?.continuation),
      ),
      isLoading: isLoadingNextRun || results.some(({ isPending }) => isPending),
    }),
  });
}
