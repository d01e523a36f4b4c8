import { randomUUID } from "node:crypto";
import { and, eq, inArray, isNull } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { users } from "../accounts/tables";
import type { PushContext } from "./applyOperation";
import type { Conflict } from "./detectConflicts";
import type { StoredRecord } from "./storedRecord";
import { syncConflicts } from "./tables";
import type { WorkingSet } from "./workingSet";

/** Keeps one open deletion conflict per record, however many edits reach it. */
async function removeRepeatedDeletions(
  transaction: Transaction,
  workspaceId: string,
  conflicts: Conflict[],
): Promise<Conflict[]> {
  const openConflicts = await transaction
    .select({ entityId: syncConflicts.entityId })
    .from(syncConflicts)
    .where(
      and(
        eq(syncConflicts.workspaceId, workspaceId),
        eq(syncConflicts.kind, "deletion"),
        isNull(syncConflicts.deletedAt),
      ),
    );
  const deletionsByEntityId = new Map(
    conflicts
      .filter(({ kind }) => kind === "deletion")
      .map((conflict) => [conflict.entityId, conflict]),
  );
  for (const { entityId } of openConflicts)
    deletionsByEntityId.delete(entityId);
  return [
    ...conflicts.filter(({ kind }) => kind !== "deletion"),
    ...deletionsByEntityId.values(),
  ];
}

/** `fieldAuthors` has no foreign key, so it can name an account that was deleted. */
async function clearDeletedAuthors(
  transaction: Transaction,
  conflicts: Conflict[],
): Promise<Conflict[]> {
  const authorIds = new Set(
    conflicts
      .flatMap(({ keptBy, replacedBy }) => [keptBy, replacedBy])
      .filter((id) => id !== null),
  );
  const authors = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, [...authorIds]));
  const findAuthorId = (userId: string | null): string | null =>
    authors.find(({ id }) => id === userId)?.id ?? null;
  return conflicts.map((conflict) => ({
    ...conflict,
    keptBy: findAuthorId(conflict.keptBy),
    replacedBy: findAuthorId(conflict.replacedBy),
  }));
}

function buildConflictRecord(
  workingSet: WorkingSet,
  conflict: Conflict,
  { userId, timestamp }: PushContext,
): StoredRecord {
  const record = workingSet.getRecord({
    entityType: conflict.entityType,
    id: conflict.entityId,
  });
  const project = record && workingSet.findProject(record);
  return {
    entityType: "syncConflict",
    id: randomUUID(),
    parentId: null,
    values: { ...conflict, projectId: project?.id ?? null, deletedAt: null },
    fieldAuthors: {},
    createdAt: timestamp,
    updatedAt: timestamp,
    createdBy: userId,
  };
}

/** Converts the conflicts of one push to the records that report them to the devices. */
export async function buildConflictRecords(
  transaction: Transaction,
  workingSet: WorkingSet,
  conflicts: Conflict[],
  context: PushContext,
): Promise<StoredRecord[]> {
  if (conflicts.length === 0) return [];

  const newConflicts = await removeRepeatedDeletions(
    transaction,
    context.workspaceId,
    conflicts,
  );
  return (await clearDeletedAuthors(transaction, newConflicts)).map(
    (conflict) => buildConflictRecord(workingSet, conflict, context),
  );
}
