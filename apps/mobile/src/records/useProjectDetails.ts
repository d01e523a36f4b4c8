import {
  listDetailCollections,
  type ProjectDetails,
  selectProjectDetails,
} from "@sheetwright/core/projects/projectDetails";
import { getRunProgressCollection } from "@sheetwright/core/records/collections";
import { selectReadError } from "@sheetwright/core/records/recordState";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import { type StorageQuery, toStorageQuery } from "@/records/useStorageQuery";

/** Subscribes to a project and its records. `data` is null when it is deleted or does not exist. */
export function useProjectDetails(
  projectId: string,
): StorageQuery<ProjectDetails | null> {
  const store = useRecordStore();
  const collections = listDetailCollections(projectId);
  const selection = useStore(store.state, (state) => {
    const details = selectProjectDetails(state, projectId);
    return details === undefined
      ? selectReadError(state, collections)
      : details;
  });
  useEffect(() => {
    // A run's status is shown with the details, so it is read in the same batch.
    void store.preloadCollections([
      ...listDetailCollections(projectId),
      getRunProgressCollection(projectId),
    ]);
  }, [store, projectId]);

  return toStorageQuery(selection, () => store.preloadCollections(collections));
}
