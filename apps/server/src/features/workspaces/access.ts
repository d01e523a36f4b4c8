import type { Role } from "@sheetwright/core/api/fields";
import { eq, inArray, sql } from "drizzle-orm";
import type { Executor, Transaction } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { type MemberKey, matchOwner } from "./memberOwnership";
import { memberships, workspaces } from "./tables";

/** Throws `not_member`, also for a workspace that does not exist. */
export async function requireMember(
  executor: Executor,
  member: MemberKey,
): Promise<Role> {
  const [membership] = await executor
    .select({ role: memberships.role })
    .from(memberships)
    .where(matchOwner(memberships, member));
  if (!membership) {
    throw new ApiError(
      "not_member",
      "You’re no longer a member of this workspace.",
    );
  }
  return membership.role;
}

export async function requireAdmin(
  executor: Executor,
  member: MemberKey,
): Promise<void> {
  if ((await requireMember(executor, member)) !== "admin") {
    throw new ApiError(
      "admin_required",
      "Only an admin of this workspace can do this.",
    );
  }
}

/**
 * Every transaction that changes a workspace's records or members takes this lock first.
 * It is held until commit, so revisions become visible in order and no cursor skips one.
 * Check permissions after it, so that the check sees a removal that the lock waited for.
 */
export async function lockWorkspace(
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  await transaction
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for("update");
}

/** Locks in ID order, so that two such transactions cannot deadlock. */
export async function lockUserWorkspaces(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const workspaceIds = transaction
    .select({ id: memberships.workspaceId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  await transaction
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(inArray(workspaces.id, workspaceIds))
    .orderBy(workspaces.id)
    .for("update");
}

/** Takes the workspace's next `count` revisions and resolves to the first. */
export async function allocateRevisions(
  transaction: Transaction,
  workspaceId: string,
  count: number,
): Promise<number> {
  const [{ revision }] = await transaction
    .update(workspaces)
    .set({ revision: sql`${workspaces.revision} + ${count}` })
    .where(eq(workspaces.id, workspaceId))
    .returning({ revision: workspaces.revision });
  return revision - count + 1;
}
