import { listPendingCalculations } from "@sheetwright/core/plans/calculations";
import { getQuota, type Quota } from "@sheetwright/core/plans/quota";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRecordStore } from "@/records/recordStoreContext";
import { useSyncEngine } from "@/records/useSyncEngine";
import { usePlan } from "../plansContext";

/** Returns the server's last figure less the calculations that are still in an outbox. */
export function useQuota(): Quota {
  const store = useRecordStore();
  const engine = useSyncEngine();
  const { entitlement, deviceTime } = usePlan();
  const calculationEntries = useStore(
    store.state,
    useShallow((state) =>
      (engine?.listOutboxEntries() ?? state.outbox).filter(
        (entry) => listPendingCalculations([entry]).length > 0,
      ),
    ),
  );
  const trialRunId = useStore(store.state, (state) => state.trialRunId);

  return useMemo(
    () =>
      getQuota({
        isGuest: store.userId === null,
        trialRunId,
        entitlement,
        pendingCalculations: listPendingCalculations(calculationEntries),
        deviceTime,
      }),
    [store, trialRunId, entitlement, calculationEntries, deviceTime],
  );
}
