import type { FeedRecord } from "@sheetwright/core/api/sync";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { runs } from "../runs/tables";
import {
  combineQueries,
  type JsonRecordRow,
  parseRecordRow,
  selectRecords,
} from "../sync/recordQueries";
import { buildFeedRecord } from "../sync/storedRecord";
import { requireMember } from "../workspaces/access";
import type { MemberKey } from "../workspaces/memberOwnership";
import { memberships } from "../workspaces/tables";
import { projects } from "./tables";

/** Resolves to the workspace's projects and the latest run of each: all that the project list shows. */
export async function listProjectRecords(
  database: Database,
  member: MemberKey,
): Promise<FeedRecord[]> {
  await requireMember(database, member);

  const { workspaceId } = member;
  const latestRunIds = database
    .selectDistinctOn([runs.parentId], { id: runs.id })
    .from(runs)
    .where(and(eq(runs.workspaceId, workspaceId), isNull(runs.deletedAt)))
    .orderBy(runs.parentId, desc(runs.number));
  const { rows } = await database.execute<JsonRecordRow>(
    combineQueries([
      selectRecords("project", workspaceId, sql`true`),
      selectRecords("run", workspaceId, sql`id in ${latestRunIds}`),
    ]),
  );
  return rows.map((row) => buildFeedRecord(parseRecordRow(row)));
}

/** Resolves to the ID of the workspace, among those of `userId`, that has the project. */
export async function getProjectWorkspaceId(
  database: Database,
  userId: string,
  projectId: string,
): Promise<string> {
  const [row] = await database
    .select({ workspaceId: projects.workspaceId })
    .from(projects)
    .innerJoin(memberships, eq(memberships.workspaceId, projects.workspaceId))
    .where(and(eq(memberships.userId, userId), eq(projects.id, projectId)));
  if (!row)
    throw new ApiError("not_found", "This project is no longer available.");
  return row.workspaceId;
}
