import type { Collection, EntityRecord } from "./entities";
import type { OutboxEntry, SyncOperation } from "./operation";

function isInCollection(
  operation: SyncOperation,
  collection: Collection,
): boolean {
  return (
    operation.entityType === collection.entityType &&
    operation.parentId === collection.parentId
  );
}

/** Returns the record after `operation`; undefined when it patches a record that is not on the device. */
function applyOperation(
  record: EntityRecord | undefined,
  operation: SyncOperation,
  timestamp: string,
  userId: string | null,
): EntityRecord | undefined {
  const isCreate = operation.previousValues === null;
  if (!isCreate) {
    return (
      record && { ...record, ...operation.changedValues, updatedAt: timestamp }
    );
  }

  // A create of an existing ID changes nothing, as on the server.
  const metadata = {
    id: operation.entityId,
    createdAt: timestamp,
    updatedAt: timestamp,
    createdBy: userId,
  };
  return (
    record ?? ({ ...operation.changedValues, ...metadata } as EntityRecord)
  );
}

/**
 * Returns the `records` of `collection` with `entries` applied on top. Unchanged
 * records keep their identity, and so does an unchanged array.
 */
export function applyOutbox(
  collection: Collection,
  records: readonly EntityRecord[],
  entries: readonly OutboxEntry[],
  userId: string | null,
): readonly EntityRecord[] {
  const affectsCollection = (operation: SyncOperation): boolean =>
    isInCollection(operation, collection) ||
    (collection.entityType === "project" && operation.parentId !== null);
  const relevantEntries = entries.filter((entry) =>
    entry.operations.some(affectsCollection),
  );
  if (relevantEntries.length === 0) return records;

  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { operations, createdAt } of relevantEntries) {
    for (const operation of operations) {
      if (isInCollection(operation, collection)) {
        const record = applyOperation(
          recordsById.get(operation.entityId),
          operation,
          createdAt,
          userId,
        );
        if (record) recordsById.set(record.id, record);
      }

      const parent = operation.parentId && recordsById.get(operation.parentId);
      if (parent && parent.updatedAt !== createdAt)
        recordsById.set(parent.id, { ...parent, updatedAt: createdAt });
    }
  }
  return [...recordsById.values()];
}
