import type {
  Collection,
  EntityRecord,
  EntityType,
} from "@sheetwright/core/records/entities";
import {
  type RecordState,
  selectLiveRecords,
  selectReadError,
  selectRecords,
} from "@sheetwright/core/records/recordState";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import { type StorageQuery, toStorageQuery } from "@/records/useStorageQuery";

function useCollection<T extends EntityType, Data>(
  { entityType, parentId }: Collection<T>,
  selectData: (
    state: RecordState,
    collection: Collection<T>,
  ) => Data | undefined,
): StorageQuery<Data> {
  const store = useRecordStore();
  const collection = { entityType, parentId };
  const selection = useStore(
    store.state,
    (state) =>
      selectData(state, collection) ?? selectReadError(state, [collection]),
  );
  useEffect(() => {
    void store.preloadCollections([{ entityType, parentId }]);
  }, [store, entityType, parentId]);

  return toStorageQuery(selection, () =>
    store.preloadCollections([collection]),
  );
}

/** Subscribes to `collection`, deleted records included. */
export function useAllRecords<T extends EntityType>(
  collection: Collection<T>,
): StorageQuery<readonly EntityRecord<T>[]> {
  return useCollection(collection, selectRecords);
}

/** Subscribes to the live records of `collection`. */
export function useRecords<T extends EntityType>(
  collection: Collection<T>,
): StorageQuery<EntityRecord<T>[]> {
  return useCollection(collection, selectLiveRecords);
}
