import { and, eq, isNull } from "drizzle-orm";
import { projects } from "../projects/tables";
import { runContents, runs } from "./tables";

/** Joins a run to its content. */
export const IS_RUN_CONTENT = and(
  eq(runContents.workspaceId, runs.workspaceId),
  eq(runContents.runId, runs.id),
);

/** Joins a run to its project, unless either is deleted. */
export const IS_LIVE_RUN_PROJECT = and(
  eq(projects.workspaceId, runs.workspaceId),
  eq(projects.id, runs.parentId),
  isNull(projects.deletedAt),
  isNull(runs.deletedAt),
);
