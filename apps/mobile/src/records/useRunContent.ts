import { hasErrorCode } from "@sheetwright/core/client/apiError";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { skipToken } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import { type StorageQuery, useStorageQuery } from "@/records/useStorageQuery";
import { useSyncEngine } from "@/records/useSyncEngine";

/** Loads a run's snapshot and layouts. `data` is null while they are neither on this device nor downloadable. */
export function useRunContent(
  runId: string | undefined,
): StorageQuery<RunContent | null> {
  const store = useRecordStore();
  const engine = useSyncEngine();

  function loadContent(id: string): Promise<RunContent | null> {
    if (!engine) return store.storage.readRunContent(id);
    return engine.loadRunContent(store, id).catch((error) => {
      if (hasErrorCode(error, "unreachable")) return null;
      throw error;
    });
  }

  const query = useStorageQuery(
    [store.instanceId, "runContent", runId],
    runId === undefined ? skipToken : () => loadContent(runId),
  );

  // The background download removes the run from `missingRunIds` when its content has arrived.
  const hasArrived = useStore(
    store.state,
    ({ feed }) =>
      query.data === null &&
      feed?.isComplete &&
      !feed.missingRunIds.some((id) => id === runId),
  );
  const reloadContent = useEffectEvent(query.retry);
  useEffect(() => {
    if (runId && hasArrived) reloadContent();
  }, [runId, hasArrived]);

  return query;
}
