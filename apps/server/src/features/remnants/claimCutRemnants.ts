import type { SyncOperation } from "@sheetwright/core/records/operation";
import {
  findLayoutIndex,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import { and, eq, gte, inArray, isNull, like, min, or, sql } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { cutMarks } from "../cutMarks/tables";
import { listSheetProgress } from "../cutMarks/updateRunProgress";
import { IS_RUN_CONTENT } from "../runs/joinConditions";
import { runContents, runs } from "../runs/tables";
import type { PushContext } from "../sync/applyOperation";
import { readRecords, writeRecords } from "../sync/recordQueries";
import type { StoredRecord } from "../sync/storedRecord";

interface Claim {
  usedByProjectId: string;
  usedByRunId: string;
  usedSheetIndex: number;
}

/** Resolves to the runs that have received the first mark of a sheet in this push. */
async function listNewlyCutRunIds(
  transaction: Transaction,
  { workspaceId, timestamp }: PushContext,
  changedRecords: StoredRecord[],
): Promise<string[]> {
  const runIds = changedRecords.flatMap(({ entityType, parentId }) =>
    entityType === "cutMark" && parentId ? parentId : [],
  );
  if (runIds.length === 0) return [];

  const rows = await transaction
    .selectDistinct({ runId: cutMarks.parentId })
    .from(cutMarks)
    .where(
      and(
        eq(cutMarks.workspaceId, workspaceId),
        inArray(cutMarks.parentId, [...new Set(runIds)]),
        isNull(cutMarks.deletedAt),
      ),
    )
    .groupBy(cutMarks.parentId, cutMarks.sheetIndex)
    .having(gte(min(cutMarks.createdAt), timestamp));
  return rows.map(({ runId }) => runId);
}

/** Resolves to the marked runs that are planned on a remnant that this push has released. */
async function listLosingRunIds(
  transaction: Transaction,
  workspaceId: string,
  operations: SyncOperation[],
  changedRecords: StoredRecord[],
): Promise<string[]> {
  const releasedIds = new Set(
    operations
      .filter(({ previousValues }) => previousValues?.usedByRunId)
      .map(({ entityId }) => entityId),
  );
  const remnants = changedRecords.filter(
    ({ id, values }) => releasedIds.has(id) && values.usedByRunId === null,
  );
  if (remnants.length === 0) return [];

  // No index leads from a remnant to its runs. Only runs with a later mark can have cut it.
  const [firstCreatedAt] = remnants.map(({ createdAt }) => createdAt).sort();
  const markedRuns = await transaction
    .selectDistinct({ runId: cutMarks.parentId })
    .from(cutMarks)
    .where(
      and(
        eq(cutMarks.workspaceId, workspaceId),
        gte(cutMarks.createdAt, firstCreatedAt),
      ),
    );
  const rows = await transaction
    .select({ runId: runContents.runId })
    .from(runContents)
    .where(
      and(
        eq(runContents.workspaceId, workspaceId),
        inArray(
          runContents.runId,
          markedRuns.map(({ runId }) => runId),
        ),
        or(
          ...remnants.map(({ id }) =>
            like(sql`${runContents.content}::text`, `%${id}%`),
          ),
        ),
      ),
    );
  return rows.map(({ runId }) => runId);
}

/** Resolves to a claim for each remnant on which one of `runIds` has a live mark, by remnant ID. */
async function indexClaims(
  transaction: Transaction,
  workspaceId: string,
  runIds: string[],
): Promise<Map<string, Claim>> {
  const markedSheets = await listSheetProgress(
    transaction,
    workspaceId,
    runIds,
  );
  const rows = await transaction
    .select({
      id: runs.id,
      projectId: runs.parentId,
      content: runContents.content,
    })
    .from(runs)
    .innerJoin(runContents, IS_RUN_CONTENT)
    .where(and(eq(runs.workspaceId, workspaceId), inArray(runs.id, runIds)));

  const claims = new Map<string, Claim>();
  for (const { id, projectId, content } of rows) {
    const layouts = resolveLayouts(content);
    for (const { runId, sheetIndex } of markedSheets) {
      const remnantId =
        layouts[findLayoutIndex(layouts, sheetIndex)]?.remnantId;
      if (runId !== id || !remnantId) continue;
      claims.set(remnantId, {
        usedByProjectId: projectId,
        usedByRunId: runId,
        usedSheetIndex: sheetIndex,
      });
    }
  }
  return claims;
}

/**
 * Gives each remnant that is free although a run has cut it to that run. A device cannot: its
 * marks can arrive after a release, and a run can cut a remnant whose claim it has lost.
 */
export async function claimCutRemnants(
  transaction: Transaction,
  context: PushContext,
  operations: SyncOperation[],
  changedRecords: StoredRecord[],
): Promise<void> {
  const { workspaceId } = context;
  const runIds = [
    ...(await listNewlyCutRunIds(transaction, context, changedRecords)),
    ...(await listLosingRunIds(
      transaction,
      workspaceId,
      operations,
      changedRecords,
    )),
  ];
  if (runIds.length === 0) return;
  const claims = await indexClaims(transaction, workspaceId, runIds);
  if (claims.size === 0) return;

  const remnants = await readRecords(
    transaction,
    workspaceId,
    [...claims.keys()].map((id) => ({ entityType: "remnant", id })),
  );
  await writeRecords(
    transaction,
    workspaceId,
    remnants
      .filter(({ values }) => values.usedByRunId === null)
      .map((remnant) => ({
        ...remnant,
        values: { ...remnant.values, ...claims.get(remnant.id) },
      })),
  );
}
