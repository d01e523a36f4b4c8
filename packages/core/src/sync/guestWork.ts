import { isRunUpload } from "../api/sync";
import { listPendingCalculations } from "../plans/calculations";
import { listRestorableProjects } from "../projects/deletedProjects";
import { PROJECTS, WORKSPACE_SETTINGS } from "../records/collections";
import type { SyncOperation } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import { RecordStore } from "../records/recordStore";
import { GUEST_NAMESPACE } from "./namespaces";
import {
  listOperations,
  removeOperations,
  replaceOperations,
} from "./outboxOperations";
import { findProjectId, loadAncestors } from "./projectOwnership";
import type { SyncDevice } from "./syncSession";

/** A guest has no server records: all of their work is in the outbox. */
export function openGuestStore(device: SyncDevice): Promise<RecordStore> {
  return RecordStore.open({
    ...device,
    namespace: GUEST_NAMESPACE,
    userId: null,
  });
}

/** Must run before the guest's calculation leaves their outbox, which until then shows that the trial is used. */
async function recordTrialRun(store: RecordStore): Promise<void> {
  const [trial] = listPendingCalculations(store.state.getState().outbox);
  if (trial) await store.storage.writeTrialRunId(trial.runId);
}

/** Does for a guest what the server's purge does for a workspace. */
export async function purgeExpiredGuestProjects(
  store: RecordStore,
  now: Date,
): Promise<void> {
  const expiredProjects = (await store.loadRecords(PROJECTS)).filter(
    (project) =>
      !isLiveRecord(project) &&
      listRestorableProjects([project], now).length === 0,
  );
  if (expiredProjects.length === 0) return;
  await recordTrialRun(store);

  const expiredIds = new Set<string | null>(
    expiredProjects.map(({ id }) => id),
  );
  const operations = listOperations(store.state.getState().outbox);
  const state = await loadAncestors(store, operations);
  const isExpired = (operation: SyncOperation): boolean =>
    expiredIds.has(findProjectId(state, operation));

  for (const { entityId } of operations.filter(isRunUpload).filter(isExpired)) {
    await store.storage.removeRunContent(entityId);
  }
  await store.storage.removeOrphanedQuoteDrafts();
  // The projects go last, so that a repeat after a crash still finds their records.
  await removeOperations(
    store,
    (operation) => operation.entityType !== "project" && isExpired(operation),
  );
  await removeOperations(store, isExpired);
}

/**
 * Merges the guest's changes of currency into the creation of the settings, which a workspace
 * that has settings ignores. As updates they would put all of its prices in another currency.
 */
async function mergeCurrencyChanges(store: RecordStore): Promise<void> {
  const currency = (await store.loadRecords(WORKSPACE_SETTINGS)).at(
    0,
  )?.currency;
  await replaceOperations(store, (operation) => {
    const { entityType, previousValues, changedValues } = operation;
    if (entityType !== "workspaceSettings" || !changedValues.currency)
      return operation;
    if (previousValues !== null) return null;
    return changedValues.currency === currency
      ? operation
      : { ...operation, changedValues: { ...changedValues, currency } };
  });
}

/**
 * Moves the guest's outbox and run contents to `namespace`, with the same IDs. It must complete
 * before that workspace syncs. Repeating it after a crash completes the move and adds nothing.
 */
export async function adoptGuestWork(
  device: SyncDevice,
  namespace: string,
): Promise<void> {
  const guestKeys = await device.documents.listDocumentKeys(
    `${GUEST_NAMESPACE}/`,
  );
  if (guestKeys.length === 0) return;

  const guestStore = await openGuestStore(device);
  await recordTrialRun(guestStore);
  await mergeCurrencyChanges(guestStore);
  await device.tabs.runExclusive(GUEST_NAMESPACE, () =>
    device.tabs.runExclusive(namespace, () =>
      device.documents.moveDocuments(`${GUEST_NAMESPACE}/`, `${namespace}/`),
    ),
  );
}
