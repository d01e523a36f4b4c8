import { uniq } from "es-toolkit/array/uniq";
import { buildCreateChange } from "../records/changes";
import {
  BANDS,
  MATERIALS,
  REMNANTS,
  WORKSPACE_SETTINGS,
} from "../records/collections";
import type { Collection } from "../records/entities";
import type { RecordChange, SyncOperation } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import { buildCreateSettingsChange } from "../records/settingsChanges";
import type { DocumentStore } from "../storage/documentStore";
import { ignoreCorruption } from "../storage/storageError";
import {
  insertProjectCopies,
  type LocalCopy,
  loadLocalCopy,
} from "./localCopies";
import { getQuoteDraftPrefix } from "./namespaces";
import { listOperations } from "./outboxOperations";
import { countUnsyncedChanges, listPendingChanges } from "./pendingChanges";
import { findProjectId, loadAncestors } from "./projectOwnership";
import type { LocalWorkspace } from "./workspaceRegistry";

const LIBRARY_COLLECTIONS: Collection[] = [MATERIALS, BANDS, REMNANTS];

/** A workspace that is still on the device, although the user is no longer a member of it. */
export interface RemovedWorkspace {
  id: string;
  /** Null when the device never pulled it. */
  name: string | null;
  unsyncedChangeCount: number;
  /** The projects that hold unsynced changes. */
  localCopies: LocalCopy[];
  /** One create for each material, band and remnant that holds unsynced changes. */
  libraryChanges: RecordChange[];
  /** The unsynced changes that a copy leaves out, written for users. */
  omittedChangeTitles: string[];
}

/** A corrupt collection can no longer be pulled again, so its project is left out. */
async function loadChangedProjects(
  store: RecordStore,
  operations: SyncOperation[],
): Promise<LocalCopy[]> {
  const projectIds = operations
    .filter(
      ({ entityType, changedValues }) =>
        !(entityType === "project" && changedValues.deletedAt),
    )
    .map((operation) => findProjectId(store.state.getState(), operation));
  const localCopies = await Promise.all(
    uniq(projectIds).map((projectId) =>
      loadLocalCopy(store, projectId).catch(ignoreCorruption),
    ),
  );
  return localCopies.filter((localCopy) => localCopy !== null);
}

async function loadLibraryChanges(
  store: RecordStore,
  operations: SyncOperation[],
): Promise<RecordChange[]> {
  const changedIds = new Set(operations.map(({ entityId }) => entityId));
  const changes: RecordChange[] = [];
  for (const collection of LIBRARY_COLLECTIONS) {
    const records = await store.loadRecords(collection).catch(ignoreCorruption);
    for (const record of records ?? []) {
      if (changedIds.has(record.id) && isLiveRecord(record))
        changes.push(buildCreateChange(collection, record.id, record));
    }
  }
  return changes;
}

export async function loadRemovedWorkspace({
  id,
  store,
}: LocalWorkspace): Promise<RemovedWorkspace> {
  const operations = listOperations(store.state.getState().outbox);
  await loadAncestors(store, operations).catch(ignoreCorruption);
  const changedProjects = await loadChangedProjects(store, operations);
  const libraryChanges = await loadLibraryChanges(store, operations);

  const state = store.state.getState();
  const copiedIds = new Set([
    ...changedProjects.map(({ project }) => project.id),
    ...libraryChanges.map(({ entityId }) => entityId),
  ]);
  const omittedChanges = listPendingChanges([
    {
      operations: operations.filter(
        (operation) =>
          !copiedIds.has(findProjectId(state, operation) ?? operation.entityId),
      ),
    },
    ...state.failures.filter(({ localCopy }) => !localCopy),
  ]);
  return {
    id,
    name: state.feed?.workspaceName ?? null,
    unsyncedChangeCount: countUnsyncedChanges(state),
    localCopies: [
      ...changedProjects,
      ...state.failures.flatMap(({ localCopy }) => localCopy ?? []),
    ],
    libraryChanges,
    omittedChangeTitles: omittedChanges.map(({ title }) => title),
  };
}

/** Adds the changed library records and projects of `source`, with their unsaved quotes, to `target`. */
export async function copyUnsyncedWork(
  source: LocalWorkspace,
  target: RecordStore,
  documents: DocumentStore,
): Promise<void> {
  await source.store.reloadState();
  const { libraryChanges, localCopies } = await loadRemovedWorkspace(source);
  const settings = await source.store
    .loadRecords(WORKSPACE_SETTINGS)
    .catch(ignoreCorruption);
  await target.commitChanges([
    // A workspace without a currency takes that of the copied prices.
    ...(settings ?? []).map(buildCreateSettingsChange),
    ...libraryChanges,
  ]);
  await documents.moveDocuments(
    getQuoteDraftPrefix(source.store.namespace),
    getQuoteDraftPrefix(target.namespace),
  );
  await insertProjectCopies(target, localCopies);
}
