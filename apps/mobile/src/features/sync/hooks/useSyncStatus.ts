import { hasErrorCode } from "@sheetwright/core/client/apiError";
import { useStore } from "zustand";
import { useIsOnline } from "@/lib/useIsOnline";
import { useRecordStore } from "@/records/recordStoreContext";
import { useSyncState } from "./useSyncState";

export type SyncStatus = "synced" | "syncing" | "offline" | "failed";

/** Returns the status of the current workspace; null for a guest. An idle poll does not change it. */
export function useSyncStatus(): SyncStatus | null {
  const isOnline = useIsOnline();
  const isCaughtUp = useStore(
    useRecordStore().state,
    ({ outbox, feed }) => outbox.length === 0 && feed?.isComplete,
  );

  return useSyncState(({ error, lastSyncedAt }): SyncStatus => {
    if (!isOnline || hasErrorCode(error, "unreachable")) return "offline";
    if (error) return "failed";
    return isCaughtUp && lastSyncedAt ? "synced" : "syncing";
  });
}
