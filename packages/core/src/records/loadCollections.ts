import { applyOutbox } from "./applyOutbox";
import { type Collection, getCollectionKey } from "./entities";
import type { OutboxEntry } from "./operation";
import type { LoadedCollection } from "./recordState";
import type { RecordStorage } from "./recordStorage";

interface LoadResult {
  loadedCollections: LoadedCollection[];
  /** By collection key. */
  errors: Record<string, Error>;
}

/** Reads `collections` concurrently and applies `outbox` to each. One that fails does not stop the others. */
export async function loadCollections(
  { storage, userId }: { storage: RecordStorage; userId: string | null },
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
