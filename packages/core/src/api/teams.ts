import { z } from "zod";
import { idSchema, nameSchema, timestampSchema } from "../records/fields";
import { accountSchema } from "./account";
import {
  emailSchema,
  roleSchema,
  tokenSchema,
  workspaceScopeSchema,
} from "./fields";

export const INVITATION_LIFETIME_DAYS = 14;

const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  joinedAt: timestampSchema,
});

/** The response of `POST /invites` and `POST /invites/{invitationId}/resend`. */
export const invitationSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: roleSchema,
  sentAt: timestampSchema,
  /** An expired invitation stays listed, so that an admin can send it again. */
  expiresAt: timestampSchema,
});

/** The response of `GET /workspaces/{workspaceId}/team`. */
export const teamSchema = z.object({
  members: z.array(memberSchema),
  invitations: z.array(invitationSchema),
});

/** `PATCH /workspaces/{workspaceId}`. Answers 204. */
export const renameWorkspaceRequestSchema = z.object({ name: nameSchema });

/**
 * `PATCH /workspaces/{workspaceId}/members/{userId}`. `DELETE` on that path removes
 * the member or, with the caller's own ID, leaves. Both answer 204.
 */
export const changeRoleRequestSchema = z.object({ role: roleSchema });

/** `POST /invites`: replaces an open invitation of `email`. `DELETE /invites/{invitationId}` cancels it. */
export const inviteRequestSchema = workspaceScopeSchema.extend({
  email: emailSchema,
  role: roleSchema,
});

/** `POST /invites/preview` (needs no session) and `POST /invites/accept` */
export const invitationTokenRequestSchema = z.object({ token: tokenSchema });

export const invitationPreviewSchema = z.object({
  workspaceName: z.string(),
  inviterName: z.string(),
  email: z.string(),
  role: roleSchema,
});

export const acceptedInvitationSchema = workspaceScopeSchema.extend({
  account: accountSchema,
});

export type Member = z.infer<typeof memberSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type Team = z.infer<typeof teamSchema>;
export type InviteRequest = z.infer<typeof inviteRequestSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
