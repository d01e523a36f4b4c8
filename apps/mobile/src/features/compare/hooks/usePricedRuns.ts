import type { Run } from "@sheetwright/core/records/run";
import { computeRunCosts } from "@sheetwright/core/runs/runCosts";
import { useQueries } from "@tanstack/react-query";
import { useRecordStore } from "@/records/recordStoreContext";
import { getRunContentOptions } from "@/records/useRunContent";
import { useSyncEngine } from "@/records/useSyncEngine";

/** Returns `runs` with the `totalCost` that Result shows. A run whose content is not loaded keeps its stored one. */
export function usePricedRuns(runs: readonly Run[]): Run[] {
  const store = useRecordStore();
  const engine = useSyncEngine();
  const totalCosts = useQueries({
    queries: runs.map(({ id }) => getRunContentOptions(store, engine, id)),
    combine: (results) =>
      results.map(({ data }, index) =>
        data ? computeRunCosts(data).totalCost : runs[index].totalCost,
      ),
  });
  return runs.map((run, index) => ({ ...run, totalCost: totalCosts[index] }));
}
