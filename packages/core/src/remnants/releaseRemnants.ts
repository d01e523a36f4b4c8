import { buildDeleteChange, buildUpdateChange } from "../records/changes";
import { getCutMarkCollection, REMNANTS } from "../records/collections";
import type { RecordChange } from "../records/operation";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import type { Remnant } from "../records/remnant";
import type { Recut } from "../records/runContent";
import { NO_CLAIM } from "./remnantStatus";

/** Clears the claim on `remnant`. An offcut that only the claiming `recut` added to the library leaves it again. */
export function buildUnclaimChanges(
  remnant: Remnant,
  recut: Recut | undefined,
  now: Date,
): RecordChange[] {
  const release = buildUpdateChange(REMNANTS, remnant, NO_CLAIM);
  if (!recut?.offcut || recut.offcut.wasKept || remnant.isKeptByUser)
    return [release];
  return [
    release,
    buildDeleteChange(REMNANTS, { ...remnant, ...NO_CLAIM }, now),
  ];
}

async function loadUnclaimChanges(
  store: RecordStore,
  remnant: Remnant,
  runId: string,
  now: Date,
): Promise<RecordChange[]> {
  const marks = await store.loadRecords(getCutMarkCollection(runId));
  const isCut = marks.some(
    (mark) => isLiveRecord(mark) && mark.sheetIndex === remnant.usedSheetIndex,
  );
  if (isCut) return [];
  const content = await store.storage.readIntactRunContent(runId);
  return buildUnclaimChanges(remnant, content?.recut, now);
}

/** Resolves to the changes that end the reservations of `projectId` and its claims on remnants without marks. */
export async function loadProjectReleaseChanges(
  store: RecordStore,
  projectId: string,
  now: Date,
): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  for (const record of (await store.loadRecords(REMNANTS)).filter(
    isLiveRecord,
  )) {
    const isReserved = record.reservedProjectId === projectId;
    const remnant = isReserved
      ? { ...record, reservedProjectId: null }
      : record;
    if (isReserved) changes.push(buildUpdateChange(REMNANTS, record, remnant));
    if (remnant.usedByProjectId === projectId && remnant.usedByRunId) {
      changes.push(
        ...(await loadUnclaimChanges(store, remnant, remnant.usedByRunId, now)),
      );
    }
  }
  return changes;
}
