import type { RunContent } from "@sheetwright/core/records/runContent";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { type MemberKey, requireMember } from "../workspaces/access";
import { runContents } from "./tables";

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
  if (!row) throw new ApiError("not_found", "This run is no longer available.");
  return row.content;
}
