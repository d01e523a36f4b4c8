import type { TokenStore } from "@sheetwright/core/session/tokenStore";
import { createStore, del, get, set } from "idb-keyval";

const store = createStore("sheetwright-tokens", "tokens");

export const tokenStore: TokenStore = {
  readToken: async (key) => (await get<string>(key, store)) ?? null,
  writeToken: (key, token) => set(key, token, store),
  removeToken: (key) => del(key, store),
};
