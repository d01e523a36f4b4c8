import { checkProject } from "@sheetwright/core/checks/checkProject";
import type { ProjectDetails } from "@sheetwright/core/projects/projectDetails";
import type { Remnant } from "@sheetwright/core/records/remnant";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { BackButton } from "@/components/BackButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { CalculationGuard } from "@/features/plans/components/CalculationGuard";
import {
  type CalculationScope,
  RemainderChoice,
} from "@/features/recuts/components/RemainderChoice";
import { useRemainder } from "@/features/recuts/hooks/useRemainder";
import { useProjectRemnants } from "@/features/remnants/hooks/useProjectRemnants";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { getEditorRoute } from "@/lib/projectRoutes";
import { useWindowLayout } from "@/lib/windowLayout";
import { useProjectDetails } from "@/records/useProjectDetails";
import { BlockedState } from "./BlockedState";
import { CalculationBody } from "./CalculationBody";
import { RemainingStockGuard } from "./RemainingStockGuard";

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
  const [remnants] = useState(initialRemnants);
  const [projectCheck] = useState(() => checkProject(details, remnants));
  const { blocker, instanceCount } = projectCheck;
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
            <RemainingStockGuard
              inputs={details}
              remnants={remnants}
              projectCheck={projectCheck}
              remainder={selectedRemainder}
            >
              <CalculationBody
                key={restartCount}
                details={details}
                remainder={selectedRemainder}
                onRestart={() => setRestartCount(restartCount + 1)}
              />
            </RemainingStockGuard>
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
  const remnants = useProjectRemnants(projectId);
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
