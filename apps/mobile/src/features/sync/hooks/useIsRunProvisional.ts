import { isRunUpload } from "@sheetwright/core/api/sync";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";

/** Returns whether the server has yet to assign the run's number. False for a guest, whose numbers cannot collide. */
export function useIsRunProvisional(runId: string): boolean {
  const store = useRecordStore();
  return useStore(
    store.state,
    ({ outbox }) =>
      store.userId !== null &&
      outbox.some(({ operations }) =>
        operations.some(
          (operation) => operation.entityId === runId && isRunUpload(operation),
        ),
      ),
  );
}
