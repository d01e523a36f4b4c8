import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { getResultRoute } from "@/features/projects/projectRoutes";
import { navigateBack } from "@/lib/navigateBack";

export function closeWorkshop({ projectId, runId }: CuttingRun): void {
  navigateBack(getResultRoute(projectId, runId));
}
