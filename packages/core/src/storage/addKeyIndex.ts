import sortedIndex from "es-toolkit/compat/sortedIndex";
import type { KeyValueStore } from "./keyValueStore";

/** Storage without range queries, such as AsyncStorage. */
interface UnindexedStore extends Omit<KeyValueStore, "listKeys"> {
  listAllKeys(): Promise<readonly string[]>;
}

/**
 * Answers `listKeys` from a sorted index in memory, which is read once. Every write must go
 * through the returned store, and none may overlap a listing; `DocumentStore` ensures the latter.
 */
export function addKeyIndex(storage: UnindexedStore): KeyValueStore {
  let sortedKeys: string[] | null = null;

  function indexKey(key: string, exists: boolean): void {
    if (!sortedKeys) return;
    const index = sortedIndex(sortedKeys, key);
    const isIndexed = sortedKeys[index] === key;
    if (exists && !isIndexed) sortedKeys.splice(index, 0, key);
    if (!exists && isIndexed) sortedKeys.splice(index, 1);
  }

  /** A rejected write can still have taken effect. */
  function invalidateIndex(error: unknown): never {
    sortedKeys = null;
    throw error;
  }

  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      await storage.setItem(key, value).catch(invalidateIndex);
      indexKey(key, true);
    },
    async removeItems(keys) {
      await storage.removeItems(keys).catch(invalidateIndex);
      for (const key of keys) indexKey(key, false);
    },
    async listKeys({ start, end, limit = Number.POSITIVE_INFINITY }) {
      sortedKeys ??= [...(await storage.listAllKeys())].sort();
      const startIndex = sortedIndex(sortedKeys, start);
      const endIndex = sortedIndex(sortedKeys, end);
      return sortedKeys.slice(
        startIndex,
        Math.min(endIndex, startIndex + limit),
      );
    },
  };
}
