import type { InvitationPreview } from "@sheetwright/core/api/teams";
import { and, eq, gt } from "drizzle-orm";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { users } from "../accounts/tables";
import { hashToken } from "../auth/tokens";
import { lockWorkspace } from "../workspaces/access";
import { memberships, workspaces } from "../workspaces/tables";
import { invitations } from "./tables";

function createUnavailableError(): ApiError {
  return new ApiError(
    "invitation_unavailable",
    "This invitation has expired or was already used. Ask for a new one.",
  );
}

export async function getOpenInvitation(
  { database, getCurrentTime }: ServerDependencies,
  token: string,
): Promise<InvitationPreview & { workspaceId: string }> {
  const [invitation] = await database
    .select({
      workspaceId: workspaces.id,
      workspaceName: workspaces.name,
      inviterName: users.displayName,
      email: invitations.email,
      role: invitations.role,
    })
    .from(invitations)
    .innerJoin(workspaces, eq(workspaces.id, invitations.workspaceId))
    .innerJoin(users, eq(users.id, invitations.invitedBy))
    .where(
      and(
        eq(invitations.tokenHash, hashToken(token)),
        gt(invitations.expiresAt, getCurrentTime()),
      ),
    );
  if (!invitation) throw createUnavailableError();
  return invitation;
}

/**
 * Adds `userId` to the invitation's workspace, whatever the account's address, and resolves
 * to the workspace's ID. An existing member keeps their role and leaves the invitation open.
 */
export async function acceptInvitation(
  dependencies: ServerDependencies,
  userId: string,
  token: string,
): Promise<string> {
  const { workspaceId, role } = await getOpenInvitation(dependencies, token);
  await dependencies.database.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    const insertion = await transaction
      .insert(memberships)
      .values({
        workspaceId,
        userId,
        role,
        joinedAt: dependencies.getCurrentTime(),
      })
      .onConflictDoNothing();
    if (insertion.rowCount === 0) return;

    const deletion = await transaction
      .delete(invitations)
      .where(eq(invitations.tokenHash, hashToken(token)));
    if (deletion.rowCount === 0) throw createUnavailableError();
  });
  return workspaceId;
}
