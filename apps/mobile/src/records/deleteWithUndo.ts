import { buildDeleteChange } from "@sheetwright/core/records/changes";
import type {
  Collection,
  EntityRecord,
  EntityType,
} from "@sheetwright/core/records/entities";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { runUserAction } from "@/lib/runUserAction";
import { commitWithUndo } from "./commitWithUndo";

/** Deletes `record` and shows `message` in a toast whose Undo restores it. */
export function deleteWithUndo<T extends EntityType>(
  store: RecordStore,
  collection: Collection<T>,
  record: EntityRecord<T>,
  message: string,
): Promise<boolean> {
  return runUserAction(() =>
    commitWithUndo(
      store,
      [buildDeleteChange(collection, record, new Date())],
      message,
    ),
  );
}
