import type { Collection } from "./entities";

export const WORKSPACE_SETTINGS: Collection<"workspaceSettings"> = {
  entityType: "workspaceSettings",
  parentId: null,
};
export const MATERIALS: Collection<"material"> = {
  entityType: "material",
  parentId: null,
};
export const BANDS: Collection<"band"> = { entityType: "band", parentId: null };
export const REMNANTS: Collection<"remnant"> = {
  entityType: "remnant",
  parentId: null,
};
export const SYNC_CONFLICTS: Collection<"syncConflict"> = {
  entityType: "syncConflict",
  parentId: null,
};
export const PROJECTS: Collection<"project"> = {
  entityType: "project",
  parentId: null,
};

export function getSheetCollection(
  projectId: string,
): Collection<"stockSheet"> {
  return { entityType: "stockSheet", parentId: projectId };
}

export function getPartCollection(projectId: string): Collection<"part"> {
  return { entityType: "part", parentId: projectId };
}

export function getRunCollection(projectId: string): Collection<"run"> {
  return { entityType: "run", parentId: projectId };
}

export function getRunProgressCollection(
  projectId: string,
): Collection<"runProgress"> {
  return { entityType: "runProgress", parentId: projectId };
}

export function getQuoteCollection(projectId: string): Collection<"quote"> {
  return { entityType: "quote", parentId: projectId };
}

export function getCutMarkCollection(runId: string): Collection<"cutMark"> {
  return { entityType: "cutMark", parentId: runId };
}
