import { dequal } from "dequal";
import type { EntityRecord } from "./entities";

/** Returns `oldItems` when `newItems` holds the same items in the same order. */
export function reuseArray<T>(
  oldItems: readonly T[],
  newItems: readonly T[],
): readonly T[] {
  const isUnchanged =
    oldItems.length === newItems.length &&
    newItems.every((item, index) => item === oldItems[index]);
  return isUnchanged ? oldItems : newItems;
}

/** Returns `newRecords` with each unchanged record replaced by its object from `oldRecords`. */
export function reuseRecords(
  oldRecords: readonly EntityRecord[],
  newRecords: readonly EntityRecord[],
): readonly EntityRecord[] {
  if (newRecords === oldRecords) return oldRecords;

  const oldRecordsById = new Map(
    oldRecords.map((record) => [record.id, record]),
  );
  const records = newRecords.map((record) => {
    const oldRecord = oldRecordsById.get(record.id);
    return oldRecord && dequal(oldRecord, record) ? oldRecord : record;
  });
  return reuseArray(oldRecords, records);
}
