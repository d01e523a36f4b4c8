import { findProjectId } from "@sheetwright/core/sync/projectOwnership";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import { useDelayedSyncStatus } from "./useDelayedSyncStatus";

/** Returns whether the project has changes that cannot be synced at once. False for a guest. */
export function useIsWaitingToSync(projectId: string): boolean {
  const status = useDelayedSyncStatus() ?? "synced";
  return useStore(
    useRecordStore().state,
    (state) =>
      status !== "synced" &&
      state.outbox.some(({ operations }) =>
        operations.some(
          (operation) => findProjectId(state, operation) === projectId,
        ),
      ),
  );
}
