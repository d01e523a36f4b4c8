import { buildUndoChanges } from "@sheetwright/core/records/changes";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";

/** Commits `changes` and shows `message` in a toast whose Undo reverses them. Rejects when the write fails. */
export async function commitWithUndo(
  store: RecordStore,
  changes: RecordChange[],
  message: string,
): Promise<void> {
  const undoChanges = (): Promise<boolean> =>
    runUserAction(() =>
      store.commitChanges(buildUndoChanges(changes, new Date())),
    );

  await store.commitChanges(changes);
  showToast(message, { action: { label: "Undo", onPress: undoChanges } });
}
