import {
  isChargedRun,
  listPendingCalculations,
} from "@sheetwright/core/plans/calculations";
import { hasFeature } from "@sheetwright/core/plans/features";
import {
  type QuotaCheck,
  startQuotaCheck,
} from "@sheetwright/core/plans/quotaCheck";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Remainder } from "@sheetwright/core/recuts/planRemainder";
import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDependencies } from "@/dependencies";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { usePlan } from "@/features/plans/plansContext";
import { useRecordStore } from "@/records/recordStoreContext";
import { useSyncEngine } from "@/records/useSyncEngine";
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
  const sessionStore = useSessionStore();
  const engine = useSyncEngine();
  const { solverHost } = useDependencies();
  // Read once, so that a plan that expires does not restart the search.
  const [plan] = useState(usePlan().plan);
  const [status, setStatus] = useState<CalculationStatus>({
    phase: "searching",
  });
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controlsRef = useRef<CalculationControls>(null);

  const checkServerQuota = useEffectEvent((): QuotaCheck | null => {
    const isLimited =
      !hasFeature(plan, "unlimitedCalculations") &&
      isChargedRun({
        kind: remainder ? "continuation" : "computed",
        inputsHash: details.inputsHash,
      });
    return isLimited && engine && onlineManager.isOnline()
      ? startQuotaCheck(sessionStore, () =>
          listPendingCalculations(engine.listOutboxEntries()),
        )
      : null;
  });

  useEffect(() => {
    const controls = calculateRun({
      store,
      solverHost,
      details,
      remainder,
      plan,
      quotaCheck: checkServerQuota(),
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
