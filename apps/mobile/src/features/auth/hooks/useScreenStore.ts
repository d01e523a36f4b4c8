import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { Session } from "@sheetwright/core/session/session";
import { getWorkspaceNamespace } from "@sheetwright/core/sync/namespaces";
import { use, useEffect, useState } from "react";
import { SessionRecordsContext } from "@/records/useSyncEngine";
import { useSession } from "./useSession";

interface ScreenStore {
  store: RecordStore;
  /** Changes when the screens must discard their state. */
  key: string;
}

/** Returns whether `session` is a user's, on the workspace of `store` or the one that adopts a guest's work. */
function hasSameRecords(session: Session | null, store: RecordStore): boolean {
  if (!session || session.kind === "guest") return false;
  const { account, workspaceId } = session;
  return store.userId === null
    ? workspaceId === account.ownWorkspaceId
    : store.namespace === getWorkspaceNamespace(account.user.id, workspaceId);
}

/**
 * Returns the record store that the screens show. While a guest or a user with an expired session
 * signs in, they keep their key, and the old store until the new one has loaded the same
 * collections, so that no open form unmounts.
 */
export function useScreenStore(): ScreenStore | null {
  const session = useSession();
  const { store } = use(SessionRecordsContext);
  const [current, setCurrent] = useState<ScreenStore | null>(null);
  const keepsScreens =
    current !== null && hasSameRecords(session, current.store);

  useEffect(() => {
    if (!keepsScreens || !store || store === current.store) return;
    const { loadedCollections } = current.store.state.getState();
    void store
      .preloadCollections(
        Object.values(loadedCollections).map(({ collection }) => collection),
      )
      .then(() => setCurrent({ store, key: current.key }));
  }, [keepsScreens, current, store]);

  if (keepsScreens || store === (current?.store ?? null)) return current;
  const next = store && { store, key: store.instanceId };
  setCurrent(next);
  return next;
}
