import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";
import { ProjectFallbackScreen } from "@/components/ProjectFallbackScreen";
import { getResultRoute } from "@/features/projects/projectRoutes";
import { useProjectDetails } from "@/records/useProjectDetails";
import { useRunContent } from "@/records/useRunContent";
import { LabelsView } from "./LabelsView";

export type LabelsParams = {
  projectId: string;
  runId: string;
  /** A missing or invalid value selects all sheets. */
  sheetIndex?: string;
};

export function LabelsScreen({
  projectId,
  runId,
  sheetIndex,
}: LabelsParams): ReactElement {
  const detailsQuery = useProjectDetails(projectId);
  const contentQuery = useRunContent(runId);
  if (!detailsQuery.data) return <ProjectFallbackScreen query={detailsQuery} />;

  const { project, runs } = detailsQuery.data;
  const run = runs.find(({ id }) => id === runId);
  const content = contentQuery.data;
  // Result explains a run that is missing, not downloaded or empty.
  if (!run?.sheetsUsed || content === null)
    return <Redirect href={getResultRoute(projectId, runId)} />;
  if (!content) return <ProjectFallbackScreen query={contentQuery} />;

  const sheetIndexSchema = z.coerce.number().int().min(0).lt(run.sheetsUsed);
  return (
    <LabelsView
      key={runId}
      project={project}
      run={run}
      content={content}
      initialSheetIndex={sheetIndexSchema.safeParse(sheetIndex).data ?? null}
    />
  );
}
