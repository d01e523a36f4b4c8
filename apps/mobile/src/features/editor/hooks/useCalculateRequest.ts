import type { ProjectCheck } from "@sheetwright/core/checks/checkProject";
import { useState } from "react";
import { openFromEditor } from "@/features/projects/actions/openProject";
import { getCalculatingRoute } from "@/lib/projectRoutes";

interface CalculateRequest {
  isConfirmingShortage: boolean;
  requestCalculation: () => void;
  confirmShortage: () => void;
  cancelRequest: () => void;
}

/** Handles a press of Calculate: everything that is decided before the Calculating screen opens. */
export function useCalculateRequest(
  projectId: string,
  check: ProjectCheck,
): CalculateRequest {
  const [isConfirmingShortage, setIsConfirmingShortage] = useState(false);
  const hasShortage = check.groups.some((group) => group.missingSheetCount > 0);

  function startCalculation(): void {
    setIsConfirmingShortage(false);
    openFromEditor(getCalculatingRoute(projectId));
  }

  return {
    isConfirmingShortage,
    requestCalculation: hasShortage
      ? () => setIsConfirmingShortage(true)
      : startCalculation,
    confirmShortage: startCalculation,
    cancelRequest: () => setIsConfirmingShortage(false),
  };
}
