import type { OperationResult, PushRequest } from "@sheetwright/core/api/sync";
import type { SyncOperation } from "@sheetwright/core/records/operation";
import type { Transaction } from "../../database/database";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import {
  listAffectedRunIds,
  updateRunProgress,
} from "../cutMarks/updateRunProgress";
import { claimCutRemnants } from "../remnants/claimCutRemnants";
import { findCutRemnantIds, omitLostClaim } from "../remnants/claims";
import { mergeOffcutOperation } from "../remnants/sharedOffcuts";
import { lockWorkspace, requireMember } from "../workspaces/access";
import { applyOperation, type PushContext } from "./applyOperation";
import { buildConflictRecords } from "./conflictRecords";
import type { Conflict } from "./detectConflicts";
import { buildResult, readResults, writeResults } from "./operationResults";
import { writeRecords } from "./recordQueries";
import type { StoredRecord } from "./storedRecord";
import { WorkingSet } from "./workingSet";

interface PushOutcome {
  /** One per operation, in order. */
  results: OperationResult[];
  changedRecords: StoredRecord[];
}

function attemptOperation(
  workingSet: WorkingSet,
  operation: SyncOperation,
  context: PushContext,
): { result: OperationResult; conflicts: Conflict[] } {
  try {
    const conflicts = applyOperation(workingSet, operation, context);
    return { result: buildResult(operation.operationId, null), conflicts };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return {
      result: buildResult(operation.operationId, error.details),
      conflicts: [],
    };
  }
}

/**
 * Applies those of `operations` that have no recorded result. The number of statements does
 * not depend on the number of operations. `transaction` must hold the workspace's lock.
 */
export async function applyOperations(
  transaction: Transaction,
  context: PushContext,
  operations: SyncOperation[],
): Promise<PushOutcome> {
  const { workspaceId } = context;
  const operationIds = operations.map(({ operationId }) => operationId);
  const resultsById = await readResults(transaction, workspaceId, operationIds);
  const workingSet = await WorkingSet.load(
    transaction,
    workspaceId,
    operations,
  );
  const cutRemnantIds = await findCutRemnantIds(
    transaction,
    workspaceId,
    operations,
  );

  const newResults: OperationResult[] = [];
  const conflicts: Conflict[] = [];
  for (const operation of operations) {
    if (resultsById.has(operation.operationId)) continue;
    const attempt = attemptOperation(
      workingSet,
      mergeOffcutOperation(
        omitLostClaim(operation, workingSet, cutRemnantIds),
        workingSet,
      ),
      context,
    );
    resultsById.set(operation.operationId, attempt.result);
    newResults.push(attempt.result);
    conflicts.push(...attempt.conflicts);
  }

  const changedRecords = [
    ...workingSet.listChangedRecords(),
    ...(await buildConflictRecords(
      transaction,
      workingSet,
      conflicts,
      context,
    )),
  ];
  await writeRecords(transaction, workspaceId, changedRecords);
  await updateRunProgress(
    transaction,
    workspaceId,
    listAffectedRunIds(changedRecords),
  );
  await claimCutRemnants(transaction, context, operations, changedRecords);
  await writeResults(transaction, workspaceId, newResults);
  return {
    results: operationIds.flatMap((id) => resultsById.get(id) ?? []),
    changedRecords,
  };
}

export function pushOperations(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  { workspaceId, operations }: PushRequest,
): Promise<OperationResult[]> {
  return database.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await requireMember(transaction, { workspaceId, userId });
    const context = {
      workspaceId,
      userId,
      timestamp: getCurrentTime().toISOString(),
    };
    const { results } = await applyOperations(transaction, context, operations);
    return results;
  });
}
