import { PROJECTS } from "@sheetwright/core/records/collections";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { openSampleProject } from "@/features/projects/actions/openProject";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";

/** Renders nothing while the workspace has a sample, because samples are exempt from the project limit. */
export function OpenSampleButton({
  className,
}: {
  className?: string;
}): ReactElement | null {
  const store = useRecordStore();
  const { data: projects } = useRecords(PROJECTS);
  const [isOpening, setIsOpening] = useState(false);

  async function handlePress(): Promise<void> {
    setIsOpening(true);
    await runUserAction(() => openSampleProject(store));
    setIsOpening(false);
  }

  if (projects?.some(({ isSample }) => isSample)) return null;
  return (
    <Button
      label="Open a sample kitchen"
      variant="text"
      loading={isOpening}
      onPress={handlePress}
      className={className}
    />
  );
}
