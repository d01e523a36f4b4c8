import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { navigateBack } from "@/lib/navigateBack";
import { getResultRoute } from "@/lib/projectRoutes";

export function closeWorkshop({ projectId, runId }: CuttingRun): void {
  navigateBack(getResultRoute(projectId, runId));
}
