import { millisecondsInDay } from "date-fns/constants";
import { PROJECT_RETENTION_DAYS, type Project } from "../records/project";

export interface RestorableProject {
  project: Project;
  deletedAt: string;
  /** Rounded up, so it is 1 during the last 24 hours. */
  remainingDayCount: number;
}

/** Returns the projects deleted within the retention period, the latest deletion first. */
export function listRestorableProjects(
  projects: readonly Project[],
  now: Date,
): RestorableProject[] {
  return projects
    .flatMap((project) => {
      const { deletedAt } = project;
      if (deletedAt === null) return [];

      const elapsedMs = Math.max(0, now.getTime() - Date.parse(deletedAt));
      const remainingDayCount =
        PROJECT_RETENTION_DAYS - Math.floor(elapsedMs / millisecondsInDay);
      return remainingDayCount > 0
        ? [{ project, deletedAt, remainingDayCount }]
        : [];
    })
    .sort(
      (first, second) =>
        Date.parse(second.deletedAt) - Date.parse(first.deletedAt),
    );
}
