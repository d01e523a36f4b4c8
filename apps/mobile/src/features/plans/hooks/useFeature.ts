import { type Feature, hasFeature } from "@sheetwright/core/plans/features";
import { useRecordStore } from "@/records/recordStoreContext";
import { type GatedAction, usePlan } from "../plansContext";

export function useHasFeature(feature: Feature): boolean {
  return hasFeature(usePlan().plan, feature);
}

/**
 * Returns the function that runs `action` if the plan includes `feature`. Otherwise it opens
 * Plans, above any open sheet, and runs `action` once the feature is unlocked.
 */
export function useRequireFeature(): (
  feature: Feature,
  action?: GatedAction,
) => void {
  const store = useRecordStore();
  const { plan, openPlans } = usePlan();

  return (feature, action) => {
    if (hasFeature(plan, feature)) action?.(store);
    else openPlans({ feature, onUnlock: action });
  };
}
