import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { useProjectDetails } from "@/records/useProjectDetails";
import { LayoutPlaceholder } from "./LayoutPlaceholder";
import { ResultScreen } from "./ResultScreen";

/** The Result of the project's latest run, shown beside the editor in a large window. */
export function LatestResultScreen({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const query = useProjectDetails(projectId);
  if (!query.data) return <ProjectFallbackScreen query={query} />;

  const { latestRun } = query.data;
  if (latestRun)
    return <ResultScreen projectId={projectId} runId={latestRun.id} />;

  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        illustration={<LayoutPlaceholder />}
        title="Your layout appears here"
        message="Calculate fits your parts on your sheets with the least waste."
      />
    </Screen>
  );
}
