import { buildUndoChanges } from "@sheetwright/core/records/changes";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { showUndoToast } from "@/components/showUndoToast";

/** Commits `changes` and shows `message` in a toast whose Undo reverses them. Rejects when the write fails. */
export async function commitWithUndo(
  store: RecordStore,
  changes: RecordChange[],
  message: string,
): Promise<void> {
  await store.commitChanges(changes);
  showUndoToast(message, () =>
    store.commitChanges(buildUndoChanges(changes, new Date())),
  );
}
