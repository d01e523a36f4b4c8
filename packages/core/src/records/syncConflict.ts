import { z } from "zod";
import { idSchema } from "./fields";
import { deletableSchema, type RecordMetadata } from "./recordMetadata";

const fieldValuesSchema = z.record(z.string(), z.unknown());

/** Written by the server when a change replaces one that its author had not seen. Deleting it resolves it. */
export const syncConflictValuesSchema = deletableSchema.extend({
  /** "field": both changed the same field. "deletion": one edited what the other deleted. */
  kind: z.enum(["field", "deletion"]),
  /** The affected project; null for a workspace-level record. */
  projectId: idSchema.nullable(),
  entityType: z.enum([
    "workspaceSettings",
    "material",
    "band",
    "remnant",
    "project",
    "stockSheet",
    "part",
  ]),
  entityId: idSchema,
  /** The values that the record now holds. */
  keptValues: fieldValuesSchema,
  keptBy: idSchema.nullable(),
  /** The values that Restore writes back. */
  replacedValues: fieldValuesSchema,
  replacedBy: idSchema.nullable(),
});

export type SyncConflict = z.infer<typeof syncConflictValuesSchema> &
  RecordMetadata;
