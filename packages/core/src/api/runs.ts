import { z } from "zod";
import { entitlementSchema } from "../plans/entitlement";
import { idSchema, timestampSchema } from "../records/fields";
import { runValuesSchema } from "../records/run";
import { runContentSchema } from "../records/runContent";
import { RUN_STATUSES } from "../workshop/runStatus";
import { workspaceScopeSchema } from "./fields";
import { operationResultSchema, syncOperationSchema } from "./sync";

/**
 * `POST /runs`. The server assigns the run's number and counts the calculation unless
 * it is already counted; quota never refuses an upload. Statuses 400 and 413 are as
 * final as a rejected result. `GET /runs/{runId}/content?workspaceId=…` returns `content`.
 */
export const runUploadRequestSchema = workspaceScopeSchema.extend({
  operation: syncOperationSchema.extend({
    entityType: z.literal("run"),
    parentId: idSchema,
    previousValues: z.null(),
  }),
  content: runContentSchema,
  /** The device's time of the calculation: its outbox entry's `createdAt`. */
  calculatedAt: timestampSchema,
  /** `issuedAt` of the entitlement that was cached at the calculation; null when there was none. */
  entitlementIssuedAt: timestampSchema.nullable(),
});

export const runUploadResponseSchema = z.object({
  result: operationResultSchema,
  /** Counts this run. Cache it before removing the run from the outbox. */
  entitlement: entitlementSchema,
});

/** The response of `GET /runs/{runId}?workspaceId=…`. */
export const runResponseSchema = runValuesSchema.extend({
  id: idSchema,
  projectId: idSchema,
  createdAt: timestampSchema,
  status: z.enum(RUN_STATUSES),
});

export type RunResponse = z.infer<typeof runResponseSchema>;
export type RunUploadRequest = z.infer<typeof runUploadRequestSchema>;
