import { buildRestoreChange } from "../records/changes";
import {
  getRunCollection,
  getRunProgressCollection,
  REMNANTS,
} from "../records/collections";
import type { RecordChange } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import { loadStoredRuns, type StoredRun } from "../recuts/loadRunGroup";
import { sortRuns } from "../runs/sortRuns";
import { ignoreCorruption } from "../storage/storageError";
import { buildClaimChange, listRunRemnants } from "./runRemnants";

/** Resolves to the started runs of `projectId`, oldest first. */
async function loadStartedRuns(
  store: RecordStore,
  projectId: string,
): Promise<StoredRun[]> {
  const runs = (await store.loadRecords(getRunCollection(projectId))).filter(
    isLiveRecord,
  );
  const progressRecords = (
    await store.loadRecords(getRunProgressCollection(projectId))
  ).filter(isLiveRecord);
  const startedRuns = sortRuns(runs).filter((run) =>
    progressRecords.some(({ id }) => id === run.id),
  );
  return loadStoredRuns(store, projectId, startedRuns, runs);
}

/** Resolves to the changes that return to the started runs of a restored project the remnants that are still free. */
export async function loadProjectClaimChanges(
  store: RecordStore,
  projectId: string,
): Promise<RecordChange[]> {
  // A corrupt collection must not prevent the restore.
  const runs = await loadStartedRuns(store, projectId).catch(ignoreCorruption);
  const changes: RecordChange[] = [];
  for (const run of runs ?? []) {
    for (const runRemnant of listRunRemnants(run)) {
      const { remnant, problem } = runRemnant;
      if (changes.some(({ entityId }) => entityId === remnant.id)) continue;

      // Releasing an offcut that only a recut had added to the library deletes it.
      const isReleasedOffcut =
        problem === "deleted" && run.recut?.offcut?.wasKept === false;
      if (isReleasedOffcut)
        changes.push(buildRestoreChange(REMNANTS, remnant.id));
      if (isReleasedOffcut || (!problem && remnant.usedByRunId === null))
        changes.push(buildClaimChange(run, runRemnant));
    }
  }
  return changes;
}
