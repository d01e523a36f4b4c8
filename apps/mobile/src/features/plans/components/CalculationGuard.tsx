import { FREE_MONTHLY_CALCULATION_LIMIT } from "@sheetwright/core/plans/quota";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import { type ReactElement, use, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useRecordStore } from "@/records/recordStoreContext";
import { SessionRecordsContext } from "@/records/useSyncEngine";
import { useCalculationGate } from "../hooks/useCalculationGate";
import { FairUseWait } from "./FairUseWait";
import { PlanRequiredState } from "./PlanRequiredState";
import { UnknownQuotaState } from "./UnknownQuotaState";

interface CalculationGuardProps {
  details: ProjectDetails;
  children: ReactElement;
}

/** Renders `children` from the moment that the plan allows a calculation of `details`, and until then says why not. */
export function CalculationGuard({
  details,
  children,
}: CalculationGuardProps): ReactElement | null {
  const { decision, requireCalculation } = useCalculationGate(details);
  // Stays true, because the saved run can use up the quota before Result opens.
  const [hasStarted, setHasStarted] = useState(false);
  // During a sign-in the plan changes before the store, and a run must not go into the old one.
  const isStoreCurrent = useRecordStore() === use(SessionRecordsContext).store;
  if (!isStoreCurrent) return null;
  if (hasStarted) return children;

  switch (decision.status) {
    case "allowed":
      setHasStarted(true);
      return children;
    case "throttled":
      return <FairUseWait onElapsed={() => setHasStarted(true)} />;
    case "quotaUnknown":
      return <UnknownQuotaState />;
    case "trialUsed":
      return (
        <EmptyState
          icon={UserCircleIcon}
          title="You’ve used your free try"
          message={`A free account gives you ${FREE_MONTHLY_CALCULATION_LIMIT} calculations a month.`}
        >
          <Button label="Sign in" onPress={requireCalculation} />
        </EmptyState>
      );
    default: {
      const feature =
        decision.status === "planRequired"
          ? decision.missingFeatures[0]
          : "unlimitedCalculations";
      return <PlanRequiredState feature={feature} />;
    }
  }
}
