import type { Href } from "expo-router";

/** Starts a project from a part list. */
export const NEW_PROJECT_IMPORT_ROUTE: Href = "/import";

export function getImportRoute(projectId: string): Href {
  return `/projects/${projectId}/import`;
}
