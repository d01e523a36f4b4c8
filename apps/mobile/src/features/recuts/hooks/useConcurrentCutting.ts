import {
  getCutMarkCollection,
  getRunCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import type { Run } from "@sheetwright/core/records/run";
import {
  findMarkedReplacedSheet,
  findStartedReplacedRun,
} from "@sheetwright/core/recuts/concurrentCutting";
import { useAllRecords, useRecords } from "@/records/useRecords";
import { useRunContent } from "@/records/useRunContent";

/** Names a sheet or a run that the partial run `run` has replaced, and that another device started before it synced. */
export function useConcurrentCutting(
  projectId: string,
  run: Run,
): string | undefined {
  const { data: runs = [] } = useAllRecords(getRunCollection(projectId));
  const { data: progressRecords = [] } = useAllRecords(
    getRunProgressCollection(projectId),
  );
  const { data: parentMarks = [] } = useRecords(
    getCutMarkCollection(run.parentRunId ?? run.id),
  );
  const continuation = useRunContent(run.id).data?.continuation;

  const parent = runs.find(({ id }) => id === run.parentRunId);
  const sheetIndex =
    continuation && findMarkedReplacedSheet(continuation, parentMarks);
  if (parent && sheetIndex !== undefined)
    return `Sheet ${sheetIndex + 1} of run ${parent.number}`;

  const replacedRun = findStartedReplacedRun(run, runs, progressRecords);
  return replacedRun && `Run ${replacedRun.number}`;
}
