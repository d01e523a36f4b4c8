import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { router } from "expo-router";
import { useCalculationGate } from "@/features/plans/hooks/useCalculationGate";
import { getCalculatingRoute } from "@/lib/projectRoutes";

/** Returns the function that replaces the screen with a new calculation, once the plan allows one. */
export function useRecalculate(
  details: ProjectDetails,
  runId: string,
): () => void {
  const { requireCalculation } = useCalculationGate(details);
  return () =>
    requireCalculation(() =>
      router.replace(getCalculatingRoute(details.project.id, runId)),
    );
}
