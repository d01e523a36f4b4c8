import type { User, WorkspaceSummary } from "@sheetwright/core/api/account";
import { nameSchema } from "@sheetwright/core/records/fields";
import { and, count, eq, isNull, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database, Executor, Transaction } from "../../database/database";
import { projects } from "../projects/tables";
import { requireAdmin } from "./access";
import type { MemberKey } from "./memberOwnership";
import { memberships, workspaces } from "./tables";

function getDefaultWorkspaceName(displayName: string): string {
  return nameSchema.catch("My workshop").parse(`${displayName}’s workshop`);
}

export async function createOwnWorkspace(
  transaction: Transaction,
  user: Pick<User, "id" | "displayName">,
  now: Date,
): Promise<void> {
  const [workspace] = await transaction
    .insert(workspaces)
    .values({
      name: getDefaultWorkspaceName(user.displayName),
      ownerId: user.id,
      createdAt: now,
    })
    .returning();
  await transaction.insert(memberships).values({
    workspaceId: workspace.id,
    userId: user.id,
    role: "admin",
    joinedAt: now,
  });
}

export function listWorkspaces(
  executor: Executor,
  userId: string,
): Promise<WorkspaceSummary[]> {
  const members = alias(memberships, "members");
  return executor
    .select({
      id: workspaces.id,
      name: workspaces.name,
      role: memberships.role,
      memberCount: count(),
      adminCount:
        sql`count(*) filter (where ${eq(members.role, "admin")})`.mapWith(
          Number,
        ),
      ownProjectCount: executor.$count(
        projects,
        and(
          eq(projects.workspaceId, workspaces.id),
          eq(projects.createdBy, userId),
          isNull(projects.deletedAt),
          not(projects.isSample),
        ),
      ),
      revision: workspaces.revision,
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .innerJoin(members, eq(members.workspaceId, workspaces.id))
    .where(eq(memberships.userId, userId))
    .groupBy(workspaces.id, memberships.role, memberships.joinedAt)
    .orderBy(memberships.joinedAt, workspaces.id);
}

export async function renameWorkspace(
  database: Database,
  actor: MemberKey,
  name: string,
): Promise<void> {
  await requireAdmin(database, actor);
  await database
    .update(workspaces)
    .set({ name })
    .where(eq(workspaces.id, actor.workspaceId));
}
