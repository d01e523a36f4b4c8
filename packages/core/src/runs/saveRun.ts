import { buildCreateChange } from "../records/changes";
import { getRunCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { RunContent } from "../records/runContent";
import { sortRuns } from "./sortRuns";
import { summarizeRun } from "./summarizeRun";

/** A finished run that is not stored yet. */
export interface UnsavedRun
  extends Pick<
    Run,
    | "id"
    | "kind"
    | "parentRunId"
    | "originalRunId"
    | "plan"
    | "inputsHash"
    | "stopReason"
    | "isSheetCountMinimal"
  > {
  projectId: string;
  content: RunContent;
}

/**
 * Stores `run` as its project's next run. The content is written first, so a stored
 * run always has one. After a `StorageError` the same call can be repeated.
 * `relatedChanges` are committed atomically with the run.
 */
export async function saveRun(
  store: RecordStore,
  { id, projectId, content, ...values }: UnsavedRun,
  relatedChanges: RecordChange[] = [],
): Promise<void> {
  const collection = getRunCollection(projectId);
  await store.storage.writeRunContent(id, content);
  const lastRun = sortRuns(await store.loadRecords(collection)).at(-1);
  await store.commitChanges([
    buildCreateChange(collection, id, {
      ...values,
      ...summarizeRun(content),
      number: (lastRun?.number ?? 0) + 1,
    }),
    ...relatedChanges,
  ]);
}
