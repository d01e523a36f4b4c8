import { getFieldGroup } from "@sheetwright/core/records/changes";
import type { SyncOperation } from "@sheetwright/core/records/operation";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { pick } from "es-toolkit/object";
import type { Transaction } from "../../database/database";
import { cutMarks } from "../cutMarks/tables";
import type { WorkingSet } from "../sync/workingSet";
import { remnants } from "./tables";

const CLAIM_FIELD_NAMES = getFieldGroup("usedByRunId");

function changesClaim({
  entityType,
  previousValues,
  changedValues,
}: SyncOperation): boolean {
  return (
    entityType === "remnant" &&
    previousValues !== null &&
    CLAIM_FIELD_NAMES.some((fieldName) => fieldName in changedValues)
  );
}

/** Among the remnants whose claim `operations` change, finds those on which the claiming run has a live mark. */
export async function findCutRemnantIds(
  transaction: Transaction,
  workspaceId: string,
  operations: SyncOperation[],
): Promise<Set<string>> {
  const remnantIds = operations
    .filter(changesClaim)
    .map(({ entityId }) => entityId);
  if (remnantIds.length === 0) return new Set();

  const rows = await transaction
    .selectDistinct({ id: remnants.id })
    .from(remnants)
    .innerJoin(
      cutMarks,
      and(
        eq(cutMarks.workspaceId, remnants.workspaceId),
        eq(cutMarks.parentId, remnants.usedByRunId),
        eq(cutMarks.sheetIndex, remnants.usedSheetIndex),
        isNull(cutMarks.deletedAt),
      ),
    )
    .where(
      and(
        eq(remnants.workspaceId, workspaceId),
        inArray(remnants.id, remnantIds),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}

/**
 * Returns `operation` without its claim fields when it may not change them: the first claim
 * to arrive wins, and only its own run releases it, before the first cut. The loser is
 * not rejected, because its device learns the outcome from the feed.
 */
export function omitLostClaim(
  operation: SyncOperation,
  workingSet: WorkingSet,
  cutRemnantIds: Set<string>,
): SyncOperation {
  if (!changesClaim(operation)) return operation;

  const { entityType, entityId, previousValues, changedValues } = operation;
  const usedByRunId = workingSet.getRecord({ entityType, id: entityId })?.values
    .usedByRunId;
  const isRelease =
    usedByRunId === previousValues?.usedByRunId && !cutRemnantIds.has(entityId);
  if (!usedByRunId || isRelease) return operation;

  const otherFieldNames = Object.keys(changedValues).filter(
    (fieldName) => !CLAIM_FIELD_NAMES.includes(fieldName),
  );
  return {
    ...operation,
    changedValues: pick(changedValues, otherFieldNames),
  };
}
