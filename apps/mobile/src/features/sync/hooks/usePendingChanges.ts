import {
  listPendingChanges,
  type PendingChange,
} from "@sheetwright/core/sync/pendingChanges";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";

/** Returns the current workspace's queue, the latest change first. A guest has none. */
export function usePendingChanges(): PendingChange[] {
  const store = useRecordStore();
  const outbox = useStore(store.state, (state) =>
    store.userId ? state.outbox : null,
  );
  return useMemo(() => listPendingChanges(outbox ?? []), [outbox]);
}
