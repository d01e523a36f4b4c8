import { REMNANTS } from "@sheetwright/core/records/collections";
import type { Remnant } from "@sheetwright/core/records/remnant";
import { canUseRemnant } from "@sheetwright/core/remnants/remnantStatus";
import { useMemo } from "react";
import { useRecords } from "@/records/useRecords";
import type { StorageQuery } from "@/records/useStorageQuery";

/** Subscribes to the remnants that `projectId` may use or has claimed, whatever their material. */
export function useProjectRemnants(projectId: string): StorageQuery<Remnant[]> {
  const query = useRecords(REMNANTS);
  const data = useMemo(
    () =>
      query.data?.filter(
        (remnant) =>
          canUseRemnant(remnant, projectId) ||
          remnant.usedByProjectId === projectId,
      ),
    [query.data, projectId],
  );
  return { ...query, data };
}
