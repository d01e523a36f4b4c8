import { getPlanStatus } from "@sheetwright/core/plans/entitlement";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useLastAccount } from "@/features/auth/hooks/useSession";
import { useEntitlementSync } from "../hooks/useEntitlementSync";
import { usePlanClock } from "../hooks/usePlanClock";
import { PlansContext, type PlansRequest } from "../plansContext";
import { PlansOverlay } from "./PlansOverlay";

/** Provides the current plan, keeps it up to date and hosts the Plans screen. */
export function PlansProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const entitlement = useLastAccount()?.entitlement ?? null;
  const deviceTime = usePlanClock(entitlement);
  const [request, setRequest] = useState<PlansRequest | null>(null);
  useEntitlementSync(deviceTime);

  const value = useMemo(
    () => ({
      ...getPlanStatus(entitlement, deviceTime),
      entitlement,
      deviceTime,
      openPlans: (newRequest: PlansRequest = {}) => setRequest(newRequest),
    }),
    [entitlement, deviceTime],
  );

  return (
    <PlansContext value={value}>
      {children}
      {request && (
        <PlansOverlay {...request} onClose={() => setRequest(null)} />
      )}
    </PlansContext>
  );
}
