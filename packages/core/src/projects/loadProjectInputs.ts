import {
  BANDS,
  getPartCollection,
  getSheetCollection,
} from "../records/collections";
import type { Project } from "../records/project";
import { isLiveRecord } from "../records/recordMetadata";
import type { RecordStore } from "../records/recordStore";
import { type ProjectInputs, sortRecords } from "./projectInputs";

export async function loadProjectInputs(
  store: RecordStore,
  project: Project,
): Promise<ProjectInputs> {
  const sheets = await store.loadRecords(getSheetCollection(project.id));
  const parts = await store.loadRecords(getPartCollection(project.id));
  return {
    project,
    sheets: sortRecords(sheets.filter(isLiveRecord)),
    parts: sortRecords(parts.filter(isLiveRecord)),
    bands: await store.loadRecords(BANDS),
  };
}
