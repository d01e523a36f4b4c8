import {
  getCutMarkCollection,
  getRunProgressCollection,
  REMNANTS,
} from "@sheetwright/core/records/collections";
import {
  applyContinuation,
  buildCutSheets,
} from "@sheetwright/core/workshop/cutSheets";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { useMemo } from "react";
import { useAllRecords, useRecords } from "@/records/useRecords";
import { useRunContent } from "@/records/useRunContent";
import type { StorageQuery } from "@/records/useStorageQuery";
import { useContinuation } from "./useContinuation";

/** Subscribes to a run's marks, progress and remnants. `data` is null while its layouts are not on this device. */
export function useCuttingRun(
  projectId: string,
  runId: string,
): StorageQuery<CuttingRun | null> {
  const content = useRunContent(runId);
  const marks = useRecords(getCutMarkCollection(runId));
  const progress = useRecords(getRunProgressCollection(projectId));
  const remnants = useAllRecords(REMNANTS);
  const { continuation, isLoading: isLoadingContinuation } = useContinuation(
    projectId,
    runId,
  );
  const recut = content.data?.recut;
  const sheets = useMemo(
    () =>
      content.data &&
      applyContinuation(buildCutSheets(content.data), continuation),
    [content.data, continuation],
  );

  const data = useMemo(() => {
    if (sheets === null) return null;
    if (!sheets || !marks.data || !progress.data || !remnants.data)
      return undefined;
    return {
      projectId,
      runId,
      sheets,
      recut,
      marks: marks.data,
      progress: progress.data.find(({ id }) => id === runId),
      remnantsById: new Map(
        remnants.data.map((remnant) => [remnant.id, remnant]),
      ),
    };
  }, [
    projectId,
    runId,
    sheets,
    recut,
    marks.data,
    progress.data,
    remnants.data,
  ]);

  const failedQuery = [content, marks, progress, remnants].find(
    ({ error }) => error,
  );
  return {
    ...(failedQuery ?? content),
    data: isLoadingContinuation ? undefined : data,
  };
}
