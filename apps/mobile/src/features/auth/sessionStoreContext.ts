import type { ApiClient } from "@sheetwright/core/client/apiClient";
import type { SessionStore } from "@sheetwright/core/session/sessionStore";
import { createContext, use } from "react";

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const sessionStore = use(SessionStoreContext);
  if (!sessionStore)
    throw new Error("useSessionStore requires a SessionProvider");
  return sessionStore;
}

export function useApiClient(): ApiClient {
  return useSessionStore().apiClient;
}
