import type { RunContent } from "@sheetwright/core/records/runContent";
import { skipToken } from "@tanstack/react-query";
import { useRecordStore } from "@/records/recordStoreContext";
import { type StorageQuery, useStorageQuery } from "@/records/useStorageQuery";

/** Loads a run's snapshot and layouts. `data` is null when they are not on this device. */
export function useRunContent(
  runId: string | undefined,
): StorageQuery<RunContent | null> {
  const store = useRecordStore();
  return useStorageQuery(
    [store.instanceId, "runContent", runId],
    runId === undefined ? skipToken : () => store.storage.readRunContent(runId),
  );
}
