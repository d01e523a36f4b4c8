import {
  buildDeleteChange,
  buildRestoreChange,
} from "@sheetwright/core/records/changes";
import type {
  Collection,
  EntityRecord,
  EntityType,
} from "@sheetwright/core/records/entities";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { showToast } from "@/components/showToast";
import { runUserAction } from "@/lib/runUserAction";

/** Deletes `record` and shows `message` in a toast whose Undo restores it. */
export function deleteWithUndo<T extends EntityType>(
  store: RecordStore,
  collection: Collection<T>,
  record: EntityRecord<T>,
  message: string,
): Promise<boolean> {
  const restoreRecord = (): Promise<boolean> =>
    runUserAction(() =>
      store.commitChanges([buildRestoreChange(collection, record.id)]),
    );

  return runUserAction(async () => {
    await store.commitChanges([
      buildDeleteChange(collection, record, new Date()),
    ]);
    showToast(message, { action: { label: "Undo", onPress: restoreRecord } });
  });
}
