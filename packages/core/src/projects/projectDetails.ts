import { weakMapMemoize } from "reselect";
import type { Band } from "../records/band";
import {
  BANDS,
  getPartCollection,
  getRunCollection,
  getSheetCollection,
  PROJECTS,
} from "../records/collections";
import type { Collection } from "../records/entities";
import type { Part } from "../records/part";
import type { Project } from "../records/project";
import {
  type RecordState,
  selectLiveRecords,
  selectRecords,
} from "../records/recordState";
import type { Run } from "../records/run";
import type { StockSheet } from "../records/stockSheet";
import { findLatestRun } from "../runs/findLatestRun";
import { hashInputs } from "../runs/hashInputs";
import { type ProjectInputs, sortLiveRecords } from "./projectInputs";

export interface ProjectDetails extends ProjectInputs {
  runs: Run[];
  latestRun: Run | undefined;
  /** A run is up to date if `hasSameInputs` matches it with this. */
  inputsHash: string;
}

/** Returns the collections that `selectProjectDetails` reads. */
export function listDetailCollections(projectId: string): Collection[] {
  return [
    PROJECTS,
    BANDS,
    getSheetCollection(projectId),
    getPartCollection(projectId),
    getRunCollection(projectId),
  ];
}

const buildProjectDetails = weakMapMemoize(
  (
    project: Project,
    sheets: readonly StockSheet[],
    parts: readonly Part[],
    bands: readonly Band[],
    runs: Run[],
  ): ProjectDetails => {
    const inputs = {
      project,
      sheets: sortLiveRecords(sheets),
      parts: sortLiveRecords(parts),
      bands,
    };
    return {
      ...inputs,
      runs,
      latestRun: findLatestRun(runs),
      inputsHash: hashInputs(inputs),
    };
  },
);

/**
 * Returns the same object until one of the project's records changes; null when the project
 * is deleted or does not exist, and undefined until its collections are loaded.
 */
export function selectProjectDetails(
  state: RecordState,
  projectId: string,
): ProjectDetails | null | undefined {
  const projects = selectLiveRecords(state, PROJECTS);
  if (!projects) return undefined;
  const project = projects.find(({ id }) => id === projectId);
  if (!project) return null;

  const sheets = selectRecords(state, getSheetCollection(projectId));
  const parts = selectRecords(state, getPartCollection(projectId));
  const bands = selectRecords(state, BANDS);
  const runs = selectLiveRecords(state, getRunCollection(projectId));
  if (!sheets || !parts || !bands || !runs) return undefined;
  return buildProjectDetails(project, sheets, parts, bands, runs);
}
