import type { Continuation } from "@sheetwright/core/records/runContent";
import { and, desc, eq, inArray, isNull, sql } from "drizzle-orm";
import type { Executor } from "../../database/database";
import { IS_RUN_CONTENT } from "./joinConditions";
import { runContents, runs } from "./tables";

/** Resolves to what its newest live continuation leaves of each continued run among `runIds`, by run ID. */
export async function findContinuations(
  executor: Executor,
  workspaceId: string,
  runIds: string[],
): Promise<Map<string, Continuation>> {
  const rows = await executor
    .selectDistinctOn([runs.parentRunId], {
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
    rows.flatMap(({ runId, continuation }) =>
      runId && continuation ? [[runId, continuation]] : [],
    ),
  );
}
