import { useMutation } from "@tanstack/react-query";
import { throttle } from "es-toolkit/function/throttle";
import { useEffect, useRef, useState } from "react";
import { useDependencies } from "@/dependencies";
import { logger } from "@/lib/logger";
import { type ExportTask, performExport } from "../actions/performExport";

const PROGRESS_INTERVAL_MS = 300;

export interface ExportTaskRunner {
  /** Null when no task is running. */
  runningTaskName: string | null;
  /** From 0 to 1. Null until a task has run for `PROGRESS_INTERVAL_MS`. */
  progress: number | null;
  failedTask: ExportTask | null;
  /** Does nothing while a task is running, because Android rejects a concurrent share. */
  startTask: (task: ExportTask) => void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExportTask(): ExportTaskRunner {
  const { exporter } = useDependencies();
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (task: ExportTask) => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const onProgress = throttle(setProgress, PROGRESS_INTERVAL_MS, {
        edges: ["trailing"],
      });
      return performExport(exporter, task, { signal, onProgress }).finally(
        onProgress.cancel,
      );
    },
    onError: (error, { name }) => logger.warn(`Export "${name}" failed`, error),
    onSettled: () => setProgress(null),
  });

  return {
    runningTaskName: mutation.isPending ? mutation.variables.name : null,
    progress,
    failedTask: mutation.isError ? mutation.variables : null,
    startTask: (task) => {
      if (!mutation.isPending) mutation.mutate(task);
    },
  };
}
