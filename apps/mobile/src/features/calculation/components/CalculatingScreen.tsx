import {
  type CalculationBlocker,
  checkProject,
} from "@sheetwright/core/checks/checkProject";
import { describeBlocker } from "@sheetwright/core/checks/describeProblems";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Remnant } from "@sheetwright/core/records/remnant";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactElement, useState } from "react";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { CalculationGuard } from "@/features/plans/components/CalculationGuard";
import {
  type CalculationScope,
  RemainderChoice,
} from "@/features/recuts/components/RemainderChoice";
import { useRemainder } from "@/features/recuts/hooks/useRemainder";
import { useUsableRemnants } from "@/features/remnants/hooks/useUsableRemnants";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { getEditorRoute } from "@/lib/projectRoutes";
import { useWindowLayout } from "@/lib/windowLayout";
import { useProjectDetails } from "@/records/useProjectDetails";
import { CalculationBody } from "./CalculationBody";

function BlockedState({
  projectId,
  blocker,
}: {
  projectId: string;
  blocker: CalculationBlocker;
}): ReactElement {
  const { title, hint } = describeBlocker(blocker);
  return (
    <EmptyState
      icon={WarningIcon}
      tone="warning"
      title={title}
      message={`${hint}.`}
    >
      <Button
        label="Open the project"
        onPress={() => router.dismissTo(getEditorRoute(projectId))}
      />
    </EmptyState>
  );
}

function ProjectCalculation({
  initialDetails,
  initialRemnants,
  sourceRunId,
}: {
  initialDetails: ProjectDetails;
  initialRemnants: Remnant[];
  sourceRunId: string | undefined;
}): ReactElement {
  // Later changes to the project, such as the new run itself, must not restart the search.
  const [details] = useState(initialDetails);
  const [{ blocker, instanceCount }] = useState(() =>
    checkProject(details, initialRemnants),
  );
  const { isLarge } = useWindowLayout();
  const { id, name } = details.project;
  const remainder = useRemainder(details, sourceRunId);
  const [scope, setScope] = useState<CalculationScope | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const isChoosingScope = remainder && !scope;
  const selectedRemainder =
    remainder && scope === "remainder" ? remainder : null;

  return (
    <Screen>
      <ScreenHeader
        title={isChoosingScope ? "Recalculate" : "Calculating"}
        subtitle={`${name} · ${formatCount(selectedRemainder?.missingInstanceCount ?? instanceCount, "part")}`}
        left={
          <BackButton
            variant="close"
            fallbackHref={getEditorRoute(id)}
            onPress={
              isLarge ? () => router.replace(getEditorRoute(id)) : undefined
            }
          />
        }
        fade={false}
      />
      {blocker && <BlockedState projectId={id} blocker={blocker} />}
      {!blocker && remainder !== undefined && (
        <CalculationGuard details={details}>
          {isChoosingScope ? (
            <RemainderChoice remainder={remainder} onSelect={setScope} />
          ) : (
            <CalculationBody
              key={restartCount}
              details={details}
              remainder={selectedRemainder}
              onRestart={() => setRestartCount(restartCount + 1)}
            />
          )}
        </CalculationGuard>
      )}
    </Screen>
  );
}

export function CalculatingScreen({
  projectId,
  sourceRunId,
}: {
  projectId: string;
  sourceRunId?: string;
}): ReactElement {
  const query = useProjectDetails(projectId);
  const remnants = useUsableRemnants(projectId);
  if (!query.data) return <ProjectFallbackScreen query={query} />;
  if (!remnants.data) return <ProjectFallbackScreen query={remnants} />;
  return (
    <ProjectCalculation
      key={projectId}
      initialDetails={query.data}
      initialRemnants={remnants.data}
      sourceRunId={sourceRunId}
    />
  );
}
