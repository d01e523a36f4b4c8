import type { Collection } from "./entities";

export type FieldValues = Record<string, unknown>;

/** A field patch of one record. */
export interface RecordChange extends Collection {
  entityId: string;
  /** The values that the user saw: null on create, the whole record on delete. */
  previousValues: FieldValues | null;
  /** Changed fields only. A deletion sets `deletedAt`. */
  changedValues: FieldValues;
}

export interface SyncOperation extends RecordChange {
  /** The idempotency key. */
  operationId: string;
}

/** One user action. Entries are immutable and ordered by `sequence`. */
export interface OutboxEntry {
  id: string;
  sequence: number;
  createdAt: string;
  operations: SyncOperation[];
}
