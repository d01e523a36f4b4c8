import { getPrefixRange, type KeyValueStore } from "../storage/keyValueStore";

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** Writes reject once this reaches 0, which simulates a kill or full storage. */
  remainingWriteCount: number;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  function consumeWrite(): void {
    if (store.remainingWriteCount <= 0)
      throw new Error("remainingWriteCount is 0");
    store.remainingWriteCount -= 1;
  }

  const store: MemoryKeyValueStore = {
    values: new Map(),
    remainingWriteCount: Number.POSITIVE_INFINITY,
    getItem: async (key) => store.values.get(key) ?? null,
    listKeys: async ({ start, end, limit } = getPrefixRange("")) =>
      [...store.values.keys()]
        .filter((key) => key >= start && key < end)
        .sort()
        .slice(0, limit),
    async setItem(key, value) {
      consumeWrite();
      store.values.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) {
        consumeWrite();
        store.values.delete(key);
      }
    },
  };
  return store;
}
