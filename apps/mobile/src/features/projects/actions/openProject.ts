import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { router } from "expo-router";
import { createSampleProject } from "@/features/projects/actions/createProject";
import {
  getCalculatingRoute,
  getEditorRoute,
  getResultRoute,
} from "@/features/projects/projectRoutes";
import type { ProjectDetails } from "@/records/useProjectDetails";

/** Pushes the project's editor and, when its latest run is up to date, that run's Result above it. */
export function openProject(
  projectId: string,
  details: ProjectDetails | null | undefined,
): void {
  router.push(getEditorRoute(projectId));
  if (
    details?.latestRun &&
    details.latestRun.inputsHash === details.inputsHash
  ) {
    router.push(getResultRoute(projectId, details.latestRun.id));
  }
}

/** Creates the sample kitchen and starts its calculation, with its editor below in the stack. */
export async function openSampleProject(store: RecordStore): Promise<void> {
  const projectId = await createSampleProject(store);
  router.push(getEditorRoute(projectId));
  router.push(getCalculatingRoute(projectId));
}
