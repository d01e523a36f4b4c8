import { z } from "zod";
import { idSchema, timestampSchema } from "../records/fields";
import { workspaceScopeSchema } from "./fields";

/** `POST /share`. A run has one active link, so a repeated request returns the same one. */
export const shareRequestSchema = workspaceScopeSchema.extend({
  runId: idSchema,
});

/** `GET /share`. */
export const shareLinkQuerySchema = workspaceScopeSchema.extend({
  projectId: idSchema,
});

export const shareLinkSchema = z.object({
  id: idSchema,
  runId: idSchema,
  runNumber: z.int(),
  url: z.url(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});

export const shareLinkListSchema = z.object({
  /** The newest first, revoked ones included. */
  links: z.array(shareLinkSchema),
});

export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type ShareLinkQuery = z.infer<typeof shareLinkQuerySchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
