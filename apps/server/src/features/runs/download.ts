import {
  type RunResponse,
  runResponseSchema,
} from "@sheetwright/core/api/runs";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { getRunStatus } from "@sheetwright/core/workshop/runStatus";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { runProgress } from "../cutMarks/tables";
import { requireMember } from "../workspaces/access";
import type { MemberKey } from "../workspaces/memberOwnership";
import { memberships } from "../workspaces/tables";
import { runContents, runs } from "./tables";

const MISSING_RUN_MESSAGE = "This run is no longer available.";

export async function getRun(
  database: Database,
  member: MemberKey,
  runId: string,
): Promise<RunResponse> {
  await requireMember(database, member);
  const [row] = await database
    .select({ run: runs, progress: runProgress })
    .from(runs)
    .leftJoin(
      runProgress,
      and(
        eq(runProgress.workspaceId, runs.workspaceId),
        eq(runProgress.id, runs.id),
      ),
    )
    .where(and(eq(runs.workspaceId, member.workspaceId), eq(runs.id, runId)));
  if (!row) throw new ApiError("not_found", MISSING_RUN_MESSAGE);
  return runResponseSchema.parse({
    ...row.run,
    projectId: row.run.parentId,
    status: getRunStatus(row.progress ?? undefined),
  });
}

export async function getRunContent(
  database: Database,
  member: MemberKey,
  runId: string,
): Promise<RunContent> {
  await requireMember(database, member);
  const [row] = await database
    .select({ content: runContents.content })
    .from(runContents)
    .where(
      and(
        eq(runContents.workspaceId, member.workspaceId),
        eq(runContents.runId, runId),
      ),
    );
  if (!row) throw new ApiError("not_found", MISSING_RUN_MESSAGE);
  return row.content;
}

/** Returns the ID of the workspace, among those of `userId`, that has the run. */
export async function getRunWorkspaceId(
  database: Database,
  userId: string,
  runId: string,
): Promise<string> {
  const [row] = await database
    .select({ workspaceId: runContents.workspaceId })
    .from(runContents)
    .innerJoin(
      memberships,
      eq(memberships.workspaceId, runContents.workspaceId),
    )
    .where(and(eq(memberships.userId, userId), eq(runContents.runId, runId)));
  if (!row) throw new ApiError("not_found", MISSING_RUN_MESSAGE);
  return row.workspaceId;
}
