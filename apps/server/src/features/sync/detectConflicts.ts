import { isDeepStrictEqual } from "node:util";
import { getFieldGroup } from "@sheetwright/core/records/changes";
import type { EntityType } from "@sheetwright/core/records/entities";
import type { FieldValues } from "@sheetwright/core/records/operation";
import type { SyncConflict } from "@sheetwright/core/records/syncConflict";
import { pick } from "es-toolkit/object";
import { getFieldAuthor, isDeleted, type StoredRecord } from "./storedRecord";

export interface Conflict
  extends Pick<
    SyncConflict,
    | "kind"
    | "entityId"
    | "keptValues"
    | "keptBy"
    | "replacedValues"
    | "replacedBy"
  > {
  entityType: EntityType;
}

interface AppliedPatch {
  before: StoredRecord;
  after: StoredRecord;
  /** The values that the author of the patch saw. */
  previousValues: FieldValues;
  userId: string;
}

/** Returns the fields of `values`, apart from `deletedAt`, that hold something else in `record`. */
function listDifferingFields(
  record: StoredRecord,
  values: FieldValues,
): string[] {
  return Object.keys(record.values).filter(
    (fieldName) =>
      fieldName !== "deletedAt" &&
      fieldName in values &&
      !isDeepStrictEqual(record.values[fieldName], values[fieldName]),
  );
}

/** Finds the field groups in which the patch replaced a value that its author had not seen. */
function detectFieldConflicts({
  before,
  after,
  previousValues,
  userId,
}: AppliedPatch): Conflict[] {
  const concurrentFields = listDifferingFields(before, previousValues);
  const replacedGroups = new Map(
    listDifferingFields(before, after.values)
      .map(getFieldGroup)
      .map((group) => [group.join(), group]),
  );
  return [...replacedGroups.values()].flatMap((group): Conflict[] => {
    const concurrentField = group.find((fieldName) =>
      concurrentFields.includes(fieldName),
    );
    if (!concurrentField) return [];
    return [
      {
        kind: "field",
        entityType: after.entityType,
        entityId: after.id,
        keptValues: pick(after.values, group),
        keptBy: userId,
        replacedValues: pick(before.values, group),
        replacedBy: getFieldAuthor(before, concurrentField),
      },
    ];
  });
}

/** Returns the conflict between the deletion of `record` and an edit by `editorId`. */
export function buildDeletionConflict(
  record: StoredRecord,
  editorId: string | null,
): Conflict {
  return {
    kind: "deletion",
    entityType: record.entityType,
    entityId: record.id,
    keptValues: { deletedAt: record.values.deletedAt },
    keptBy: getFieldAuthor(record, "deletedAt"),
    replacedValues: { deletedAt: null },
    replacedBy: editorId,
  };
}

/** Finds an edit of a deleted record, or the deletion of a record with an edit that the deleter had not seen. */
function detectDeletionConflicts({
  before,
  after,
  previousValues,
  userId,
}: AppliedPatch): Conflict[] {
  if (!isDeleted(after)) return [];
  if (isDeleted(before)) {
    const isEdit = listDifferingFields(before, after.values).length > 0;
    return isEdit ? [buildDeletionConflict(after, userId)] : [];
  }

  const [concurrentField] = listDifferingFields(before, previousValues).filter(
    // A field that nobody edited can still differ: the server renumbers runs.
    (fieldName) => fieldName in before.fieldAuthors,
  );
  return concurrentField
    ? [buildDeletionConflict(after, getFieldAuthor(before, concurrentField))]
    : [];
}

export function detectConflicts(patch: AppliedPatch): Conflict[] {
  // The server derives the counts of a run's progress, so a user has nothing to resolve.
  if (patch.after.entityType === "runProgress") return [];
  return [...detectFieldConflicts(patch), ...detectDeletionConflicts(patch)];
}
