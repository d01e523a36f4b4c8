import { getRunCollection } from "@sheetwright/core/records/collections";
import type { Run } from "@sheetwright/core/records/run";
import {
  findContinuation,
  listRecuts,
} from "@sheetwright/core/recuts/linkedRuns";
import { useRecords } from "@/records/useRecords";

export function useChildRuns(
  projectId: string,
  runId: string,
): { recuts: Run[]; continuation: Run | undefined } {
  const { data: runs = [] } = useRecords(getRunCollection(projectId));
  return {
    recuts: listRecuts(runs, runId),
    continuation: findContinuation(runs, runId),
  };
}
