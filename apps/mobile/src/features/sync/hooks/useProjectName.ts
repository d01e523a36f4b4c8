import { PROJECTS } from "@sheetwright/core/records/collections";
import {
  findProjectId,
  loadAncestors,
  type RecordAddress,
} from "@sheetwright/core/sync/projectOwnership";
import { useRecordStore } from "@/records/recordStoreContext";
import { useAllRecords } from "@/records/useRecords";
import { useStorageQuery } from "@/records/useStorageQuery";

/** Returns the name of the project, deleted or not, that the record at `address` belongs to. */
export function useProjectName(address: RecordAddress): string | undefined {
  const store = useRecordStore();
  const { data: projects } = useAllRecords(PROJECTS);
  const { data: projectId } = useStorageQuery(
    [store.instanceId, "projectId", address.entityId],
    async () => findProjectId(await loadAncestors(store, [address]), address),
  );
  return projects?.find(({ id }) => id === projectId)?.name;
}
