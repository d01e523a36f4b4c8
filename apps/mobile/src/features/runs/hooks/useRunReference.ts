import {
  getRunCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import { useAllRecords } from "@/records/useRecords";

interface RunReference {
  projectName: string;
  /** Undefined when the run is not on this device. */
  runNumber: number | undefined;
}

/** Resolves the project and run that a remnant names. Both may have been purged. */
export function useRunReference(
  projectId: string,
  runId: string | null,
): RunReference {
  const { data: projects } = useAllRecords(PROJECTS);
  const { data: runs } = useAllRecords(getRunCollection(projectId));
  return {
    projectName:
      projects?.find(({ id }) => id === projectId)?.name ?? "a deleted project",
    runNumber: runs?.find(({ id }) => id === runId)?.number,
  };
}
