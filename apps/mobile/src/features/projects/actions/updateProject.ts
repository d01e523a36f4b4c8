import {
  buildDeleteChange,
  buildRestoreChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import { PROJECTS } from "@sheetwright/core/records/collections";
import type { Project } from "@sheetwright/core/records/project";
import type { RecordStore } from "@sheetwright/core/records/recordStore";

export function renameProject(
  store: RecordStore,
  project: Project,
  name: string,
): Promise<void> {
  return store.commitChanges([buildUpdateChange(PROJECTS, project, { name })]);
}

/** Soft-deletes `project`. Its sheets, parts and runs are untouched, so a restore is complete. */
export function deleteProject(
  store: RecordStore,
  project: Project,
): Promise<void> {
  return store.commitChanges([
    buildDeleteChange(PROJECTS, project, new Date()),
  ]);
}

export function restoreProject(
  store: RecordStore,
  projectId: string,
): Promise<void> {
  return store.commitChanges([buildRestoreChange(PROJECTS, projectId)]);
}
