import { cancelRecut } from "@sheetwright/core/recuts/saveRecut";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useReturnToParent } from "../recutNavigation";

/** Returns the function that deletes a recut and opens its parent's Workshop; undefined for any other run. */
export function useCancelRecut(run: CuttingRun): (() => void) | undefined {
  const store = useRecordStore();
  const returnToParent = useReturnToParent(run);
  if (!returnToParent) return undefined;

  return () => {
    returnToParent();
    void runUserAction(() => cancelRecut(store, run, new Date()));
  };
}
