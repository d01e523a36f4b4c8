import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";
import { getEditorRoute } from "@/lib/projectRoutes";
import { useProjectDetails } from "@/records/useProjectDetails";
import { ResultBody } from "./ResultBody";
import { ResultHeader } from "./ResultHeader";

export function ResultScreen({
  projectId,
  runId,
}: {
  projectId: string;
  runId: string;
}): ReactElement {
  const query = useProjectDetails(projectId);
  const isProvisional = useIsRunProvisional(runId);
  const details = query.data;
  if (!details) return <ProjectFallbackScreen query={query} />;

  const run = details.runs.find(({ id }) => id === runId);
  const editorRoute = getEditorRoute(projectId);

  return (
    <Screen>
      <ResultHeader inputs={details} run={run} isProvisional={isProvisional} />
      {run ? (
        <ResultBody key={run.id} details={details} run={run} />
      ) : (
        <EmptyState
          icon={MagnifyingGlassIcon}
          tone="neutral"
          title="Run not found"
          message="This project has no such run. The link may be incomplete."
        >
          <Button
            label="Open the project"
            onPress={() => router.dismissTo(editorRoute)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
