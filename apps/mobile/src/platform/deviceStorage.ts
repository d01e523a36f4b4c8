import AsyncStorage from "@react-native-async-storage/async-storage";
import { addKeyIndex } from "@sheetwright/core/storage/addKeyIndex";
import type { KeyValueStore } from "@sheetwright/core/storage/keyValueStore";

export const deviceStorage: KeyValueStore = addKeyIndex({
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listAllKeys: () => AsyncStorage.getAllKeys(),
});
