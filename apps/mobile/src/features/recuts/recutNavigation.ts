import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { router, useLocalSearchParams } from "expo-router";
import { getWorkshopRoute } from "@/lib/projectRoutes";

/** The screen from which a recut is opened. */
export type RecutOrigin = "workshop" | "result";

export function openRecutWorkshop(
  projectId: string,
  recutId: string,
  origin: RecutOrigin,
): void {
  router.push(`${getWorkshopRoute(projectId, recutId)}?origin=${origin}`);
}

/** Returns the function that leaves a recut's Workshop for its parent's; undefined for any other run. */
export function useReturnToParent({
  projectId,
  recut,
}: CuttingRun): (() => void) | undefined {
  const { origin } = useLocalSearchParams<{ origin?: RecutOrigin }>();
  if (!recut) return undefined;

  return () => {
    // A Workshop that is still mounted has kept its step.
    if (origin === "workshop" && router.canGoBack()) router.back();
    else router.replace(getWorkshopRoute(projectId, recut.runId));
  };
}
