import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Remainder } from "@sheetwright/core/recuts/planRemainder";
import { useEffect, useRef, useState } from "react";
import { useDependencies } from "@/dependencies";
import { usePlan } from "@/features/plans/plansContext";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  type CalculationControls,
  calculateRun,
} from "../actions/calculateRun";
import {
  type CalculationProgress,
  type CalculationStatus,
  INITIAL_PROGRESS,
} from "../calculationState";

export interface Calculation extends Omit<CalculationControls, "cancel"> {
  status: CalculationStatus;
  progress: CalculationProgress;
}

/** Calculates a run of `details`. Unmounting cancels it. */
export function useCalculation(
  details: ProjectDetails,
  remainder: Remainder | null,
): Calculation {
  const store = useRecordStore();
  const { solverHost } = useDependencies();
  // Read once, so that a plan that expires does not restart the search.
  const [plan] = useState(usePlan().plan);
  const [status, setStatus] = useState<CalculationStatus>({
    phase: "searching",
  });
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controlsRef = useRef<CalculationControls>(null);

  useEffect(() => {
    const controls = calculateRun({
      store,
      solverHost,
      details,
      remainder,
      plan,
      onProgress: setProgress,
      onStatusChange: setStatus,
    });
    controlsRef.current = controls;
    return controls.cancel;
  }, [store, solverHost, details, remainder, plan]);

  return {
    status,
    progress,
    stop: () => controlsRef.current?.stop(),
    retry: () => controlsRef.current?.retry(),
  };
}
