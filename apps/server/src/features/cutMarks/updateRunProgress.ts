import { and, countDistinct, eq, inArray, isNull, sql } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { readRecords, writeRecords } from "../sync/recordQueries";
import type { StoredRecord } from "../sync/storedRecord";
import { cutMarks } from "./tables";

function listAffectedRunIds(changedRecords: StoredRecord[]): string[] {
  const runIds = new Set<string>();
  for (const { entityType, id, parentId } of changedRecords) {
    if (entityType === "runProgress") runIds.add(id);
    if (entityType === "cutMark" && parentId) runIds.add(parentId);
  }
  return [...runIds];
}

/** A cut that several members marked counts once. */
async function countDoneCuts(
  transaction: Transaction,
  workspaceId: string,
  runIds: string[],
): Promise<Map<string, number>> {
  const rows = await transaction
    .select({
      runId: cutMarks.parentId,
      cutCount: countDistinct(
        sql`(${cutMarks.sheetIndex}, ${cutMarks.cutOrder})`,
      ),
    })
    .from(cutMarks)
    .where(
      and(
        eq(cutMarks.workspaceId, workspaceId),
        inArray(cutMarks.parentId, runIds),
        isNull(cutMarks.deletedAt),
      ),
    )
    .groupBy(cutMarks.parentId);
  return new Map(rows.map(({ runId, cutCount }) => [runId, cutCount]));
}

/** Derives `doneCutCount` again for each run that the written `changedRecords` affect. */
export async function updateRunProgress(
  transaction: Transaction,
  workspaceId: string,
  changedRecords: StoredRecord[],
): Promise<void> {
  const runIds = listAffectedRunIds(changedRecords);
  if (runIds.length === 0) return;

  const doneCutCounts = await countDoneCuts(transaction, workspaceId, runIds);
  const progressRecords = await readRecords(
    transaction,
    workspaceId,
    runIds.map((id) => ({ entityType: "runProgress", id })),
  );
  await writeRecords(
    transaction,
    workspaceId,
    progressRecords.map((record) => ({
      ...record,
      values: {
        ...record.values,
        doneCutCount: doneCutCounts.get(record.id) ?? 0,
      },
    })),
  );
}
