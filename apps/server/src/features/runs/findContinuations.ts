import type { Continuation } from "@sheetwright/core/records/runContent";
import { and, desc, eq, inArray, isNull, sql } from "drizzle-orm";
import type { Executor } from "../../database/database";
import { IS_RUN_CONTENT } from "./joinConditions";
import { runContents, runs } from "./tables";

interface NextRun {
  id: string;
  continuation: Continuation;
}

/** Resolves to the newest live continuation of each continued run among `runIds`, by run ID. */
export async function findContinuations(
  executor: Executor,
  workspaceId: string,
  runIds: string[],
): Promise<Map<string, NextRun>> {
  const rows = await executor
    .selectDistinctOn([runs.parentRunId], {
      id: runs.id,
      runId: runs.parentRunId,
      continuation: sql<Continuation | null>`${runContents.content} -> 'continuation'`,
    })
    .from(runs)
    .innerJoin(runContents, IS_RUN_CONTENT)
    .where(
      and(
        eq(runs.workspaceId, workspaceId),
        inArray(runs.parentRunId, runIds),
        eq(runs.kind, "continuation"),
        isNull(runs.deletedAt),
      ),
    )
    .orderBy(runs.parentRunId, desc(runs.number));
  return new Map(
    rows.flatMap(({ id, runId, continuation }) =>
      runId && continuation ? [[runId, { id, continuation }]] : [],
    ),
  );
}

/** Resolves to the continuation of `runId`, then the continuation of that one, and so on. */
export async function listLaterContinuations(
  executor: Executor,
  workspaceId: string,
  runId: string,
): Promise<Continuation[]> {
  const nextRuns = await findContinuations(executor, workspaceId, [runId]);
  const nextRun = nextRuns.get(runId);
  if (!nextRun) return [];
  return [
    nextRun.continuation,
    ...(await listLaterContinuations(executor, workspaceId, nextRun.id)),
  ];
}
