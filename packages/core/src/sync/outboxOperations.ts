import type { OutboxEntry, SyncOperation } from "../records/operation";
import type { RecordStore } from "../records/recordStore";

export function listOperations(
  entries: readonly Pick<OutboxEntry, "operations">[],
): SyncOperation[] {
  return entries.flatMap(({ operations }) => operations);
}

/**
 * Replaces each operation of the outbox, oldest first, with the result of `mapOperation`; null removes
 * it. Entries are immutable, so a new entry with the same sequence number replaces a changed one.
 */
export async function replaceOperations(
  store: RecordStore,
  mapOperation: (operation: SyncOperation) => SyncOperation | null,
): Promise<void> {
  const isChanged = ({ operations }: OutboxEntry): boolean =>
    operations.some((operation) => mapOperation(operation) !== operation);
  if (!store.state.getState().outbox.some(isChanged)) return;

  await store.updateStorage(async (storage, { outbox }) => {
    for (const entry of outbox.filter(isChanged)) {
      const operations = entry.operations
        .map(mapOperation)
        .filter((operation) => operation !== null);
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

export function removeOperations(
  store: RecordStore,
  shouldRemove: (operation: SyncOperation) => boolean,
): Promise<void> {
  return replaceOperations(store, (operation) =>
    shouldRemove(operation) ? null : operation,
  );
}
