import type { Continuation } from "@sheetwright/core/records/runContent";
import {
  buildSharedContent,
  type SharedRun,
} from "@sheetwright/core/share/sharedRun";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "../../database/database";
import { projects } from "../projects/tables";
import { IS_LIVE_RUN_PROJECT, IS_RUN_CONTENT } from "../runs/joinConditions";
import { runContents, runs } from "../runs/tables";
import { IS_LINKED_RUN } from "./service";
import { shareLinks } from "./tables";

const TOKEN_PATTERN = /^[\da-f]+$/;

/** Reads it from the newest live run that continues `runId`. */
async function findContinuation(
  database: Database,
  { workspaceId, runId }: Record<"workspaceId" | "runId", string>,
): Promise<Continuation | undefined> {
  const rows = await database
    .select({
      continuation: sql<Continuation | null>`${runContents.content} -> 'continuation'`,
    })
    .from(runs)
    .innerJoin(runContents, IS_RUN_CONTENT)
    .where(
      and(
        eq(runs.workspaceId, workspaceId),
        eq(runs.parentRunId, runId),
        eq(runs.kind, "continuation"),
        isNull(runs.deletedAt),
      ),
    )
    .orderBy(desc(runs.number))
    .limit(1);
  return rows.at(0)?.continuation ?? undefined;
}

/** Resolves to null when `token` is unknown or revoked, and when its run or project is deleted. */
export async function findSharedRun(
  database: Database,
  token: string,
): Promise<SharedRun | null> {
  if (!TOKEN_PATTERN.test(token)) return null;

  const [row] = await database
    .select({
      projectName: projects.name,
      unit: projects.unit,
      runNumber: runs.number,
      content: runContents.content,
      runKey: { workspaceId: runs.workspaceId, runId: runs.id },
    })
    .from(shareLinks)
    .innerJoin(runs, IS_LINKED_RUN)
    .innerJoin(projects, IS_LIVE_RUN_PROJECT)
    .innerJoin(runContents, IS_RUN_CONTENT)
    .where(and(eq(shareLinks.token, token), isNull(shareLinks.revokedAt)));
  if (!row) return null;

  const { runKey, content, ...run } = row;
  return {
    ...run,
    content: buildSharedContent(content),
    continuation: await findContinuation(database, runKey),
  };
}
