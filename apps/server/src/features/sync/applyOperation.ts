import { isDeepStrictEqual } from "node:util";
import { ENTITIES } from "@sheetwright/core/records/entities";
import type {
  FieldValues,
  SyncOperation,
} from "@sheetwright/core/records/operation";
import type { z } from "zod";
import { ApiError } from "../../http/apiError";
import { listBandKeys } from "../materials/bandReferences";
import {
  buildDeletionConflict,
  type Conflict,
  detectConflicts,
} from "./detectConflicts";
import { ENTITY_DEFINITIONS } from "./entityDefinitions";
import { getParentKey, isDeleted, type StoredRecord } from "./storedRecord";
import type { WorkingSet } from "./workingSet";

/** Who pushes to which workspace, and the server's time of the push. */
export interface PushContext {
  workspaceId: string;
  userId: string;
  timestamp: string;
}

interface Change {
  record: StoredRecord;
  conflicts: Conflict[];
}

function createNotFoundError(field: keyof SyncOperation): ApiError {
  return new ApiError(
    "not_found",
    "This change belongs to something that isn’t in this workspace.",
    { field },
  );
}

function parseValues(
  schema: z.ZodType<FieldValues>,
  values: FieldValues,
): FieldValues {
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  // The rejection is stored, and deeper path segments can be any text that the client sent.
  const [{ message, path }] = result.error.issues;
  throw new ApiError("invalid_request", message, {
    field: path[0]?.toString(),
  });
}

function validateReferences(
  workingSet: WorkingSet,
  operation: SyncOperation,
): void {
  const { entityType, entityId, parentId } = operation;
  const parentKey = getParentKey(operation);
  if (workingSet.isPurged(parentKey ?? { entityType, id: entityId })) {
    throw new ApiError(
      "project_purged",
      "This project was deleted and can no longer be restored.",
    );
  }

  const hasValidParent = ENTITIES[entityType].parentType
    ? parentKey && workingSet.getRecord(parentKey)
    : parentId === null;
  if (!hasValidParent) throw createNotFoundError("parentId");

  if (listBandKeys(operation).some((key) => !workingSet.getRecord(key))) {
    throw new ApiError(
      "not_found",
      "This part uses an edge band that isn’t in this workspace.",
      { field: "bandEdges" },
    );
  }
}

function createRecord(
  { entityType, entityId, parentId, changedValues }: SyncOperation,
  { userId, timestamp }: PushContext,
): StoredRecord {
  const values = parseValues(
    ENTITY_DEFINITIONS[entityType].createSchema,
    changedValues,
  );
  if (values.deletedAt) values.deletedAt = timestamp;
  return {
    entityType,
    id: entityId,
    parentId,
    values,
    fieldAuthors: {},
    createdAt: timestamp,
    updatedAt: timestamp,
    createdBy: userId,
  };
}

/** Returns `record` itself when it already holds the changed values. */
function patchRecord(
  record: StoredRecord,
  changedValues: FieldValues,
  { userId, timestamp }: PushContext,
): StoredRecord {
  const values = parseValues(
    ENTITY_DEFINITIONS[record.entityType].patchSchema,
    changedValues,
  );
  // The purge counts from `deletedAt`, so it must not come from a device's clock.
  if (values.deletedAt) values.deletedAt = record.values.deletedAt ?? timestamp;

  const authorEntries = Object.keys(values)
    .filter(
      (fieldName) =>
        !isDeepStrictEqual(record.values[fieldName], values[fieldName]),
    )
    .map((fieldName) => [fieldName, userId]);
  if (authorEntries.length === 0) return record;
  return {
    ...record,
    values: { ...record.values, ...values },
    fieldAuthors: {
      ...record.fieldAuthors,
      ...Object.fromEntries(authorEntries),
    },
    updatedAt: timestamp,
  };
}

/** Returns null when the operation changes nothing, as a create of an existing ID does. */
function computeChange(
  workingSet: WorkingSet,
  operation: SyncOperation,
  context: PushContext,
): Change | null {
  const { entityType, entityId, parentId, previousValues, changedValues } =
    operation;
  const before = workingSet.getRecord({ entityType, id: entityId });
  if (previousValues === null) {
    return before
      ? null
      : { record: createRecord(operation, context), conflicts: [] };
  }
  if (!before || before.parentId !== parentId)
    throw createNotFoundError("entityId");

  const after = patchRecord(before, changedValues, context);
  if (after === before) return null;
  const { userId } = context;
  return {
    record: after,
    conflicts: detectConflicts({ before, after, previousValues, userId }),
  };
}

/**
 * Applies `operation` to `workingSet` and returns the conflicts that it raises.
 * Throws an `ApiError`, before it changes anything, to reject the operation.
 */
export function applyOperation(
  workingSet: WorkingSet,
  operation: SyncOperation,
  context: PushContext,
): Conflict[] {
  validateReferences(workingSet, operation);
  const change = computeChange(workingSet, operation, context);
  if (!change) return [];

  const { record, conflicts } = change;
  workingSet.setRecord(record);
  const project = workingSet.findProject(record);
  if (!project || project === record) return conflicts;

  workingSet.setRecord({ ...project, updatedAt: context.timestamp });
  return isDeleted(project) && !isDeleted(record)
    ? [...conflicts, buildDeletionConflict(project, context.userId)]
    : conflicts;
}
