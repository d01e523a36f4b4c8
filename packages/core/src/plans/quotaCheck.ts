import { withTimeout } from "es-toolkit/promise/withTimeout";
import { consumeQuota } from "../client/accountRequests";
import { hasErrorCode } from "../client/apiError";
import type { SessionStore } from "../session/sessionStore";
import { checkQuota } from "./calculations";
import { getQuota, type PendingCalculation } from "./quota";

/** A server that takes longer counts as unreachable, and the cached quota applies. */
export const QUOTA_CHECK_TIMEOUT_MS = 700;

/** The server's part in one calculation. Neither promise rejects. */
export interface QuotaCheck {
  /** Whether the server's current figures leave no quota; false when it is unreachable. */
  isExceeded: Promise<boolean>;
  /** Charges a finished run before it is saved. Resolves to false when there is no quota for it. */
  chargeRun: (runId: string) => Promise<boolean>;
}

async function fetchIsExceeded(
  sessionStore: SessionStore,
  pendingCalculations: PendingCalculation[],
): Promise<boolean> {
  await sessionStore.refreshAccount();
  const quota = getQuota({
    isGuest: false,
    entitlement: sessionStore.getAccount()?.entitlement ?? null,
    pendingCalculations,
    deviceTime: new Date(),
  });
  return checkQuota(quota).status === "quotaExceeded";
}

/** Requests the account's current quota. The search runs meanwhile. */
export function startQuotaCheck(
  sessionStore: SessionStore,
  pendingCalculations: PendingCalculation[],
): QuotaCheck {
  const response = fetchIsExceeded(sessionStore, pendingCalculations);
  const timelyResponse = withTimeout(
    () => response,
    QUOTA_CHECK_TIMEOUT_MS,
  ).catch(() => null);

  async function chargeRun(runId: string): Promise<boolean> {
    const isExceeded = await timelyResponse;
    if (isExceeded === null) return true;
    if (isExceeded) return false;

    // Another device can have taken the last calculation during the search.
    try {
      const entitlement = await withTimeout(
        () => consumeQuota(sessionStore.apiClient, runId),
        QUOTA_CHECK_TIMEOUT_MS,
      );
      await sessionStore.saveEntitlement(entitlement);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, "quota_exceeded")) return true;
      sessionStore.refreshAccount().catch(() => undefined);
      return false;
    }
  }

  return { isExceeded: response.catch(() => false), chargeRun };
}
