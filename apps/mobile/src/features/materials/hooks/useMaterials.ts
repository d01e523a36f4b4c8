import { sortMaterials } from "@sheetwright/core/materials/library";
import { MATERIALS } from "@sheetwright/core/records/collections";
import type { Material } from "@sheetwright/core/records/material";
import { useMemo } from "react";
import { useRecords } from "@/records/useRecords";
import type { StorageQuery } from "@/records/useStorageQuery";

/** Subscribes to the workspace's library, in display order. */
export function useMaterials(): StorageQuery<Material[]> {
  const query = useRecords(MATERIALS);
  const data = useMemo(
    () => query.data && sortMaterials(query.data),
    [query.data],
  );
  return { ...query, data };
}
