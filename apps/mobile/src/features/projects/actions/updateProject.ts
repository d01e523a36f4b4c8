import {
  buildDeleteChange,
  buildRestoreChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { PROJECTS } from "@sheetwright/core/records/collections";
import type { Project } from "@sheetwright/core/records/project";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { loadProjectClaimChanges } from "@sheetwright/core/remnants/reclaimRemnants";
import { loadProjectReleaseChanges } from "@sheetwright/core/remnants/releaseRemnants";

export function renameProject(
  store: RecordStore,
  project: Project,
  name: string,
): Promise<void> {
  return store.commitChanges([buildUpdateChange(PROJECTS, project, { name })]);
}

/** Soft-deletes `project` and releases its uncut remnants. Its sheets, parts and runs are untouched, so a restore is complete. */
export async function deleteProject(
  store: RecordStore,
  project: Project,
): Promise<void> {
  const now = new Date();
  await store.commitChanges([
    ...(await loadProjectReleaseChanges(store, project.id, now)),
    buildDeleteChange(PROJECTS, project, now),
  ]);
}

export async function restoreProject(
  store: RecordStore,
  projectId: string,
): Promise<void> {
  await store.commitChanges([
    buildRestoreChange(PROJECTS, projectId),
    ...(await loadProjectClaimChanges(store, projectId)),
  ]);
}
