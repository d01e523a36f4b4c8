import { CUT_TYPE_NAMES } from "@sheetwright/core/runs/cutTypeNames";
import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ProjectFallbackScreen } from "@/components/ProjectFallbackScreen";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ProjectMenuButton } from "@/features/projects/components/ProjectMenuButton";
import { getEditorRoute } from "@/features/projects/projectRoutes";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";
import { useProjectDetails } from "@/records/useProjectDetails";
import { ResultBody } from "./ResultBody";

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

  const { project, runs } = details;
  const run = runs.find(({ id }) => id === runId);
  const editorRoute = getEditorRoute(projectId);

  return (
    <Screen>
      <ScreenHeader
        title={project.name}
        subtitle={
          run &&
          `Run ${run.number}${isProvisional ? " (not synced)" : ""} · ${CUT_TYPE_NAMES[run.cutType].toLowerCase()} · ${project.unit}`
        }
        left={<BackButton fallbackHref={editorRoute} />}
        right={<ProjectMenuButton project={project} />}
        fade={false}
      />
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
