import { groupBy } from "@sheetwright/solver/collections";
import { isRunUpload } from "../api/sync";
import type { SyncFailure, SyncOperation } from "../records/operation";
import type { RecordStore } from "../records/recordStore";
import { insertProjectCopies, loadLocalCopy } from "./localCopies";
import { listOperations, removeOperations } from "./outboxOperations";
import { findProjectId, loadAncestors } from "./projectOwnership";

export interface Rejection {
  operation: SyncOperation;
  /** Written for users. */
  message: string;
}

function getFailedOperationIds(store: RecordStore): Set<string> {
  const operations = listOperations(store.state.getState().failures);
  return new Set(operations.map(({ operationId }) => operationId));
}

/**
 * Moves rejected operations from the outbox to one failure per project. It must run before
 * the next pull, which can remove the project. Repeating it after a crash adds nothing.
 */
export async function recordRejections(
  store: RecordStore,
  rejections: Rejection[],
): Promise<void> {
  const recordedIds = getFailedOperationIds(store);
  const newRejections = rejections.filter(
    ({ operation }) => !recordedIds.has(operation.operationId),
  );
  const state = await loadAncestors(
    store,
    newRejections.map(({ operation }) => operation),
  );
  const groups = groupBy(newRejections, ({ operation }) =>
    findProjectId(state, operation),
  );

  for (const [projectId, group] of groups) {
    const failure: SyncFailure = {
      id: store.createId(),
      message: group[0].message,
      operations: group.map(({ operation }) => operation),
      localCopy: await loadLocalCopy(store, projectId),
    };
    await store.updateStorage((storage) =>
      storage.outbox.writeFailure(failure),
    );
  }

  const failedIds = getFailedOperationIds(store);
  await removeOperations(store, ({ operationId }) =>
    failedIds.has(operationId),
  );
}

export function discardFailure(
  store: RecordStore,
  failure: SyncFailure,
): Promise<void> {
  return store.updateStorage(async (storage) => {
    for (const { entityId } of failure.operations.filter(isRunUpload)) {
      await storage.removeRunContent(entityId);
    }
    await storage.outbox.removeFailure(failure);
    await storage.removeOrphanedQuoteDrafts();
  });
}

export function discardUnreadableChanges(store: RecordStore): Promise<void> {
  return store.updateStorage((storage) =>
    storage.outbox.removeUnreadableDocuments(),
  );
}

/** Stores the local copy of `failure` as a new project, then removes the failure. */
export async function saveFailureAsCopy(
  store: RecordStore,
  failure: SyncFailure,
): Promise<void> {
  if (!failure.localCopy)
    throw new Error(`Failure ${failure.id} has no localCopy`);
  await insertProjectCopies(store, [failure.localCopy]);
  await store.updateStorage((storage) => storage.outbox.removeFailure(failure));
}
