import {
  listRestorableProjects,
  type RestorableProject,
} from "@sheetwright/core/projects/deletedProjects";
import { PROJECTS } from "@sheetwright/core/records/collections";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useAllRecords } from "@/records/useRecords";
import type { StorageQuery } from "@/records/useStorageQuery";

export function useRestorableProjects(): StorageQuery<RestorableProject[]> {
  const query = useAllRecords(PROJECTS);
  const now = useCurrentTime();
  return {
    ...query,
    data: query.data && listRestorableProjects(query.data, now),
  };
}
