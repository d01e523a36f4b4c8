import { z } from "zod";
import { idSchema } from "../records/fields";

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 128;
const EMAIL_MESSAGE = "Enter a valid e-mail address.";

export const ROLES = ["admin", "member"] as const;
export type Role = (typeof ROLES)[number];

export const roleSchema = z.enum(ROLES);

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** An opaque secret that the server issued. */
export const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

/** Names the workspace of a request, in its path, query or body. */
export const workspaceScopeSchema = z.object({ workspaceId: idSchema });
