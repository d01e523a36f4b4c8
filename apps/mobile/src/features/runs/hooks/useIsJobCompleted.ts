import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Run } from "@sheetwright/core/records/run";
import {
  findContinuation,
  listLinkedRuns,
} from "@sheetwright/core/recuts/linkedRuns";
import { useRunStatuses } from "./useRunStatuses";

/** Returns whether `run` and its linked runs, recuts included, are all completed. */
export function useIsJobCompleted(
  { project, runs }: ProjectDetails,
  run: Run,
): boolean {
  const runIds = listLinkedRuns(runs, run).map(({ id }) => id);
  const statuses = useRunStatuses(project.id, runIds);
  if (!statuses) return false;

  // A continued draft keeps no sheet, so it has no cut to complete.
  return statuses.every((status, index) =>
    status === "draft"
      ? findContinuation(runs, runIds[index]) !== undefined
      : status === "completed",
  );
}
