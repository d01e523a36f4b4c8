import {
  type Collection,
  type EntityRecord,
  type EntityType,
  getCollectionKey,
} from "@sheetwright/core/records/entities";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import { selectRecords } from "@sheetwright/core/records/recordStore";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import { type StorageQuery, useStorageQuery } from "@/records/useStorageQuery";

/** Subscribes to `collection`, deleted records included. */
export function useAllRecords<T extends EntityType>(
  collection: Collection<T>,
): StorageQuery<readonly EntityRecord<T>[]> {
  const store = useRecordStore();
  const data = useStore(store.state, (state) =>
    selectRecords(state, collection),
  );
  const { error, retry } = useStorageQuery(
    [store.instanceId, getCollectionKey(collection)],
    () => store.loadRecords(collection),
  );
  // Sync loads a corrupt collection once it has pulled it again.
  return { data, error: data ? null : error, retry };
}

/** Subscribes to the live records of `collection`. */
export function useRecords<T extends EntityType>(
  collection: Collection<T>,
): StorageQuery<EntityRecord<T>[]> {
  const query = useAllRecords(collection);
  const data = useMemo(() => query.data?.filter(isLiveRecord), [query.data]);
  return { ...query, data };
}
