import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";
import { useProjectDetails } from "@/records/useProjectDetails";
import { MissingRunState } from "./MissingRunState";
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

  return (
    <Screen>
      <ResultHeader inputs={details} run={run} isProvisional={isProvisional} />
      {run ? (
        <ResultBody key={run.id} details={details} run={run} />
      ) : (
        <MissingRunState projectId={projectId} runId={runId} />
      )}
    </Screen>
  );
}
