import { z } from "zod";
import { timestampSchema } from "./fields";

/** The base of every entity's values. Deleting a record sets `deletedAt`. */
export const deletableSchema = z.object({
  deletedAt: timestampSchema.nullable(),
});

/** Fields that the server assigns. Until a record is synced the device fills them provisionally. */
export interface RecordMetadata {
  id: string;
  createdAt: string;
  /** On a project, the last change to it or to any of its records. */
  updatedAt: string;
  /** Null for a guest and for a deleted account. */
  createdBy: string | null;
}

export function isLiveRecord(record: { deletedAt: string | null }): boolean {
  return record.deletedAt === null;
}
