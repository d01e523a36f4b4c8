import { useMutation } from "@tanstack/react-query";
import { useDependencies } from "@/dependencies";
import { logger } from "@/lib/logger";
import type { Exporter } from "@/platform/exporter/exporter";

/** Building a document blocks the JavaScript thread, so the progress indicator renders first. */
const RENDER_DELAY_MS = 50;

export interface ExportTask {
  name: string;
  perform: (exporter: Exporter) => Promise<void>;
}

export interface ExportTaskRunner {
  /** Null when no task is running. */
  runningTaskName: string | null;
  failedTask: ExportTask | null;
  /** Does nothing while a task is running, because Android rejects a concurrent share. */
  startTask: (task: ExportTask) => void;
}

export function useExportTask(): ExportTaskRunner {
  const { exporter } = useDependencies();
  const mutation = useMutation({
    mutationFn: async ({ perform }: ExportTask) => {
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      await perform(exporter);
    },
    onError: (error, { name }) => logger.warn(`Export "${name}" failed`, error),
  });

  return {
    runningTaskName: mutation.isPending ? mutation.variables.name : null,
    failedTask: mutation.isError ? mutation.variables : null,
    startTask: (task) => {
      if (!mutation.isPending) mutation.mutate(task);
    },
  };
}
