import type { KeyValueStore } from "@sheetwright/core/storage/keyValueStore";
import { createStore, delMany, get, keys, set } from "idb-keyval";

// IndexedDB, because AsyncStorage's web version is localStorage, which holds only 5 MiB.
const store = createStore("sheetwright", "documents");

export const deviceStorage: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItems: (removedKeys) => delMany(removedKeys, store),
  listKeys: () => keys<string>(store),
};
