import type { RunContent } from "@sheetwright/core/records/runContent";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { requireMember } from "../workspaces/access";
import type { MemberKey } from "../workspaces/memberOwnership";
import { memberships } from "../workspaces/tables";
import { runContents } from "./tables";

const MISSING_RUN_MESSAGE = "This run is no longer available.";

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
