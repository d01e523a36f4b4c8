import type { Role } from "@sheetwright/core/api/fields";
import type { Member } from "@sheetwright/core/api/teams";
import { and, eq, type SQL } from "drizzle-orm";
import type { Database, Executor, Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { users } from "../accounts/tables";
import { invitations } from "../invitations/tables";
import { lockWorkspace, requireAdmin, requireMember } from "./access";
import { type MemberKey, matchOwner } from "./memberOwnership";
import { createOwnWorkspace } from "./service";
import { memberships, workspaces } from "./tables";

export async function listMembers(
  executor: Executor,
  workspaceId: string,
): Promise<Member[]> {
  const rows = await executor
    .select({
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.workspaceId, workspaceId))
    .orderBy(memberships.joinedAt, users.email);
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

async function getMember(
  transaction: Transaction,
  { workspaceId, userId }: MemberKey,
): Promise<Member> {
  const members = await listMembers(transaction, workspaceId);
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member)
    throw new ApiError("not_found", "This person is no longer a member.");
  return member;
}

/** Throws, which rolls the transaction back, when a change has left the workspace without an admin. */
async function requireRemainingAdmin(
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  const adminCount = await transaction.$count(
    memberships,
    and(
      eq(memberships.workspaceId, workspaceId),
      eq(memberships.role, "admin"),
    ),
  );
  if (adminCount === 0) {
    throw new ApiError(
      "last_admin",
      "You’re the last admin. Make someone else an admin first.",
    );
  }
}

/** Every account has its own workspace, so a user who leaves theirs gets a new one. */
async function replaceOwnWorkspace(
  transaction: Transaction,
  workspaceId: string,
  { userId, displayName }: Member,
  now: Date,
): Promise<void> {
  const { rowCount } = await transaction
    .update(workspaces)
    .set({ ownerId: null })
    .where(and(eq(workspaces.id, workspaceId), eq(workspaces.ownerId, userId)));
  if (rowCount)
    await createOwnWorkspace(transaction, { id: userId, displayName }, now);
}

async function cancelInvitations(
  transaction: Transaction,
  workspaceId: string,
  condition: SQL,
): Promise<void> {
  await transaction
    .delete(invitations)
    .where(and(eq(invitations.workspaceId, workspaceId), condition));
}

/** A former admin could otherwise regain the role through an invitation sent to a second address. */
export function cancelSentInvitations(
  transaction: Transaction,
  { workspaceId, userId }: MemberKey,
): Promise<void> {
  return cancelInvitations(
    transaction,
    workspaceId,
    eq(invitations.invitedBy, userId),
  );
}

export function changeMemberRole(
  database: Database,
  actorId: string,
  target: MemberKey,
  role: Role,
): Promise<void> {
  const { workspaceId } = target;
  return database.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await requireAdmin(transaction, { workspaceId, userId: actorId });
    const member = await getMember(transaction, target);
    if (member.role === role) return;

    await transaction
      .update(memberships)
      .set({ role })
      .where(matchOwner(memberships, target));
    await requireRemainingAdmin(transaction, workspaceId);
    if (role !== "admin") await cancelSentInvitations(transaction, target);
  });
}

/** Any member may remove themselves. Removing another member takes an admin. */
export function removeMember(
  { database, getCurrentTime }: ServerDependencies,
  actorId: string,
  target: MemberKey,
): Promise<void> {
  const { workspaceId, userId } = target;
  const requireRole = actorId === userId ? requireMember : requireAdmin;
  return database.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await requireRole(transaction, { workspaceId, userId: actorId });
    const member = await getMember(transaction, target);

    await transaction
      .delete(memberships)
      .where(matchOwner(memberships, target));
    await requireRemainingAdmin(transaction, workspaceId);
    await cancelSentInvitations(transaction, target);
    // A member who joined through another invitation could otherwise return through the one to their own address.
    await cancelInvitations(
      transaction,
      workspaceId,
      eq(invitations.email, member.email),
    );
    await replaceOwnWorkspace(
      transaction,
      workspaceId,
      member,
      getCurrentTime(),
    );
  });
}
