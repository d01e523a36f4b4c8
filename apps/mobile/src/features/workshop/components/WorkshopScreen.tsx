import { isActiveSheet } from "@sheetwright/core/workshop/cutSheets";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useCuttingRun } from "@/features/runs/hooks/useCuttingRun";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { getResultRoute } from "@/lib/projectRoutes";
import { useProjectDetails } from "@/records/useProjectDetails";
import { WorkshopView } from "./WorkshopView";

export function WorkshopScreen({
  projectId,
  runId,
}: {
  projectId: string;
  runId: string;
}): ReactElement {
  const detailsQuery = useProjectDetails(projectId);
  const runQuery = useCuttingRun(projectId, runId);
  const details = detailsQuery.data;
  const run = runQuery.data;
  if (!details) return <ProjectFallbackScreen query={detailsQuery} />;

  const summary = details.runs.find(({ id }) => id === runId);
  // Result explains a run that is missing, not downloaded, empty or replaced.
  if (!summary || run === null || run?.sheets.some(isActiveSheet) === false) {
    return <Redirect href={getResultRoute(projectId, runId)} />;
  }
  if (!run) return <ProjectFallbackScreen query={runQuery} />;
  return (
    <WorkshopView key={runId} run={run} summary={summary} details={details} />
  );
}
