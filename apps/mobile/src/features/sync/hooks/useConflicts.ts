import {
  PROJECTS,
  SYNC_CONFLICTS,
} from "@sheetwright/core/records/collections";
import type { SyncConflict } from "@sheetwright/core/records/syncConflict";
import { useRecords } from "@/records/useRecords";

export function useProjectConflicts(projectId: string): SyncConflict[] {
  const { data: conflicts = [] } = useRecords(SYNC_CONFLICTS);
  return conflicts.filter((conflict) => conflict.projectId === projectId);
}

/** Returns the open conflicts that no project shows: those in a library or in a deleted project. */
export function useWorkspaceConflicts(): SyncConflict[] {
  const { data: conflicts = [] } = useRecords(SYNC_CONFLICTS);
  const { data: projects } = useRecords(PROJECTS);
  return conflicts.filter(({ projectId }) =>
    projects?.every(({ id }) => id !== projectId),
  );
}
