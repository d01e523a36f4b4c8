import { getRunCollection } from "@sheetwright/core/records/collections";
import { findContinuation } from "@sheetwright/core/recuts/linkedRuns";
import type { CutSheet } from "@sheetwright/core/workshop/cutSheets";
import { loadKeptSheets } from "@sheetwright/core/workshop/runStatus";
import { skipToken } from "@tanstack/react-query";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";
import { useStorageQuery } from "@/records/useStorageQuery";

/** Loads the kept sheets of the continued runs among `runIds`, by run ID. Undefined while loading and without such a run. */
export function useKeptSheets(
  projectId: string,
  runIds: readonly string[],
): Map<string, CutSheet[]> | undefined {
  const store = useRecordStore();
  const { data: runs = [] } = useRecords(getRunCollection(projectId));
  const continuations = runIds.flatMap(
    (runId) => findContinuation(runs, runId) ?? [],
  );
  return useStorageQuery(
    [store.instanceId, "keptSheets", continuations.map(({ id }) => id)],
    continuations.length > 0
      ? () => loadKeptSheets(store, continuations)
      : skipToken,
  ).data;
}
