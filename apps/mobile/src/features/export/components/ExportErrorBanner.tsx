import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { ExportTaskRunner } from "../hooks/useExportTask";

export function ExportErrorBanner({
  runner: { failedTask, startTask },
}: {
  runner: ExportTaskRunner;
}): ReactElement | null {
  if (!failedTask) return null;

  return (
    <Banner
      tone="error"
      title="Couldn’t create the file"
      message="Check that this device has free storage."
      action={{ label: "Try again", onPress: () => startTask(failedTask) }}
    />
  );
}
