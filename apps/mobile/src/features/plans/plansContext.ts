import type {
  Entitlement,
  PlanStatus,
} from "@sheetwright/core/plans/entitlement";
import type { Feature } from "@sheetwright/core/plans/features";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { createContext, use } from "react";

/** It must write through `store`, because a guest signs in to buy, which replaces the record store. */
export type GatedAction = (store: RecordStore) => void;

export interface PlansRequest {
  /** Why Plans opens. It closes as soon as the plan includes this feature. */
  feature?: Feature;
  onUnlock?: GatedAction;
}

interface PlansContextValue extends PlanStatus {
  /** The cached one; null for a guest and after a sign-out. */
  entitlement: Entitlement | null;
  /** The time at which the plan was evaluated. It exists only in memory. */
  deviceTime: Date;
  openPlans: (request?: PlansRequest) => void;
}

export const PlansContext = createContext<PlansContextValue | null>(null);

/** Returns the current plan. It works offline and changes at the moment of an expiry. */
export function usePlan(): PlansContextValue {
  const value = use(PlansContext);
  if (!value) throw new Error("usePlan requires a PlansProvider");
  return value;
}
