import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import { selectRecords } from "@sheetwright/core/records/recordState";
import {
  getRunStatus,
  hasUnsentMarks,
  type RunStatus,
} from "@sheetwright/core/workshop/runStatus";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";
import { useRecords } from "@/records/useRecords";

/** Returns undefined while loading. It reads the run's marks only when some are unsent. */
export function useRunStatus(
  projectId: string,
  runId: string,
): RunStatus | undefined {
  const store = useRecordStore();
  const { data: progressRecords } = useRecords(
    getRunProgressCollection(projectId),
  );
  const needsMarks = useStore(store.state, ({ outbox }) =>
    hasUnsentMarks(outbox, runId),
  );
  const marks = useStore(store.state, (state) =>
    needsMarks ? selectRecords(state, getCutMarkCollection(runId)) : undefined,
  );
  useEffect(() => {
    if (needsMarks)
      void store.preloadCollections([getCutMarkCollection(runId)]);
  }, [store, runId, needsMarks]);

  return useMemo(
    () =>
      progressRecords &&
      getRunStatus(
        progressRecords.find(({ id }) => id === runId),
        marks,
      ),
    [progressRecords, runId, marks],
  );
}
