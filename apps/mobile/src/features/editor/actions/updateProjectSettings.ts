import { buildUpdateChange } from "@sheetwright/core/records/changes";
import { PROJECTS } from "@sheetwright/core/records/collections";
import type { Project, ProjectValues } from "@sheetwright/core/records/project";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { runUserAction } from "@/lib/runUserAction";

/** Shows its own failure and resolves to whether `values` were saved. */
export function updateProjectSettings(
  store: RecordStore,
  project: Project,
  values: Partial<ProjectValues>,
): Promise<boolean> {
  return runUserAction(() =>
    store.commitChanges([buildUpdateChange(PROJECTS, project, values)]),
  );
}
