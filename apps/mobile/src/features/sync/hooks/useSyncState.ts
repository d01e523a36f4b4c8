import type { SyncState } from "@sheetwright/core/sync/syncEngine";
import { useSyncExternalStore } from "react";
import { useSyncEngine } from "@/records/useSyncEngine";

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Subscribes to a part of the sync engine's state. Returns null for a guest. */
export function useSyncState<T>(selector: (state: SyncState) => T): T | null {
  const state = useSyncEngine()?.state;
  return useSyncExternalStore(state?.subscribe ?? subscribeToNothing, () =>
    state ? selector(state.getState()) : null,
  );
}
