import { isCorruptionError } from "../storage/storageError";
import { removeOperations } from "./outboxOperations";
import { hasUnsentOperations, pullPages, restartFeed } from "./pull";
import { pushOutbox } from "./push";
import type { SyncContext } from "./syncContext";

/** Bounds the fetched records that are not stored yet, at about 0.5 MB per page. */
const MAX_BUFFERED_PAGE_COUNT = 16;

/**
 * A write replaces whole collections, so one write per page would take quadratic time. The number
 * of pages per write therefore doubles, except while the user's edits are waiting for a push.
 */
async function pushAndPullChanges(context: SyncContext): Promise<void> {
  let pageCount = 1;
  let isCaughtUp = false;
  while (!isCaughtUp) {
    await pushOutbox(context);
    isCaughtUp = await pullPages(context, pageCount);
    pageCount = hasUnsentOperations(context)
      ? 1
      : Math.min(2 * pageCount, MAX_BUFFERED_PAGE_COUNT);
  }
}

async function exchangeChanges(context: SyncContext): Promise<void> {
  const { store, acknowledgedIds } = context;
  const { feed, corruptCollections } = store.state.getState();
  if (!feed || corruptCollections.length > 0) await restartFeed(context);

  await pushAndPullChanges(context);
  await removeOperations(store, ({ operationId }) =>
    acknowledgedIds.has(operationId),
  );
  acknowledgedIds.clear();

  // A screen may still be showing the failure to load one of these.
  for (const collection of corruptCollections)
    await store.loadRecords(collection);
}

/**
 * Pushes the outbox, pulls until caught up and removes the acknowledged operations.
 * A crash at any step only repeats work, because the server applies each operation once.
 */
export async function syncWorkspace(context: SyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    // The collection is now in `corruptCollections`, so this attempt replaces it.
    await exchangeChanges(context);
  }
}
