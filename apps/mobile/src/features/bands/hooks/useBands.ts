import { listSelectableBands } from "@sheetwright/core/bands/bandEdits";
import type { Band } from "@sheetwright/core/records/band";
import { BANDS } from "@sheetwright/core/records/collections";
import { useMemo } from "react";
import { useRecords } from "@/records/useRecords";
import type { StorageQuery } from "@/records/useStorageQuery";

/** Subscribes to the workspace's live bands, in display order. */
export function useBands(): StorageQuery<Band[]> {
  const query = useRecords(BANDS);
  const data = useMemo(
    () => query.data && listSelectableBands(query.data),
    [query.data],
  );
  return { ...query, data };
}
