import type { KeyValueStore } from "@sheetwright/core/storage/keyValueStore";
import { createStore, delMany, get, promisifyRequest, set } from "idb-keyval";

// IndexedDB, because AsyncStorage's web version is localStorage, which holds only 5 MiB.
const store = createStore("sheetwright", "documents");

export const deviceStorage: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItems: (keys) => delMany(keys, store),
  listKeys: ({ start, end, limit }) =>
    store("readonly", async (objectStore) => {
      const range = IDBKeyRange.bound(start, end, false, true);
      const keys = await promisifyRequest(objectStore.getAllKeys(range, limit));
      return keys.map(String);
    }),
};
