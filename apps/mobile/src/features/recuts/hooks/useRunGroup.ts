import {
  loadRunGroup,
  type RunGroup,
} from "@sheetwright/core/recuts/loadRunGroup";
import { skipToken } from "@tanstack/react-query";
import { useId } from "react";
import { useRecordStore } from "@/records/recordStoreContext";
import { type StorageQuery, useStorageQuery } from "@/records/useStorageQuery";

/** Reads a run and its linked runs once per mount, so that a proposal does not change while it is on screen. */
export function useRunGroup(
  projectId: string,
  runId: string | undefined,
): StorageQuery<RunGroup | null> {
  const store = useRecordStore();
  const mountId = useId();
  return useStorageQuery(
    [store.instanceId, "runGroup", runId, mountId],
    runId === undefined
      ? skipToken
      : () => loadRunGroup(store, projectId, runId),
  );
}
