import { REMNANTS } from "@sheetwright/core/records/collections";
import type { Remnant } from "@sheetwright/core/records/remnant";
import { canUseRemnant } from "@sheetwright/core/remnants/remnantStatus";
import { useMemo } from "react";
import { useAllRecords } from "@/records/useRecords";
import type { StorageQuery } from "@/records/useStorageQuery";

/** Subscribes to the remnants that a calculation of `projectId` may use, whatever their material. */
export function useUsableRemnants(projectId: string): StorageQuery<Remnant[]> {
  const query = useAllRecords(REMNANTS);
  const data = useMemo(
    () => query.data?.filter((remnant) => canUseRemnant(remnant, projectId)),
    [query.data, projectId],
  );
  return { ...query, data };
}
