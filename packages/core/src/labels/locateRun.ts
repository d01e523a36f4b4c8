import { getRunCollection, PROJECTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";

/** Resolves to null unless a live project in `store` has the run. */
export async function findRunProjectId(
  store: RecordStore,
  runId: string,
): Promise<string | null> {
  const projects = await store.loadRecords(PROJECTS);
  for (const project of projects.filter(isLiveRecord)) {
    const runs = await store.loadRecords(getRunCollection(project.id));
    if (runs.some((run) => run.id === runId && isLiveRecord(run)))
      return project.id;
  }
  return null;
}
