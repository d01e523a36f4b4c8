import { getRunCollection } from "@sheetwright/core/records/collections";
import { Redirect } from "expo-router";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { z } from "zod";
import { ProjectFallbackScreen } from "@/features/sync/components/ProjectFallbackScreen";
import { getResultRoute } from "@/lib/projectRoutes";
import { useProjectDetails } from "@/records/useProjectDetails";
import { useAllRecords } from "@/records/useRecords";
import { useRunContent } from "@/records/useRunContent";
import type { RunResult } from "../runResult";

export type RunParams = {
  projectId: string;
  runId: string;
  sheetIndex?: string;
};

export interface LoadedRun
  extends Pick<RunResult, "project" | "run" | "content"> {
  /** Null when the `sheetIndex` parameter is missing or invalid. */
  initialSheetIndex: number | null;
}

/** Loads the run of a screen that opens from Result. */
export function RunLoader({
  projectId,
  runId,
  sheetIndex,
  children,
}: RunParams & {
  children: (loadedRun: LoadedRun) => ReactNode;
}): ReactElement {
  const detailsQuery = useProjectDetails(projectId);
  const contentQuery = useRunContent(runId);
  // Saving the edit of a recut deletes that recut while its editor is still open.
  const { data: runs = [] } = useAllRecords(getRunCollection(projectId));
  if (!detailsQuery.data) return <ProjectFallbackScreen query={detailsQuery} />;

  const { project } = detailsQuery.data;
  const run = runs.find(({ id }) => id === runId);
  const content = contentQuery.data;
  // Result explains a run that is missing, not downloaded or empty.
  if (!run?.sheetsUsed || content === null)
    return <Redirect href={getResultRoute(projectId, runId)} />;
  if (!content) return <ProjectFallbackScreen query={contentQuery} />;

  const sheetIndexSchema = z.coerce.number().int().min(0).lt(run.sheetsUsed);
  const initialSheetIndex = sheetIndexSchema.safeParse(sheetIndex).data ?? null;
  return (
    <Fragment key={runId}>
      {children({ project, run, content, initialSheetIndex })}
    </Fragment>
  );
}
