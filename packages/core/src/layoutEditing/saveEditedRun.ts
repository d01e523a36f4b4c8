import { getRunProgressCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { RunContent } from "../records/runContent";
import { isPartialRun } from "../recuts/linkedRuns";
import { loadRunGroup } from "../recuts/loadRunGroup";
import { replaceRun } from "../recuts/replaceRun";
import { saveRun } from "../runs/saveRun";
import { buildCancelChanges } from "../workshop/workshopChanges";
import type { DraftSheet } from "./draftSheet";

interface EditedRun {
  id: string;
  projectId: string;
  parentRun: Run;
  sheets: readonly DraftSheet[];
  /** The result of `buildEditedContent` for `sheets`. */
  content: RunContent;
}

/** Returns a run that was started but never cut to draft, so that its edit can claim its remnants. */
async function loadCancelChanges(
  store: RecordStore,
  projectId: string,
  runId: string,
): Promise<RecordChange[]> {
  const progressRecords = await store.loadRecords(
    getRunProgressCollection(projectId),
  );
  if (!progressRecords.some(({ id }) => id === runId)) return [];

  const group = await loadRunGroup(store, projectId, runId);
  return group?.run.marks.length === 0
    ? buildCancelChanges(group.run, new Date())
    : [];
}

/** Stores an edit as a new run. The edit of a partial run replaces it. */
export async function saveEditedRun(
  store: RecordStore,
  { id, projectId, parentRun, sheets, content }: EditedRun,
): Promise<void> {
  const usesNewSheet = sheets
    .slice(parentRun.sheetsUsed)
    .some(({ groups }) => groups.length > 0);
  const values = {
    id,
    projectId,
    content,
    isSheetCountMinimal: parentRun.isSheetCountMinimal && !usesNewSheet,
  };
  if (isPartialRun(parentRun))
    return replaceRun(store, { ...values, replacedRun: parentRun });

  await saveRun(
    store,
    {
      ...values,
      kind: "edited",
      parentRunId: parentRun.id,
      plan: parentRun.plan,
      inputsHash: parentRun.inputsHash,
      stopReason: parentRun.stopReason,
    },
    await loadCancelChanges(store, projectId, parentRun.id),
  );
}
