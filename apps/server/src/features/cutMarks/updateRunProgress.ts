import { listKeptSheets } from "@sheetwright/core/recuts/continuedRun";
import { countCuts } from "@sheetwright/core/workshop/cutProgress";
import type { CutSheet } from "@sheetwright/core/workshop/cutSheets";
import { sumBy } from "@sheetwright/solver/collections";
import { and, countDistinct, eq, inArray, isNull } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { findContinuations } from "../runs/findContinuations";
import { runContents } from "../runs/tables";
import { readRecords, writeRecords } from "../sync/recordQueries";
import type { StoredRecord } from "../sync/storedRecord";
import { cutMarks } from "./tables";

interface SheetProgress {
  runId: string;
  sheetIndex: number;
  doneCutCount: number;
}

/** Returns the runs whose progress depends on `changedRecords`. */
export function listAffectedRunIds(changedRecords: StoredRecord[]): string[] {
  const runIds = new Set<string>();
  for (const { entityType, id, parentId } of changedRecords) {
    if (entityType === "runProgress") runIds.add(id);
    if (entityType === "cutMark" && parentId) runIds.add(parentId);
  }
  return [...runIds];
}

/** A cut that several members marked counts once. */
export function listSheetProgress(
  transaction: Transaction,
  workspaceId: string,
  runIds: string[],
): Promise<SheetProgress[]> {
  return transaction
    .select({
      runId: cutMarks.parentId,
      sheetIndex: cutMarks.sheetIndex,
      doneCutCount: countDistinct(cutMarks.cutOrder),
    })
    .from(cutMarks)
    .where(
      and(
        eq(cutMarks.workspaceId, workspaceId),
        inArray(cutMarks.parentId, runIds),
        isNull(cutMarks.deletedAt),
      ),
    )
    .groupBy(cutMarks.parentId, cutMarks.sheetIndex);
}

/** Resolves to the kept sheets of each continued run among `runIds`, by run ID. */
async function findKeptSheets(
  transaction: Transaction,
  workspaceId: string,
  runIds: string[],
): Promise<Map<string, CutSheet[]>> {
  const continuations = await findContinuations(
    transaction,
    workspaceId,
    runIds,
  );
  if (continuations.size === 0) return new Map();

  const rows = await transaction
    .select()
    .from(runContents)
    .where(
      and(
        eq(runContents.workspaceId, workspaceId),
        inArray(runContents.runId, [...continuations.keys()]),
      ),
    );
  return new Map(
    rows.map(({ runId, content }) => [
      runId,
      listKeptSheets({
        content,
        continuation: continuations.get(runId)?.continuation,
      }),
    ]),
  );
}

/** Without `keptSheets`, every mark counts and the `cutCount` from the start of the run stays. */
function computeCutCounts(
  markedSheets: SheetProgress[],
  keptSheets: CutSheet[] = [],
): { cutCount?: number; doneCutCount: number } {
  const sumDoneCuts = (sheets: SheetProgress[]): number =>
    sumBy(sheets, ({ doneCutCount }) => doneCutCount);
  if (keptSheets.length === 0)
    return { doneCutCount: sumDoneCuts(markedSheets) };

  const keptIndices = new Set(keptSheets.map(({ sheetIndex }) => sheetIndex));
  return {
    cutCount: countCuts(keptSheets),
    doneCutCount: sumDoneCuts(
      markedSheets.filter(({ sheetIndex }) => keptIndices.has(sheetIndex)),
    ),
  };
}

/**
 * Derives the counts in the progress of `runIds` again. A device cannot, because
 * it can start, mark or continue a run that another has continued meanwhile.
 */
export async function updateRunProgress(
  transaction: Transaction,
  workspaceId: string,
  runIds: string[],
): Promise<void> {
  if (runIds.length === 0) return;

  const markedSheets = await listSheetProgress(
    transaction,
    workspaceId,
    runIds,
  );
  const keptSheets = await findKeptSheets(transaction, workspaceId, runIds);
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
        ...computeCutCounts(
          markedSheets.filter(({ runId }) => runId === record.id),
          keptSheets.get(record.id),
        ),
      },
    })),
  );
}
