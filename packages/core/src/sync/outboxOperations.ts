import type { OutboxEntry, SyncOperation } from "../records/operation";
import type { RecordStore } from "../records/recordStore";

export function listOperations(
  entries: readonly Pick<OutboxEntry, "operations">[],
): SyncOperation[] {
  return entries.flatMap(({ operations }) => operations);
}

/**
 * Removes the operations for which `shouldRemove` is true from the outbox, oldest first. Entries
 * are immutable, so a new entry with the same sequence number takes an entry's other operations.
 */
export async function removeOperations(
  store: RecordStore,
  shouldRemove: (operation: SyncOperation) => boolean,
): Promise<void> {
  if (!listOperations(store.state.getState().outbox).some(shouldRemove)) return;

  await store.updateStorage(async (storage, { outbox }) => {
    for (const entry of outbox) {
      const operations = entry.operations.filter(
        (operation) => !shouldRemove(operation),
      );
      if (operations.length === entry.operations.length) continue;
      if (operations.length > 0) {
        await storage.outbox.writeEntry({
          ...entry,
          id: store.createId(),
          operations,
        });
      }
      await storage.outbox.removeEntry(entry);
    }
  });
}
