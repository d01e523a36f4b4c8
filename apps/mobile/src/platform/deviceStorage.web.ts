import type { KeyValueStore } from "@sheetwright/core/storage/keyValueStore";
import { createStore, delMany, get, promisifyRequest } from "idb-keyval";

// IndexedDB, because AsyncStorage's web version is localStorage, which holds only 5 MiB.
const store = createStore("sheetwright", "documents");

export const deviceStorage: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) =>
    store("readwrite", (objectStore) => {
      objectStore.put(value, key);
      // An automatic commit waits for the page's thread, which may be rendering or unloading.
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    }),
  removeItems: (keys) => delMany(keys, store),
  listKeys: ({ start, end, limit }) =>
    store("readonly", async (objectStore) => {
      const range = IDBKeyRange.bound(start, end, false, true);
      const keys = await promisifyRequest(objectStore.getAllKeys(range, limit));
      return keys.map(String);
    }),
};
