import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Run } from "@sheetwright/core/records/run";
import { listLinkedRuns } from "@sheetwright/core/recuts/linkedRuns";
import { useRunStatuses } from "./useRunStatuses";

/** Returns whether `run` and its linked runs, recuts included, are all completed. */
export function useIsJobCompleted(
  { project, runs }: ProjectDetails,
  run: Run,
): boolean {
  const statuses = useRunStatuses(
    project.id,
    listLinkedRuns(runs, run).map(({ id }) => id),
  );
  return statuses?.every((status) => status === "completed") ?? false;
}
