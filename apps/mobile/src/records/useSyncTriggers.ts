import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDependencies } from "@/dependencies";
import { logger } from "@/lib/logger";

/** Syncs when `store` opens, on foreground and on reconnect, and shows in `store` what other tabs have stored. */
export function useSyncTriggers(
  engine: SyncEngine | null,
  store: RecordStore | null,
): void {
  const { tabs } = useDependencies();

  useEffect(() => {
    if (!engine || !store) return;

    const syncWhenActive = (isActive: boolean): void => {
      if (isActive) void engine.syncNow();
    };
    void engine.syncNow();
    const unsubscribeFromFocus = focusManager.subscribe(syncWhenActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(syncWhenActive);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [engine, store]);

  useEffect(() => {
    if (!store) return;
    return tabs.subscribeToChanges(store.namespace, () => {
      store
        .reloadState()
        .catch((error) => logger.warn("Reloading the records failed", error));
    });
  }, [tabs, store]);
}
