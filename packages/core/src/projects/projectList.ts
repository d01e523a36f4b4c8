import { sortDescending } from "@sheetwright/solver/collections";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import type { Project } from "../records/project";
import { compareNames } from "../text/compareNames";
import { formatPeriod } from "../text/formatDate";

export const PROJECT_SORT_KEYS = ["updatedAt", "createdAt", "name"] as const;
export type ProjectSortKey = (typeof PROJECT_SORT_KEYS)[number];

export interface ProjectGroup {
  title: string;
  projects: Project[];
}

function groupByPeriod(
  projects: readonly Project[],
  field: "updatedAt" | "createdAt",
  now: Date,
): ProjectGroup[] {
  const getTimeMs = (project: Project): number => Date.parse(project[field]);
  const groups: ProjectGroup[] = [];
  // A title changes only at the start of a week or a month, so it is formatted once for each.
  let boundaryMs = Number.POSITIVE_INFINITY;
  for (const project of sortDescending(projects, getTimeMs)) {
    const timeMs = getTimeMs(project);
    if (timeMs < boundaryMs) {
      boundaryMs = Math.max(
        startOfISOWeek(timeMs).getTime(),
        startOfMonth(timeMs).getTime(),
      );
      const title = formatPeriod(project[field], now);
      if (groups.at(-1)?.title !== title) groups.push({ title, projects: [] });
    }
    groups[groups.length - 1].projects.push(project);
  }
  return groups;
}

/** Sorts `projects`, latest first, and groups them by the week or month of `sortKey`. Names form one ascending group. */
export function groupProjects(
  projects: readonly Project[],
  sortKey: ProjectSortKey,
  now: Date,
): ProjectGroup[] {
  if (sortKey !== "name") return groupByPeriod(projects, sortKey, now);
  const sortedProjects = [...projects].sort((first, second) =>
    compareNames(first.name, second.name),
  );
  return projects.length > 0
    ? [{ title: "A to Z", projects: sortedProjects }]
    : [];
}
