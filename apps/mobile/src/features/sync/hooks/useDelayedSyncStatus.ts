import { useEffect, useState } from "react";
import { type SyncStatus, useSyncStatus } from "./useSyncStatus";

const SYNCING_DELAY_MS = 2_000;

/** Like `useSyncStatus`, but reports a short sync as "synced", so that indicators do not flash after each edit. */
export function useDelayedSyncStatus(): SyncStatus | null {
  const status = useSyncStatus();
  const isUnsynced = status !== null && status !== "synced";
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isUnsynced) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), SYNCING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isUnsynced]);

  return status === "syncing" && !hasDelayElapsed ? "synced" : status;
}
