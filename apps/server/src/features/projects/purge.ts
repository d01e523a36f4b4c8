import { PROJECT_RETENTION_DAYS } from "@sheetwright/core/records/project";
import { subDays } from "date-fns/subDays";
import { and, eq, lt, type SQL } from "drizzle-orm";
import type { Database, Transaction } from "../../database/database";
import { allocateRevisions, lockWorkspace } from "../workspaces/access";
import { projects, projectTombstones } from "./tables";

async function purgeWorkspaceProjects(
  transaction: Transaction,
  workspaceId: string,
  isExpired: SQL,
): Promise<number> {
  await lockWorkspace(transaction, workspaceId);
  const purgedProjects = await transaction
    .delete(projects)
    .where(and(eq(projects.workspaceId, workspaceId), isExpired))
    .returning({ id: projects.id });
  // A restore can commit while this transaction waits for the lock.
  if (purgedProjects.length === 0) return 0;

  const firstRevision = await allocateRevisions(
    transaction,
    workspaceId,
    purgedProjects.length,
  );
  await transaction.insert(projectTombstones).values(
    purgedProjects.map(({ id }, index) => ({
      workspaceId,
      id,
      revision: firstRevision + index,
    })),
  );
  return purgedProjects.length;
}

/** Replaces each project past its retention, and everything under it, with a tombstone. Resolves to their number. */
export async function purgeDeletedProjects(
  database: Database,
  now: Date,
): Promise<number> {
  const isExpired = lt(
    projects.deletedAt,
    subDays(now, PROJECT_RETENTION_DAYS).toISOString(),
  );
  const affectedWorkspaces = await database
    .selectDistinct({ id: projects.workspaceId })
    .from(projects)
    .where(isExpired);

  let purgedCount = 0;
  for (const { id } of affectedWorkspaces) {
    purgedCount += await database.transaction((transaction) =>
      purgeWorkspaceProjects(transaction, id, isExpired),
    );
  }
  return purgedCount;
}
