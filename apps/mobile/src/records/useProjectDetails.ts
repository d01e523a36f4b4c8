import {
  type ProjectInputs,
  sortLiveRecords,
} from "@sheetwright/core/projects/projectInputs";
import {
  BANDS,
  getPartCollection,
  getRunCollection,
  getSheetCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import type { Run } from "@sheetwright/core/records/run";
import { findLatestRun } from "@sheetwright/core/runs/findLatestRun";
import { hashInputs } from "@sheetwright/core/runs/hashInputs";
import { useMemo } from "react";
import { useAllRecords, useRecords } from "@/records/useRecords";
import type { StorageQuery } from "@/records/useStorageQuery";

export interface ProjectDetails extends ProjectInputs {
  runs: Run[];
  latestRun: Run | undefined;
  /** A run whose `inputsHash` differs from this is out of date. */
  inputsHash: string;
}

/** Subscribes to a project and its records. `data` is null when it is deleted or does not exist. */
export function useProjectDetails(
  projectId: string,
): StorageQuery<ProjectDetails | null> {
  const projects = useRecords(PROJECTS);
  const sheets = useAllRecords(getSheetCollection(projectId));
  const parts = useAllRecords(getPartCollection(projectId));
  const runs = useRecords(getRunCollection(projectId));
  const bands = useAllRecords(BANDS);
  const project =
    projects.data && (projects.data.find(({ id }) => id === projectId) ?? null);

  const data = useMemo(() => {
    if (project === null) return null;
    if (!project || !sheets.data || !parts.data || !runs.data || !bands.data)
      return undefined;

    const inputs = {
      project,
      sheets: sortLiveRecords(sheets.data),
      parts: sortLiveRecords(parts.data),
      bands: bands.data,
    };
    return {
      ...inputs,
      runs: runs.data,
      latestRun: findLatestRun(runs.data),
      inputsHash: hashInputs(inputs),
    };
  }, [project, sheets.data, parts.data, runs.data, bands.data]);

  const failedQueries = [projects, sheets, parts, runs, bands].filter(
    (query) => query.error,
  );
  function retry(): void {
    for (const query of failedQueries) query.retry();
  }
  return { data, error: failedQueries.at(0)?.error ?? null, retry };
}
