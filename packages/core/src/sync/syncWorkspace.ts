import { isCorruptionError } from "../storage/storageError";
import { removeOperations } from "./outboxOperations";
import { pullPage, restartFeed } from "./pull";
import { pushOutbox } from "./push";
import type { SyncContext } from "./syncContext";

async function exchangeChanges(context: SyncContext): Promise<void> {
  const { store, acknowledgedIds } = context;
  const { feed, corruptCollections } = store.state.getState();
  if (!feed || corruptCollections.length > 0) await restartFeed(context);

  let isCaughtUp = false;
  while (!isCaughtUp) {
    await pushOutbox(context);
    isCaughtUp = await pullPage(context);
  }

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
