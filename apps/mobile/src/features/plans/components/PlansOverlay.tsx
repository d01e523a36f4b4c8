import { hasFeature } from "@sheetwright/core/plans/features";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { type ReactElement, use, useEffect, useEffectEvent } from "react";
import { FullScreenPanel } from "@/components/overlay/FullScreenPanel";
import { Overlay } from "@/components/overlay/Overlay";
import { useCloseOnNavigation } from "@/features/plans/hooks/useCloseOnNavigation";
import { SessionRecordsContext } from "@/records/useSyncEngine";
import { type PlansRequest, usePlan } from "../plansContext";
import { PlansScreen } from "./PlansScreen";

interface PlansOverlayProps extends PlansRequest {
  onClose: () => void;
}

/** Plans is an overlay instead of a route, so that it can open above a sheet, which keeps its input. */
export function PlansOverlay({
  feature,
  onUnlock,
  onClose,
}: PlansOverlayProps): ReactElement {
  const { plan } = usePlan();
  const { store } = use(SessionRecordsContext);
  const isUnlocked = feature !== undefined && hasFeature(plan, feature);

  const resumeAction = useEffectEvent((currentStore: RecordStore) => {
    onClose();
    onUnlock?.(currentStore);
  });
  useEffect(() => {
    if (isUnlocked && store) resumeAction(store);
  }, [isUnlocked, store]);

  useCloseOnNavigation(onClose);

  return (
    <Overlay onClose={onClose}>
      <FullScreenPanel label="Plans" onClose={onClose}>
        <PlansScreen feature={feature} onClose={onClose} />
      </FullScreenPanel>
    </Overlay>
  );
}
