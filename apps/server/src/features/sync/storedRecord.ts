import type { FeedRecord } from "@sheetwright/core/api/sync";
import {
  ENTITIES,
  type EntityRecord,
  type EntityType,
} from "@sheetwright/core/records/entities";
import type { FieldValues } from "@sheetwright/core/records/operation";
import type { RecordMetadata } from "@sheetwright/core/records/recordMetadata";

export interface RecordKey {
  entityType: EntityType;
  id: string;
}

/** A row of any record table. */
export interface StoredRecord extends RecordKey, RecordMetadata {
  parentId: string | null;
  /** The fields of the entity's schema, `deletedAt` included. */
  values: FieldValues;
  fieldAuthors: Record<string, string>;
}

/** Returns null for a record that belongs directly to the workspace. */
export function getParentKey({
  entityType,
  parentId,
}: Pick<StoredRecord, "entityType" | "parentId">): RecordKey | null {
  const { parentType } = ENTITIES[entityType];
  return parentType && parentId
    ? { entityType: parentType, id: parentId }
    : null;
}

export function getFieldAuthor(
  record: StoredRecord,
  fieldName: string,
): string | null {
  return record.fieldAuthors[fieldName] ?? record.createdBy;
}

export function isDeleted(record: StoredRecord): boolean {
  return record.values.deletedAt !== null;
}

export function buildFeedRecord({
  entityType,
  parentId,
  values,
  fieldAuthors,
  ...metadata
}: StoredRecord): FeedRecord {
  return {
    entityType,
    parentId,
    record: { ...values, ...metadata } as EntityRecord,
  };
}
