import { mergeContinuations } from "@sheetwright/core/recuts/mergeContinuations";
import {
  buildSharedContent,
  type SharedRun,
} from "@sheetwright/core/share/sharedRun";
import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "../../database/database";
import { projects } from "../projects/tables";
import { listLaterContinuations } from "../runs/findContinuations";
import { IS_LIVE_RUN_PROJECT, IS_RUN_CONTENT } from "../runs/joinConditions";
import { runContents, runs } from "../runs/tables";
import { IS_LINKED_RUN } from "./service";
import { shareLinks } from "./tables";

const TOKEN_PATTERN = /^[\da-f]+$/;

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
      workspaceId: runs.workspaceId,
      runId: runs.id,
    })
    .from(shareLinks)
    .innerJoin(runs, IS_LINKED_RUN)
    .innerJoin(projects, IS_LIVE_RUN_PROJECT)
    .innerJoin(runContents, IS_RUN_CONTENT)
    .where(and(eq(shareLinks.token, token), isNull(shareLinks.revokedAt)));
  if (!row) return null;

  const { workspaceId, runId, content, ...run } = row;
  const [continuation, ...laterContinuations] = await listLaterContinuations(
    database,
    workspaceId,
    runId,
  );
  return {
    ...run,
    content: buildSharedContent(content),
    continuation: mergeContinuations(runId, continuation, laterContinuations),
  };
}
