import type { CalculationBlocker } from "@sheetwright/core/checks/checkProject";
import { describeBlocker } from "@sheetwright/core/checks/describeProblems";
import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { getEditorRoute } from "@/lib/projectRoutes";

interface BlockedStateProps {
  projectId: string;
  blocker: CalculationBlocker;
  /** Replaces the blocker's hint. */
  message?: string;
}

export function BlockedState({
  projectId,
  blocker,
  message,
}: BlockedStateProps): ReactElement {
  const { title, hint } = describeBlocker(blocker);
  return (
    <EmptyState
      icon={WarningIcon}
      tone="warning"
      title={title}
      message={message ?? `${hint}.`}
    >
      <Button
        label="Open the project"
        onPress={() => router.dismissTo(getEditorRoute(projectId))}
      />
    </EmptyState>
  );
}
