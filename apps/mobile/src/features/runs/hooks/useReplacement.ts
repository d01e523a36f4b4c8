import { getRunCollection } from "@sheetwright/core/records/collections";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { Run } from "@sheetwright/core/records/run";
import { findReplacement } from "@sheetwright/core/recuts/linkedRuns";
import { useAllRecords } from "@/records/useRecords";

/** Returns the run that is cut instead of `runId`, which can be a deleted recut. */
export function useReplacement(
  projectId: string,
  runId: string,
): Run | undefined {
  const { data: runs = [] } = useAllRecords(getRunCollection(projectId));
  const run = runs.find(({ id }) => id === runId);
  return run && findReplacement(runs.filter(isLiveRecord), run);
}
