import { ignoreCorruption } from "../storage/storageError";
import { applyOutbox } from "./applyOutbox";
import { type Collection, getCollectionKey } from "./entities";
import type { OutboxEntry } from "./operation";
import type { LoadedCollection, RecordState } from "./recordState";
import type { RecordStorage } from "./recordStorage";
import { reuseRecords } from "./structuralSharing";

interface RecordSource {
  storage: RecordStorage;
  userId: string | null;
}

interface LoadResult {
  loadedCollections: LoadedCollection[];
  /** By collection key. */
  errors: Record<string, Error>;
}

/** Reads `collections` concurrently and applies `outbox` to each. One that fails does not stop the others. */
export async function loadCollections(
  { storage, userId }: RecordSource,
  collections: Collection[],
  outbox: readonly OutboxEntry[],
): Promise<LoadResult> {
  const outcomes = await Promise.allSettled(
    collections.map(async (collection) => {
      const serverRecords = await storage.cacheServerRecords(collection);
      const records = applyOutbox(collection, serverRecords, outbox, userId);
      return { collection, serverRecords, records };
    }),
  );

  const result: LoadResult = { loadedCollections: [], errors: {} };
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome.status === "fulfilled")
      result.loadedCollections.push(outcome.value);
    else result.errors[getCollectionKey(collections[index])] = outcome.reason;
  }
  return result;
}

/** Resolves to the collections of `oldState` that stored records or `outbox` can have changed. A corrupt one keeps its server records. */
export async function reloadCollections(
  { storage, userId }: RecordSource,
  oldState: RecordState,
  outbox: readonly OutboxEntry[],
): Promise<LoadedCollection[]> {
  const updatedCollections: LoadedCollection[] = [];
  for (const loaded of Object.values(oldState.loadedCollections)) {
    const { collection } = loaded;
    const serverRecords =
      (await storage.cacheServerRecords(collection).catch(ignoreCorruption)) ??
      loaded.serverRecords;
    if (serverRecords === loaded.serverRecords && outbox === oldState.outbox)
      continue;
    const records = reuseRecords(
      loaded.records,
      applyOutbox(collection, serverRecords, outbox, userId),
    );
    updatedCollections.push({ collection, serverRecords, records });
  }
  return updatedCollections;
}
