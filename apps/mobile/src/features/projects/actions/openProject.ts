import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { hasSameInputs } from "@sheetwright/core/runs/hashInputs";
import { type Href, router } from "expo-router";
import { createSampleProject } from "@/features/projects/actions/createProject";
import {
  getCalculatingRoute,
  getEditorRoute,
  getResultRoute,
} from "@/lib/projectRoutes";
import { getWindowLayout } from "@/lib/windowLayout";

/** Pushes the project's editor and, on a phone, when its latest run is up to date, that run's Result above it. */
export function openProject(
  projectId: string,
  details: ProjectDetails | null | undefined,
): void {
  router.push(getEditorRoute(projectId));
  if (
    !getWindowLayout().isLarge &&
    details?.latestRun &&
    hasSameInputs(details.latestRun, details)
  ) {
    router.push(getResultRoute(projectId, details.latestRun.id));
  }
}

/** Creates the sample kitchen and starts its calculation, with its editor beside it or below it in the stack. */
export async function openSampleProject(store: RecordStore): Promise<void> {
  const projectId = await createSampleProject(store);
  if (!getWindowLayout().isLarge) router.push(getEditorRoute(projectId));
  router.push(getCalculatingRoute(projectId));
}

/**
 * Opens Calculating or a Result from the editor. A large window replaces the screen beside
 * the editor, so that a project takes one history entry.
 */
export function openFromEditor(route: Href): void {
  if (getWindowLayout().isLarge) {
    router.replace(route);
  } else {
    // Unlike `push`, `navigate` opens the screen once after a double tap.
    router.navigate(route);
  }
}
