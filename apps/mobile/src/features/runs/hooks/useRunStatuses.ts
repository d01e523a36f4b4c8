import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import {
  hasUnsentMarks,
  type RunStatus,
  selectRunStatuses,
} from "@sheetwright/core/workshop/runStatus";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRecordStore } from "@/records/recordStoreContext";
import { useKeptSheets } from "./useKeptSheets";

/** Returns undefined while loading. It reads a run's marks only when some are unsent. */
export function useRunStatuses(
  projectId: string,
  runIds: readonly string[],
): RunStatus[] | undefined {
  const store = useRecordStore();
  const unsentRunIds = useStore(
    store.state,
    useShallow(({ outbox }) =>
      runIds.filter((runId) => hasUnsentMarks(outbox, runId)),
    ),
  );
  const keptSheetsByRunId = useKeptSheets(projectId, unsentRunIds);
  useEffect(() => {
    void store.preloadCollections([
      getRunProgressCollection(projectId),
      ...unsentRunIds.map(getCutMarkCollection),
    ]);
  }, [store, projectId, unsentRunIds]);

  return useStore(
    store.state,
    useShallow((state) =>
      selectRunStatuses(state, projectId, runIds, keptSheetsByRunId),
    ),
  );
}
