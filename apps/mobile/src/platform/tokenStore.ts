import type { TokenStore } from "@sheetwright/core/session/tokenStore";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export const tokenStore: TokenStore = {
  readToken: (key) => getItemAsync(key),
  writeToken: (key, token) => setItemAsync(key, token),
  removeToken: (key) => deleteItemAsync(key),
};
