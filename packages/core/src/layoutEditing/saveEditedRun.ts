import type { CutType } from "@sheetwright/solver/model/job";
import type { RecordStore } from "../records/recordStore";
import type { Run } from "../records/run";
import type { RunContent } from "../records/runContent";
import { buildRunContent } from "../runs/buildRunContent";
import { saveRun } from "../runs/saveRun";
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

/**
 * Stores `sheets` as a new run with its parent's snapshot and rebuilt cuts and offcuts.
 * Rejects with a RangeError when `sheets` is not a valid layout for `cutType`.
 */
export async function saveEditedRun(
  store: RecordStore,
  { id, projectId, parentRun, parentContent, sheets, cutType }: EditedRun,
): Promise<void> {
  const { snapshot, unplacedParts } = parentContent;
  const usesNewSheet = sheets
    .slice(parentRun.sheetsUsed)
    .some(({ groups }) => groups.length > 0);
  await saveRun(store, {
    id,
    projectId,
    content: buildRunContent(
      { ...snapshot, cutType },
      { patterns: mergeSheets(sheets), unplacedParts },
    ),
    kind: "edited",
    parentRunId: parentRun.id,
    plan: parentRun.plan,
    inputsHash: parentRun.inputsHash,
    stopReason: parentRun.stopReason,
    isSheetCountMinimal: parentRun.isSheetCountMinimal && !usesNewSheet,
  });
}
