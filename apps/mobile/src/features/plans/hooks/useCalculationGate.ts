import {
  type CalculationDecision,
  checkCalculation,
} from "@sheetwright/core/plans/calculations";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { useOpenSignIn } from "@/features/auth/hooks/useOpenSignIn";
import { usePlan } from "../plansContext";
import { useQuota } from "./useQuota";

interface CalculationGate {
  decision: CalculationDecision;
  /**
   * Opens Sign-in or Plans if the decision needs one, and otherwise calls `onContinue`, as does
   * a purchase. The Calculating screen handles the fair-use wait and an unknown quota.
   */
  requireCalculation: (onContinue?: () => void) => void;
}

export function useCalculationGate(details: ProjectDetails): CalculationGate {
  const { plan, openPlans } = usePlan();
  const openSignIn = useOpenSignIn();
  const decision = checkCalculation(details, plan, useQuota());

  function requireCalculation(onContinue?: () => void): void {
    if (decision.status === "trialUsed") {
      openSignIn({ reason: "trialUsed" });
    } else if (decision.status === "quotaExceeded") {
      openPlans({ feature: "unlimitedCalculations", onUnlock: onContinue });
    } else if (decision.status === "planRequired") {
      openPlans({ feature: decision.missingFeatures[0], onUnlock: onContinue });
    } else {
      onContinue?.();
    }
  }
  return { decision, requireCalculation };
}
