import type { LocalCopy } from "../sync/localCopies";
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
  /** `issuedAt` of the entitlement that was cached at `createdAt`. It decides the month that a run is charged to. */
  entitlementIssuedAt: string | null;
  operations: SyncOperation[];
}

/** Operations that the server rejected. They stay on the device until the user discards them. */
export interface SyncFailure {
  id: string;
  /** The reason for the first rejection, written for users. */
  message: string;
  operations: SyncOperation[];
  /** Their project as the user last saw it; null for records outside a project. */
  localCopy: LocalCopy | null;
}
