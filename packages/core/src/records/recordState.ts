import { weakMapMemoize } from "reselect";
import { applyOutbox } from "./applyOutbox";
import {
  type Collection,
  type EntityRecord,
  type EntityType,
  getCollectionKey,
} from "./entities";
import type { OutboxEntry } from "./operation";
import type { OutboxContents } from "./outboxStorage";
import { isLiveRecord, type RecordMetadata } from "./recordMetadata";
import type { FeedState } from "./recordStorage";

export interface LoadedCollection {
  collection: Collection;
  serverRecords: readonly EntityRecord[];
  /** `serverRecords` with the outbox applied, deleted ones included. */
  records: readonly EntityRecord[];
}

export interface RecordState extends OutboxContents {
  /** By collection key. */
  loadedCollections: Readonly<Record<string, LoadedCollection>>;
  /** The last failed read of each collection, by collection key. */
  readErrors: Readonly<Record<string, Error>>;
  /** The next sync replaces these by pulling the feed from its start. */
  corruptCollections: readonly Collection[];
  /** Null until the first pull, and for a guest. */
  feed: FeedState | null;
  /** See `RecordStorage.readTrialRunId`. */
  trialRunId: string | null;
}

export const INITIAL_RECORD_STATE: RecordState = {
  outbox: [],
  failures: [],
  unreadableKeys: [],
  loadedCollections: {},
  readErrors: {},
  corruptCollections: [],
  feed: null,
  trialRunId: null,
};

/** Returns the records of `collection`, deleted ones included; undefined until it is loaded. */
export function selectRecords<T extends EntityType>(
  state: RecordState,
  collection: Collection<T>,
): readonly EntityRecord<T>[] | undefined {
  const records: readonly RecordMetadata[] | undefined =
    state.loadedCollections[getCollectionKey(collection)]?.records;
  return records as readonly EntityRecord<T>[] | undefined;
}

const filterLiveRecords = weakMapMemoize(
  <T extends EntityType>(
    records: readonly EntityRecord<T>[],
  ): EntityRecord<T>[] => records.filter(isLiveRecord),
);

/** Like `selectRecords`, without the deleted ones. Returns the same array until `collection` changes. */
export function selectLiveRecords<T extends EntityType>(
  state: RecordState,
  collection: Collection<T>,
): EntityRecord<T>[] | undefined {
  const records = selectRecords(state, collection);
  return records && filterLiveRecords(records);
}

/** Returns why one of `collections` is not loaded; undefined when no such read has failed. */
export function selectReadError(
  state: RecordState,
  collections: readonly Collection[],
): Error | undefined {
  return collections
    .filter((collection) => !selectRecords(state, collection))
    .map((collection) => state.readErrors[getCollectionKey(collection)])
    .find((error) => error !== undefined);
}

export function mergeCollections(
  state: RecordState,
  updatedCollections: LoadedCollection[],
): RecordState {
  if (updatedCollections.length === 0) return state;
  const entries = updatedCollections.map((loaded) => [
    getCollectionKey(loaded.collection),
    loaded,
  ]);
  return {
    ...state,
    loadedCollections: {
      ...state.loadedCollections,
      ...Object.fromEntries(entries),
    },
  };
}

/** Adds `entries` to the outbox and applies them to the loaded collections. */
export function appendEntries(
  state: RecordState,
  entries: OutboxEntry[],
  userId: string | null,
): RecordState {
  return mergeCollections(
    { ...state, outbox: [...state.outbox, ...entries] },
    Object.values(state.loadedCollections).map((loaded) => ({
      ...loaded,
      records: applyOutbox(loaded.collection, loaded.records, entries, userId),
    })),
  );
}
