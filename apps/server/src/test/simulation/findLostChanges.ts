import type { FeedRecord } from "@sheetwright/core/api/sync";
import type {
  FieldValues,
  RecordChange,
} from "@sheetwright/core/records/operation";
import type { SyncConflict } from "@sheetwright/core/records/syncConflict";

/**
 * Returns the `changes` that left no trace in `serverRecords`. A written value must be the
 * record's current one, be held by a conflict, or have been replaced by a user who saw it.
 */
export function findLostChanges(
  changes: RecordChange[],
  serverRecords: FeedRecord[],
) {
  const recordsById = new Map<string, FieldValues>(
    serverRecords.map(({ record }) => [record.id, { ...record }]),
  );
  const conflicts = serverRecords
    .filter(({ entityType }) => entityType === "syncConflict")
    .map(({ record }) => record as SyncConflict);

  function isPreserved({
    entityId,
    previousValues,
    changedValues,
  }: RecordChange) {
    const record = recordsById.get(entityId);
    if (!record || previousValues === null) return record !== undefined;

    const patches = changes.filter(
      (change) => change.entityId === entityId && change.previousValues,
    );
    const toggles = patches.filter(
      (patch) => "deletedAt" in patch.changedValues,
    );
    if ("deletedAt" in changedValues) {
      // The server stamps `deletedAt` itself, so only the resulting state can be compared.
      return toggles.some(
        (toggle) => !toggle.changedValues.deletedAt === !record.deletedAt,
      );
    }

    const knownValues = [
      record,
      ...conflicts
        .filter((conflict) => conflict.entityId === entityId)
        .map(({ replacedValues }) => replacedValues),
      ...patches
        .filter((patch) => !toggles.includes(patch))
        .map((patch) => patch.previousValues),
    ];
    return Object.entries(changedValues).every(([fieldName, value]) =>
      knownValues.some((values) => values?.[fieldName] === value),
    );
  }

  return changes.filter((change) => !isPreserved(change));
}
