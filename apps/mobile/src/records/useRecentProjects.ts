import { PROJECTS } from "@sheetwright/core/records/collections";
import type { Project } from "@sheetwright/core/records/project";
import { sortDescending } from "@sheetwright/solver/collections";
import { useRecords } from "./useRecords";

/** Bounds the storage reads of a lookup across projects. */
const MAX_PROJECT_COUNT = 30;

/** Returns the projects that changed last, latest first. */
export function useRecentProjects(): Project[] {
  const { data: projects = [] } = useRecords(PROJECTS);
  return sortDescending(projects, ({ updatedAt }) =>
    Date.parse(updatedAt),
  ).slice(0, MAX_PROJECT_COUNT);
}
