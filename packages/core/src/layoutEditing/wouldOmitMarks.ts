import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import { isPartialRun } from "../recuts/linkedRuns";
import { hasCuttingStarted } from "../recuts/startedSheets";

/**
 * Resolves to whether `saveEditedRun` would store an edit of `run` as a copy that lacks its marks.
 * It is false for a partial run, whose edit is rejected once that run is started.
 */
export async function wouldOmitMarks(
  store: RecordStore,
  projectId: string,
  run: Run,
): Promise<boolean> {
  if (isPartialRun(run)) return false;

  const marks = await store.loadRecords(getCutMarkCollection(run.id));
  const progressRecords = await store.loadRecords(
    getRunProgressCollection(projectId),
  );
  return hasCuttingStarted({
    marks: marks.filter(isLiveRecord),
    progress: progressRecords
      .filter(isLiveRecord)
      .find(({ id }) => id === run.id),
  });
}
