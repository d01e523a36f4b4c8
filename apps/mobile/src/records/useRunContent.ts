import { hasErrorCode } from "@sheetwright/core/client/apiError";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { RunContent } from "@sheetwright/core/records/runContent";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import {
  skipToken,
  type UseQueryOptions,
  useQuery,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  getStorageQueryOptions,
  type StorageQuery,
} from "@/records/useStorageQuery";
import { useSyncEngine } from "@/records/useSyncEngine";

function loadRunContent(
  store: RecordStore,
  engine: SyncEngine | null,
  runId: string,
): Promise<RunContent | null> {
  if (!engine) return store.storage.readRunContent(runId);
  return engine.loadRunContent(store, runId).catch((error) => {
    if (hasErrorCode(error, "unreachable")) return null;
    throw error;
  });
}

export function getRunContentOptions(
  store: RecordStore,
  engine: SyncEngine | null,
  runId: string | undefined,
): UseQueryOptions<RunContent | null> {
  return {
    ...getStorageQueryOptions(
      [store.instanceId, "runContent", runId],
      runId ? () => loadRunContent(store, engine, runId) : skipToken,
    ),
    initialData: () =>
      runId ? store.storage.getWrittenRunContent(runId) : undefined,
    // A guest's sign-in replaces the store below an open run.
    placeholderData: (previousContent, previousQuery) =>
      previousQuery?.queryKey.at(-1) === runId ? previousContent : undefined,
  };
}

/** Loads a run's snapshot and layouts. `data` is null while they are neither on this device nor downloadable. */
export function useRunContent(
  runId: string | undefined,
): StorageQuery<RunContent | null> {
  const store = useRecordStore();
  const engine = useSyncEngine();
  const { data, error, refetch } = useQuery(
    getRunContentOptions(store, engine, runId),
  );

  // The background download removes the run from `missingRunIds` when its content has arrived.
  const hasArrived = useStore(
    store.state,
    ({ feed }) =>
      data === null &&
      feed?.isComplete &&
      !feed.missingRunIds.some((id) => id === runId),
  );
  useEffect(() => {
    if (runId && hasArrived) void refetch();
  }, [runId, hasArrived, refetch]);

  return { data, error, retry: () => void refetch() };
}
