import type { ReactElement } from "react";
import { ProgressBar } from "@/components/ProgressBar";
import type { ExportTaskRunner } from "../hooks/useExportTask";

export function ExportProgressBar({
  runner: { progress },
}: {
  runner: ExportTaskRunner;
}): ReactElement | null {
  if (progress === null) return null;
  return <ProgressBar label="Preparing the PDF" progress={progress} />;
}
