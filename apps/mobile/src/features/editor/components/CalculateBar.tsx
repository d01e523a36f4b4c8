import type { ProjectCheck } from "@sheetwright/core/checks/checkProject";
import { describeShortages } from "@sheetwright/core/checks/describeProblems";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import { hasSameInputs } from "@sheetwright/core/runs/hashInputs";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { type ReactElement, useState } from "react";
import { BottomActionBar } from "@/components/BottomActionBar";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useCalculationGate } from "@/features/plans/hooks/useCalculationGate";
import { ConflictWarning } from "@/features/sync/components/ConflictWarning";
import { useProjectConflicts } from "@/features/sync/hooks/useConflicts";
import { useWindowLayout } from "@/lib/windowLayout";
import { useCalculateRequest } from "../hooks/useCalculateRequest";
import { CalculateStatus } from "./CalculateStatus";

interface CalculateBarProps {
  details: ProjectDetails;
  check: ProjectCheck;
  isCalculating: boolean;
  onShowBlocker: () => void;
}

export function CalculateBar({
  details,
  check,
  isCalculating,
  onShowBlocker,
}: CalculateBarProps): ReactElement {
  const { project, latestRun } = details;
  // Beside an up-to-date Result, the main action is Workshop.
  const isSecondaryAction =
    useWindowLayout().isLarge && latestRun && hasSameInputs(latestRun, details);
  const { decision, requireCalculation } = useCalculationGate(details);
  const request = useCalculateRequest(project.id, check);
  const conflicts = useProjectConflicts(project.id);
  const [isConfirmingConflicts, setIsConfirmingConflicts] = useState(false);

  function continueCalculation(): void {
    if (conflicts.length > 0) setIsConfirmingConflicts(true);
    else request.requestCalculation();
  }

  return (
    <BottomActionBar
      status={
        <CalculateStatus
          details={details}
          decision={decision}
          blocker={check.blocker}
          onShowBlocker={onShowBlocker}
        />
      }
    >
      <Button
        label="Calculate"
        variant={isSecondaryAction ? "secondary" : "primary"}
        icon={LightningIcon}
        iconWeight="fill"
        disabled={isCalculating || check.blocker !== null}
        onPress={() => requireCalculation(continueCalculation)}
      />
      {isConfirmingConflicts && (
        <ConflictWarning
          conflicts={conflicts}
          onCalculate={request.requestCalculation}
          onClose={() => setIsConfirmingConflicts(false)}
        />
      )}
      <ConfirmDialog
        visible={request.isConfirmingShortage}
        title="Not enough sheets"
        message={describeShortages(check.groups, project.unit)}
        confirmLabel="Calculate anyway"
        onConfirm={request.confirmShortage}
        onClose={request.cancelRequest}
      />
    </BottomActionBar>
  );
}
