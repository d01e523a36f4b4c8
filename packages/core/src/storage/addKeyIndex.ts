import sortedIndex from "es-toolkit/compat/sortedIndex";
import type { KeyValueStore } from "./keyValueStore";

/** Storage without range queries, such as AsyncStorage. */
interface UnindexedStore extends Omit<KeyValueStore, "listKeys"> {
  listAllKeys(): Promise<readonly string[]>;
}

/**
 * Answers `listKeys` from a sorted index in memory, which is read once. Every write must go
 * through the returned store.
 */
export function addKeyIndex(storage: UnindexedStore): KeyValueStore {
  let keyIndex: Promise<string[]> | null = null;

  /** Waits for a listing in progress, which can predate the write. */
  async function updateIndex(keys: string[], exist: boolean): Promise<void> {
    const sortedKeys = await keyIndex?.catch(() => null);
    if (!sortedKeys) return;
    for (const key of keys) {
      const index = sortedIndex(sortedKeys, key);
      const isIndexed = sortedKeys[index] === key;
      if (exist && !isIndexed) sortedKeys.splice(index, 0, key);
      if (!exist && isIndexed) sortedKeys.splice(index, 1);
    }
  }

  /** A rejected write can still have taken effect. */
  function invalidateIndex(error: unknown): never {
    keyIndex = null;
    throw error;
  }

  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      await storage.setItem(key, value).catch(invalidateIndex);
      await updateIndex([key], true);
    },
    async removeItems(keys) {
      await storage.removeItems(keys).catch(invalidateIndex);
      await updateIndex(keys, false);
    },
    async listKeys({ start, end, limit = Number.POSITIVE_INFINITY }) {
      keyIndex ??= storage
        .listAllKeys()
        .then((keys) => [...keys].sort(), invalidateIndex);
      const sortedKeys = await keyIndex;
      const startIndex = sortedIndex(sortedKeys, start);
      const endIndex = sortedIndex(sortedKeys, end);
      return sortedKeys.slice(
        startIndex,
        Math.min(endIndex, startIndex + limit),
      );
    },
  };
}
