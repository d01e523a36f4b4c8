import type { ExportFile } from "@sheetwright/core/documents/exportFile";
import type { RenderedDocument } from "@sheetwright/core/documents/printDocument";
import {
  type Resumable,
  runInSlices,
} from "@sheetwright/core/documents/resumable";
import type { Exporter } from "@/platform/exporter/exporter";

/** `method` is the call of the `Exporter` that receives the result of `build`. */
export type ExportTask = { name: string } & (
  | { method: "shareFile"; build: () => Resumable<ExportFile> }
  | {
      method: "sharePdf" | "printDocument";
      build: () => Resumable<RenderedDocument>;
    }
);

/** Builds the output of `task` without blocking the UI, and hands it to the system unless `signal` has aborted. */
export async function performExport(
  exporter: Exporter,
  task: ExportTask,
  control: { signal: AbortSignal; onProgress: (progress: number) => void },
): Promise<void> {
  if (task.method === "shareFile") {
    const file = await runInSlices(task.build(), control);
    if (file) await exporter.shareFile(file);
  } else {
    const document = await runInSlices(task.build(), control);
    if (document) await exporter[task.method](document, control.signal);
  }
}
