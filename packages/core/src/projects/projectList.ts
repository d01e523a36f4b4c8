import type { Project } from "../records/project";
import { compareNames } from "../text/compareNames";
import { formatPeriod } from "../text/formatDate";

export const PROJECT_SORT_KEYS = ["updatedAt", "createdAt", "name"] as const;
export type ProjectSortKey = (typeof PROJECT_SORT_KEYS)[number];

export interface ProjectGroup {
  title: string;
  projects: Project[];
}

/** Sorts names ascending and timestamps descending. */
function sortProjects(
  projects: readonly Project[],
  sortKey: ProjectSortKey,
): Project[] {
  return [...projects].sort((first, second) =>
    sortKey === "name"
      ? compareNames(first.name, second.name)
      : Date.parse(second[sortKey]) - Date.parse(first[sortKey]),
  );
}

/** Sorts `projects` and groups them by the week or month of `sortKey`. Names form one group. */
export function groupProjects(
  projects: readonly Project[],
  sortKey: ProjectSortKey,
  now: Date,
): ProjectGroup[] {
  const groups: ProjectGroup[] = [];
  for (const project of sortProjects(projects, sortKey)) {
    const title =
      sortKey === "name" ? "A to Z" : formatPeriod(project[sortKey], now);
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title) lastGroup.projects.push(project);
    else groups.push({ title, projects: [project] });
  }
  return groups;
}
