import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import type { Project } from "@sheetwright/core/records/project";
import type { Run } from "@sheetwright/core/records/run";
import type { RunContent } from "@sheetwright/core/records/runContent";
import type { Session } from "@sheetwright/core/session/session";
import { useMemo } from "react";
import { useSession } from "@/features/auth/hooks/useSession";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";

export interface LoadedRun {
  project: Project;
  run: Run;
  content: RunContent;
}

function getWorkspaceName(session: Session | null): string | null {
  if (session?.kind !== "user") return null;
  return (
    session.account.workspaces.find(({ id }) => id === session.workspaceId)
      ?.name ?? null
  );
}

export function useExportSource(
  { project, run, content }: LoadedRun,
  hasWatermark: boolean,
): ExportSource {
  const workspaceName = getWorkspaceName(useSession());
  const isProvisional = useIsRunProvisional(run.id);

  return useMemo(
    () => ({
      projectName: project.name,
      workspaceName,
      unit: project.unit,
      runId: run.id,
      runNumber: isProvisional ? null : run.number,
      runCreatedAt: run.createdAt,
      content,
      hasWatermark,
    }),
    [project, run, content, workspaceName, isProvisional, hasWatermark],
  );
}
