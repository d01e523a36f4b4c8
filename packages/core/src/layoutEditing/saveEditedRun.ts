import type { CutType } from "@sheetwright/solver/model/job";
import { getRunProgressCollection } from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { RunContent } from "../records/runContent";
import { isPartialRun } from "../recuts/linkedRuns";
import { loadRunGroup } from "../recuts/loadRunGroup";
import { replaceRun } from "../recuts/replaceRun";
import { buildRunContent } from "../runs/buildRunContent";
import { saveRun } from "../runs/saveRun";
import { buildCancelChanges } from "../workshop/workshopChanges";
import { type DraftSheet, mergeSheets } from "./draftSheet";

interface EditedRun {
  id: string;
  projectId: string;
  parentRun: Run;
  parentContent: RunContent;
  sheets: readonly DraftSheet[];
  /** The parent's, or `nested` for a layout that cannot be sawn. */
  cutType: CutType;
}

function buildEditedContent({
  parentContent,
  sheets,
  cutType,
}: EditedRun): RunContent {
  const { snapshot, unplacedParts, recut } = parentContent;
  const content = {
    ...parentContent,
    ...buildRunContent(
      { ...snapshot, cutType },
      { patterns: mergeSheets(sheets), unplacedParts },
    ),
  };
  const isOnNewSheet = content.snapshot.remnants.length === 0;
  return recut && isOnNewSheet
    ? { ...content, recut: { ...recut, offcut: null } }
    : content;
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

/**
 * Stores `sheets` as a new run with its parent's snapshot and rebuilt cuts and offcuts. The edit of a
 * partial run replaces it. Rejects with a RangeError when `sheets` is not a valid layout for `cutType`.
 */
export async function saveEditedRun(
  store: RecordStore,
  editedRun: EditedRun,
): Promise<void> {
  const { id, projectId, parentRun, sheets } = editedRun;
  const usesNewSheet = sheets
    .slice(parentRun.sheetsUsed)
    .some(({ groups }) => groups.length > 0);
  const values = {
    id,
    projectId,
    content: buildEditedContent(editedRun),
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
