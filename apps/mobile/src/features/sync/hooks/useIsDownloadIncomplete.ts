import { PROJECTS } from "@sheetwright/core/records/collections";
import { getCollectionKey } from "@sheetwright/core/records/entities";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";

/**
 * Returns whether the device's first pull of the workspace has yet to finish. With `projectId`,
 * it is false for a project that was made on this device, because that one lacks nothing.
 */
export function useIsDownloadIncomplete(projectId?: string): boolean {
  const store = useRecordStore();
  return useStore(store.state, ({ feed, loadedCollections }) => {
    if (store.userId === null || feed?.isComplete) return false;
    const serverProjects =
      loadedCollections[getCollectionKey(PROJECTS)]?.serverRecords ?? [];
    return (
      projectId === undefined ||
      serverProjects.some(({ id }) => id === projectId)
    );
  });
}
