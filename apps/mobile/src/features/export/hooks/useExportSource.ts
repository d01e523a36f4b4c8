import type { ExportSource } from "@sheetwright/core/exports/exportSource";
import { useMemo } from "react";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { useContinuation } from "@/features/runs/hooks/useContinuation";
import type { RunResult } from "@/features/runs/runResult";
import { useIsRunProvisional } from "@/features/sync/hooks/useIsRunProvisional";

export function useExportSource(
  { project, run, content }: Pick<RunResult, "project" | "run" | "content">,
  hasWatermark: boolean,
): ExportSource {
  const workspaceName = useCurrentWorkspace()?.name ?? null;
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
