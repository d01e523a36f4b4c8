import {
  checkProject,
  type ProjectCheck,
} from "@sheetwright/core/checks/checkProject";
import { describeShortages } from "@sheetwright/core/checks/describeProblems";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { Remnant } from "@sheetwright/core/records/remnant";
import type { Remainder } from "@sheetwright/core/recuts/planRemainder";
import { isRemnantInStock } from "@sheetwright/core/remnants/remnantStatus";
import { sumBy } from "@sheetwright/solver/collections";
import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { getEditorRoute } from "@/lib/projectRoutes";
import { BlockedState } from "./BlockedState";

interface CalculationStock {
  inputs: ProjectInputs;
  /** Includes those that the project has claimed. */
  remnants: Remnant[];
  /** The check of `inputs` and `remnants`, which the editor shows. */
  projectCheck: ProjectCheck;
  /** Null calculates the whole project. */
  remainder: Remainder | null;
}

function checkRemainingStock({
  inputs,
  remnants,
  projectCheck,
  remainder,
}: CalculationStock): ProjectCheck {
  if (remainder) return checkProject(remainder.inputs, remainder.remnants);
  return remnants.every(isRemnantInStock)
    ? projectCheck
    : checkProject(inputs, remnants.filter(isRemnantInStock));
}

function sumMissingSheets({ groups }: ProjectCheck): number {
  return sumBy(groups, (group) => group.missingSheetCount);
}

/** Renders `children` unless the stock that the job has already taken causes a blocker or an unconfirmed shortage. */
export function RemainingStockGuard({
  children,
  ...stock
}: CalculationStock & { children: ReactElement }): ReactElement {
  const { project } = stock.inputs;
  const [check] = useState(() => checkRemainingStock(stock));
  const [isConfirmingShortage, setIsConfirmingShortage] = useState(
    sumMissingSheets(check) > sumMissingSheets(stock.projectCheck),
  );

  if (check.blocker) {
    return (
      <BlockedState
        projectId={project.id}
        blocker={check.blocker}
        message="Only a remnant that is already in use has room. Add a larger sheet, or stop cutting the run that took it."
      />
    );
  }
  if (!isConfirmingShortage) return children;
  return (
    <EmptyState
      icon={WarningIcon}
      tone="warning"
      title="Not enough sheets"
      message={describeShortages(check.groups, project.unit)}
    >
      <Button
        label="Open the project"
        onPress={() => router.dismissTo(getEditorRoute(project.id))}
      />
      <Button
        label="Calculate anyway"
        variant="secondary"
        onPress={() => setIsConfirmingShortage(false)}
      />
    </EmptyState>
  );
}
