import {
  getSheetCollection,
  MATERIALS,
  REMNANTS,
} from "@sheetwright/core/records/collections";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { Grain, MaterialSpec } from "@sheetwright/solver/model/job";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecentProjects } from "@/records/useRecentProjects";
import { useRecords } from "@/records/useRecords";
import { useStorageQuery } from "@/records/useStorageQuery";

export interface KnownMaterial extends MaterialSpec {
  grain: Grain;
}

/** Returns the distinct materials of recent projects, then those of the material and remnant libraries. */
export function useKnownMaterials(): KnownMaterial[] {
  const store = useRecordStore();
  const projects = useRecentProjects();
  const { data: materials = [] } = useRecords(MATERIALS);
  const { data: remnants = [] } = useRecords(REMNANTS);
  const { data: sheetLists = [] } = useStorageQuery(
    [store.instanceId, "recentSheets", projects],
    () =>
      Promise.all(
        projects.map(({ id }) => store.loadRecords(getSheetCollection(id))),
      ),
  );

  const sources = [
    ...sheetLists.flat().filter(isLiveRecord),
    ...materials,
    ...remnants,
  ];
  return uniqBy(sources, getMaterialKey);
}
