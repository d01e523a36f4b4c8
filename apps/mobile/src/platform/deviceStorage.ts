import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "@sheetwright/core/storage/keyValueStore";

export const deviceStorage: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: () => AsyncStorage.getAllKeys(),
};
