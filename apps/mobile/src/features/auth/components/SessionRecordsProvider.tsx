import {
  BANDS,
  PROJECTS,
  SYNC_CONFLICTS,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import {
  openGuestStore,
  purgeExpiredGuestProjects,
} from "@sheetwright/core/sync/guestWork";
import { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import {
  createSyncSession,
  type SyncDevice,
} from "@sheetwright/core/sync/syncSession";
import { randomUUID } from "expo-crypto";
import { type ReactElement, type ReactNode, useCallback, useMemo } from "react";
import { useDependencies } from "@/dependencies";
import { logger } from "@/lib/logger";
import { useUnloadGuard } from "@/platform/useUnloadGuard";
import { useResource } from "@/records/useResource";
import { SessionRecordsContext } from "@/records/useSyncEngine";
import { useSyncTriggers } from "@/records/useSyncTriggers";
import { useSession } from "../hooks/useSession";
import { useSessionStore } from "../sessionStoreContext";

/** Most screens read these, so they are loaded before the first one renders. */
const INITIAL_COLLECTIONS = [
  PROJECTS,
  BANDS,
  WORKSPACE_SETTINGS,
  SYNC_CONFLICTS,
];

function stopEngine(engine: SyncEngine): void {
  engine.stopSyncing();
}

async function openGuestRecords(device: SyncDevice): Promise<RecordStore> {
  const store = await openGuestStore(device);
  await store.preloadCollections(INITIAL_COLLECTIONS);
  purgeExpiredGuestProjects(store, new Date()).catch((error) =>
    logger.warn("Guest purge failed", error),
  );
  return store;
}

async function openUserRecords(
  engine: SyncEngine,
  workspaceId: string,
): Promise<RecordStore> {
  const store = await engine.selectWorkspace(workspaceId);
  await store.preloadCollections(INITIAL_COLLECTIONS);
  return store;
}

/** Opens the session's sync engine and the record store of its selected workspace. Neither waits for the network. */
export function SessionRecordsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { documents, tabs } = useDependencies();
  const device = useMemo(
    () => ({ documents, tabs, createId: randomUUID }),
    [documents, tabs],
  );
  const sessionStore = useSessionStore();
  const session = useSession();
  const isGuest = session?.kind === "guest";
  const userSession = session?.kind === "user" ? session : null;
  const userId = userSession?.account.user.id;
  const workspaceId = userSession?.workspaceId;

  const openEngine = useCallback(async () => {
    const syncSession = userId && createSyncSession(sessionStore, userId);
    return syncSession ? SyncEngine.open(device, syncSession) : null;
  }, [device, sessionStore, userId]);
  const engine = useResource(openEngine, stopEngine);

  const openStore = useCallback(async () => {
    if (isGuest) return openGuestRecords(device);
    return engine && workspaceId ? openUserRecords(engine, workspaceId) : null;
  }, [device, engine, isGuest, workspaceId]);
  const store = useResource(openStore);

  useSyncTriggers(engine, store);
  useUnloadGuard(() => store?.hasPendingCommits() ?? false);
  const records = useMemo(() => ({ engine, store }), [engine, store]);
  return (
    <SessionRecordsContext value={records}>{children}</SessionRecordsContext>
  );
}
