import { loadProjectInputs } from "@sheetwright/core/projects/loadProjectInputs";
import { buildProjectChanges } from "@sheetwright/core/projects/projectChanges";
import { buildProjectValues } from "@sheetwright/core/projects/projectDefaults";
import { listDetailCollections } from "@sheetwright/core/projects/projectDetails";
import type { ProjectInputValues } from "@sheetwright/core/projects/projectInputs";
import { suggestCopyName } from "@sheetwright/core/projects/projectNames";
import { SAMPLE_KITCHEN } from "@sheetwright/core/projects/sampleKitchen";
import { PROJECTS } from "@sheetwright/core/records/collections";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { Project } from "@sheetwright/core/records/project";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { commitWithSettings } from "@/records/workspaceSettings";

/** Commits the `changes` that create the project `projectId`. */
export async function commitNewProject(
  store: RecordStore,
  projectId: string,
  changes: RecordChange[],
): Promise<void> {
  await commitWithSettings(store, changes);
  // The editor then opens without a loading state.
  await store.preloadCollections(listDetailCollections(projectId));
}

/** Stores `inputs` as a new project and returns its ID. */
async function insertProject(
  store: RecordStore,
  inputs: ProjectInputValues,
): Promise<string> {
  const projectId = store.createId();
  await commitNewProject(
    store,
    projectId,
    buildProjectChanges(projectId, inputs, store.createId),
  );
  return projectId;
}

/** Creates an empty project and returns its ID. */
export async function createEmptyProject(
  store: RecordStore,
  name: string,
  unit: LengthUnit,
): Promise<string> {
  return insertProject(store, {
    project: buildProjectValues(name, unit, await store.loadRecords(PROJECTS)),
    sheets: [],
    parts: [],
  });
}

/** Creates the sample kitchen, without a run, and returns its ID. */
export function createSampleProject(store: RecordStore): Promise<string> {
  return insertProject(store, SAMPLE_KITCHEN);
}

/** Copies the settings, sheets and parts of `project`, but not its runs, and returns the copy's ID. */
export async function duplicateProject(
  store: RecordStore,
  project: Project,
): Promise<string> {
  const projects = await store.loadRecords(PROJECTS);
  const name = suggestCopyName(project.name, projects.filter(isLiveRecord));
  const inputs = await loadProjectInputs(store, project);
  return insertProject(store, {
    ...inputs,
    project: { ...project, name, isSample: false },
  });
}
