import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { router } from "expo-router";
import { getResultRoute } from "@/features/projects/projectRoutes";

export function closeWorkshop({ projectId, runId }: CuttingRun): void {
  if (router.canGoBack()) router.back();
  else router.replace(getResultRoute(projectId, runId));
}
