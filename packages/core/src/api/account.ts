import { z } from "zod";
import { entitlementSchema } from "../plans/entitlement";
import {
  idSchema,
  lengthUnitSchema,
  nameSchema,
  timestampSchema,
} from "../records/fields";
import { roleSchema } from "./fields";

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: nameSchema,
  defaultUnit: lengthUnitSchema,
});

const workspaceSummarySchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The signed-in user's role. */
  role: roleSchema,
  memberCount: z.int(),
  adminCount: z.int(),
  /** The signed-in user's projects that count toward the Free limit, as of `revision`. */
  ownProjectCount: z.int(),
  revision: z.int(),
});

/** The response of `GET /me` and `PATCH /me`. */
export const accountSchema = z.object({
  user: userSchema,
  /** Receives a guest's work and copied projects. Always one of `workspaces`. */
  ownWorkspaceId: idSchema,
  /** In the order in which the user joined them. */
  workspaces: z.array(workspaceSummarySchema),
  entitlement: entitlementSchema,
  serverTime: timestampSchema,
});

/** `PATCH /me` */
export const updateAccountRequestSchema = userSchema
  .pick({ displayName: true, defaultUnit: true })
  .partial();

/** `POST /me/delete`: one successor for each workspace that `needsSuccessor`. Answers 204. */
export const deleteAccountRequestSchema = z.object({
  successors: z.array(z.object({ workspaceId: idSchema, userId: idSchema })),
});

export type User = z.infer<typeof userSchema>;
export type WorkspaceSummary = z.infer<typeof workspaceSummarySchema>;
export type Account = z.infer<typeof accountSchema>;
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

/** Returns true when deleting the account would leave the other members of `workspace` without an admin. */
export function needsSuccessor(workspace: WorkspaceSummary): boolean {
  return (
    workspace.role === "admin" &&
    workspace.adminCount === 1 &&
    workspace.memberCount > 1
  );
}
