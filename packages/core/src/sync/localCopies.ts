import { relinkBands } from "../bands/relinkBands";
import { loadProjectInputs } from "../projects/loadProjectInputs";
import { buildProjectChanges } from "../projects/projectChanges";
import type { ProjectInputs } from "../projects/projectInputs";
import { suggestCopyName } from "../projects/projectNames";
import { buildCreateChange } from "../records/changes";
import { BANDS, getRunCollection, PROJECTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import { buildRunCopyChanges, loadRunCopies, type RunCopy } from "./runCopies";

/** A project as the user last saw it on this device. */
export interface LocalCopy extends ProjectInputs {
  runs: RunCopy[];
}

/** Resolves to the project with its unsynced edits; null when the device does not have it. */
export async function loadLocalCopy(
  store: RecordStore,
  projectId: string | null,
): Promise<LocalCopy | null> {
  const projects = await store.loadRecords(PROJECTS);
  const project = projects.find(({ id }) => id === projectId);
  if (!project) return null;
  return {
    ...(await loadProjectInputs(store, project)),
    runs: await loadRunCopies(store, project.id),
  };
}

async function loadProjectIdsByRunId(
  store: RecordStore,
): Promise<Map<string, string>> {
  const projectIds = new Map<string, string>();
  for (const project of await store.loadRecords(PROJECTS)) {
    for (const run of await store.loadRecords(getRunCollection(project.id)))
      projectIds.set(run.id, project.id);
  }
  return projectIds;
}

/**
 * Stores each of `localCopies` as a new project, with its runs and the bands that it needs, all in
 * one outbox entry. A run that the workspace still has stays in its project and gets its records there.
 */
export async function insertProjectCopies(
  store: RecordStore,
  localCopies: LocalCopy[],
): Promise<void> {
  const projects = (await store.loadRecords(PROJECTS)).filter(isLiveRecord);
  const library = [...(await store.loadRecords(BANDS))];
  const projectIdsByRunId = await loadProjectIdsByRunId(store);
  const changes = localCopies.flatMap(({ runs, ...inputs }) => {
    const projectId = store.createId();
    const name = suggestCopyName(inputs.project.name, projects);
    const project = { ...inputs.project, name, isSample: false };
    projects.push(project);
    const { parts, newBands } = relinkBands(inputs, library, store.createId);
    library.push(...newBands);
    const runChanges = runs.flatMap((runCopy) => {
      const runProjectId = projectIdsByRunId.get(runCopy.run.id) ?? projectId;
      projectIdsByRunId.set(runCopy.run.id, runProjectId);
      return buildRunCopyChanges(runProjectId, runCopy);
    });
    return [
      ...newBands.map((band) => buildCreateChange(BANDS, band.id, band)),
      ...buildProjectChanges(
        projectId,
        { ...inputs, project, parts },
        store.createId,
      ),
      ...runChanges,
    ];
  });

  for (const { run, content } of localCopies.flatMap(({ runs }) => runs))
    await store.storage.writeRunContent(run.id, content);
  await store.commitChanges(changes);
}
