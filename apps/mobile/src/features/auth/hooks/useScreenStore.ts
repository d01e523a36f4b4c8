import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { use, useEffect, useState } from "react";
import { SessionRecordsContext } from "@/records/useSyncEngine";
import { useSession } from "./useSession";

interface ScreenStore {
  store: RecordStore;
  /** Changes when the screens must discard their state. */
  key: string;
}

/**
 * Returns the record store that the screens show. When a guest signs in, they keep their key, and
 * the guest's store until the user's has loaded the same collections, so that no open form unmounts.
 */
export function useScreenStore(): ScreenStore | null {
  const session = useSession();
  const { store } = use(SessionRecordsContext);
  const [current, setCurrent] = useState<ScreenStore | null>(null);
  const isAdoptingGuestWork =
    current?.store.userId === null &&
    session?.kind === "user" &&
    session.workspaceId === session.account.ownWorkspaceId;

  useEffect(() => {
    if (!isAdoptingGuestWork || !store) return;
    const { loadedCollections } = current.store.state.getState();
    void store
      .preloadCollections(
        Object.values(loadedCollections).map(({ collection }) => collection),
      )
      .then(() => setCurrent({ store, key: current.key }));
  }, [isAdoptingGuestWork, current, store]);

  if (isAdoptingGuestWork || store === (current?.store ?? null)) return current;
  const next = store && { store, key: store.instanceId };
  setCurrent(next);
  return next;
}
