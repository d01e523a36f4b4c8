import { z } from "zod";
import type { Collection, EntityRecord, EntityType } from "../records/entities";
import { idSchema, timestampSchema } from "../records/fields";
import { ENTITY_TYPES } from "../records/hierarchy";
import {
  deletableSchema,
  type RecordMetadata,
} from "../records/recordMetadata";
import { errorDetailsSchema } from "./errors";
import { workspaceScopeSchema } from "./fields";

const MAX_PUSH_OPERATION_COUNT = 5_000;
export const MAX_FEED_PAGE_SIZE = 1_000;

export const RUN_UPLOAD_PATH = "/runs";

/**
 * The path that takes each entity type's operations as a `PUT` batch. The one
 * exception is the creation of a run (`isRunUpload`), which goes to `POST /runs`.
 */
export const PUSH_PATHS = {
  workspaceSettings: "/settings",
  material: "/materials",
  band: "/materials",
  remnant: "/remnants",
  syncConflict: "/conflicts",
  project: "/projects",
  stockSheet: "/projects",
  part: "/projects",
  run: "/projects",
  runProgress: "/projects",
  quote: "/quotes",
  cutMark: "/runs/{runId}/cuts",
} as const satisfies Record<EntityType, string>;

const entityTypeSchema = z.enum(ENTITY_TYPES);
const fieldValuesSchema = z.record(z.string().regex(/^\w{1,64}$/), z.unknown());

/** PostgreSQL returns UUIDs in lower case, and the server compares them as text. */
const lowerCaseIdSchema = idSchema.lowercase();

/** The server validates the values per operation, so that one bad value rejects only its own operation. */
export const syncOperationSchema = z.object({
  operationId: lowerCaseIdSchema,
  entityType: entityTypeSchema,
  parentId: lowerCaseIdSchema.nullable(),
  entityId: lowerCaseIdSchema,
  previousValues: fieldValuesSchema.nullable(),
  changedValues: fieldValuesSchema,
});

/** `PUT` on each of `PUSH_PATHS`. The operations apply in order, in one transaction. */
export const pushRequestSchema = workspaceScopeSchema.extend({
  operations: z.array(syncOperationSchema).min(1).max(MAX_PUSH_OPERATION_COUNT),
});

/** Both statuses are final: a retry of the operation returns the same result. */
export const operationResultSchema = z.discriminatedUnion("status", [
  z.object({ operationId: idSchema, status: z.literal("applied") }),
  z.object({
    operationId: idSchema,
    status: z.literal("rejected"),
    error: errorDetailsSchema,
  }),
]);

export const pushResponseSchema = z.object({
  /** One per operation, in request order. */
  results: z.array(operationResultSchema),
});

/** The current state of a record, deleted or not. The server validated its values when it stored them. */
const feedRecordSchema = z.object({
  entityType: entityTypeSchema,
  parentId: idSchema.nullable(),
  record: deletableSchema
    .extend({
      id: idSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      createdBy: idSchema.nullable(),
    })
    .loose()
    .transform((record: RecordMetadata) => record as EntityRecord),
});

/** The response of `GET /projects?workspaceId=…`: every project, and the latest run of each. */
export const projectListSchema = z.object({
  records: z.array(feedRecordSchema),
});

/** `GET /changes`. A new device starts with cursor 0. */
export const feedQuerySchema = workspaceScopeSchema.extend({
  cursor: z.coerce.number().int().nonnegative(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_FEED_PAGE_SIZE)
    .default(MAX_FEED_PAGE_SIZE),
});

export const feedPageSchema = z.object({
  /** In revision order. A child can precede its parent. */
  records: z.array(feedRecordSchema),
  /** The device removes each of these projects with its records, run contents and conflicts. */
  purgedProjectIds: z.array(idSchema),
  /** The `cursor` of the next request. */
  cursor: z.int(),
  hasMore: z.boolean(),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type OperationResult = z.infer<typeof operationResultSchema>;
export type FeedRecord = z.infer<typeof feedRecordSchema>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;

/** Returns the entry of `PUSH_PATHS` for `collection`, with its path parameter filled in. */
export function getPushPath({ entityType, parentId }: Collection): string {
  return PUSH_PATHS[entityType].replace("{runId}", String(parentId));
}

export function isRunUpload(
  operation: z.infer<typeof syncOperationSchema>,
): boolean {
  return operation.entityType === "run" && operation.previousValues === null;
}
