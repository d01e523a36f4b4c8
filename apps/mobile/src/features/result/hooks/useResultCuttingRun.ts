import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { useIsFocused } from "expo-router";
import { useDeferredValue } from "react";
import { useCuttingRun } from "@/features/runs/hooks/useCuttingRun";

/**
 * Defers the first load, and every change while Result is covered: on a phone, Workshop's
 * response to a cut must not wait for Result. Otherwise it is current, because handlers read it.
 */
export function useResultCuttingRun(
  projectId: string,
  runId: string,
): CuttingRun | undefined {
  const run = useCuttingRun(projectId, runId).data ?? undefined;
  const deferredRun = useDeferredValue(run);
  const isFocused = useIsFocused();
  return isFocused && deferredRun ? run : deferredRun;
}
