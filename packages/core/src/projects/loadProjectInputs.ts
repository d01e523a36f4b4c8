import {
  BANDS,
  getPartCollection,
  getSheetCollection,
} from "../records/collections";
import type { Project } from "../records/project";
import type { RecordStore } from "../records/recordStore";
import { type ProjectInputs, sortLiveRecords } from "./projectInputs";

export async function loadProjectInputs(
  store: RecordStore,
  project: Project,
): Promise<ProjectInputs> {
  const sheets = await store.loadRecords(getSheetCollection(project.id));
  const parts = await store.loadRecords(getPartCollection(project.id));
  return {
    project,
    sheets: sortLiveRecords(sheets),
    parts: sortLiveRecords(parts),
    bands: await store.loadRecords(BANDS),
  };
}
