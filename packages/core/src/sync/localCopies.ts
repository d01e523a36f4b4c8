import { relinkBands } from "../bands/relinkBands";
import { loadProjectInputs } from "../projects/loadProjectInputs";
import { buildProjectChanges } from "../projects/projectChanges";
import type { ProjectInputs } from "../projects/projectInputs";
import { suggestCopyName } from "../projects/projectNames";
import { buildCreateChange } from "../records/changes";
import { BANDS, PROJECTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";

/** Resolves to the project with its unsynced edits; null when the device does not have it. */
export async function loadLocalCopy(
  store: RecordStore,
  projectId: string | null,
): Promise<ProjectInputs | null> {
  const projects = await store.loadRecords(PROJECTS);
  const project = projects.find(({ id }) => id === projectId);
  return project ? loadProjectInputs(store, project) : null;
}

/** Stores each of `localCopies` as a new project, with the bands that it needs, all in one outbox entry. */
export async function insertProjectCopies(
  store: RecordStore,
  localCopies: ProjectInputs[],
): Promise<void> {
  const projects = (await store.loadRecords(PROJECTS)).filter(isLiveRecord);
  const library = [...(await store.loadRecords(BANDS))];
  const changes = localCopies.flatMap((inputs) => {
    const name = suggestCopyName(inputs.project.name, projects);
    const project = { ...inputs.project, name, isSample: false };
    projects.push(project);
    const { parts, newBands } = relinkBands(inputs, library, store.createId);
    library.push(...newBands);
    return [
      ...newBands.map((band) => buildCreateChange(BANDS, band.id, band)),
      ...buildProjectChanges(
        store.createId(),
        { ...inputs, project, parts },
        store.createId,
      ),
    ];
  });
  await store.commitChanges(changes);
}
