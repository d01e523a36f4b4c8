import type {
  FieldValues,
  SyncOperation,
} from "@sheetwright/core/records/operation";
import type { WorkingSet } from "../sync/workingSet";

/** Returns whether the offcut was kept or claimed after the deleting device saw `previousValues`. */
function isNeededElsewhere(
  values: FieldValues,
  previousValues: FieldValues,
): boolean {
  const hasOtherClaim =
    values.usedByRunId !== null &&
    values.usedByRunId !== previousValues.usedByRunId;
  return values.isKeptByUser === true || hasOtherClaim;
}

/**
 * An offcut has the same ID on every device, and cancelling the recut that added it deletes it.
 * Returns `operation` rewritten so that this deletion never undoes another device's keep or recut.
 */
export function mergeOffcutOperation(
  operation: SyncOperation,
  workingSet: WorkingSet,
): SyncOperation {
  const { entityType, entityId, previousValues, changedValues } = operation;
  if (entityType !== "remnant") return operation;
  const values = workingSet.getRecord({ entityType, id: entityId })?.values;
  if (!values) return operation;

  if (previousValues === null) {
    if (values.isKeptByUser !== false) return operation;
    // As a create it would change nothing. An app up to version 1.3 sends no `isKeptByUser`.
    const isKeptByUser = changedValues.isKeptByUser ?? true;
    return {
      ...operation,
      previousValues: {},
      changedValues: { deletedAt: null, isKeptByUser },
    };
  }

  const deletesUnkeptOffcut =
    Boolean(changedValues.deletedAt) && previousValues.isKeptByUser === false;
  return deletesUnkeptOffcut && isNeededElsewhere(values, previousValues)
    ? { ...operation, changedValues: {} }
    : operation;
}
