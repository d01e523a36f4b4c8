import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import type { Session } from "@sheetwright/core/session/session";
import { useMemo } from "react";
import { useSession } from "@/features/auth/hooks/useSession";
import { useContinuation } from "@/features/recuts/hooks/useContinuation";
import type { RunResult } from "@/features/result/runResult";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";

function getWorkspaceName(session: Session | null): string | null {
  if (session?.kind !== "user") return null;
  return (
    session.account.workspaces.find(({ id }) => id === session.workspaceId)
      ?.name ?? null
  );
}

export function useExportSource(
  { project, run, content }: Pick<RunResult, "project" | "run" | "content">,
  hasWatermark: boolean,
): ExportSource {
  const workspaceName = getWorkspaceName(useSession());
  const isProvisional = useIsRunProvisional(run.id);

  const { continuation } = useContinuation(project.id, run.id);

  return useMemo(
    () => ({
      projectName: project.name,
      workspaceName,
      unit: project.unit,
      runId: run.id,
      runNumber: isProvisional ? null : run.number,
      runCreatedAt: run.createdAt,
      content,
      continuation,
      hasWatermark,
    }),
    [
      project,
      run,
      content,
      continuation,
      workspaceName,
      isProvisional,
      hasWatermark,
    ],
  );
}
