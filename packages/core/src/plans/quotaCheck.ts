import { withTimeout } from "es-toolkit/promise/withTimeout";
import { consumeQuota } from "../client/accountRequests";
import type { SessionStore } from "../session/sessionStore";
import { checkQuota } from "./calculations";
import { getQuota, type PendingCalculation } from "./quota";

/** A server that takes longer counts as unreachable, and the cached quota applies. */
export const QUOTA_CHECK_TIMEOUT_MS = 700;

/** The server's part in one calculation. None of its promises rejects. */
export interface QuotaCheck {
  /** Whether the server's figures at the start leave no quota; false when it is unreachable. */
  isExceeded: Promise<boolean>;
  /** Like `isExceeded`, with new figures: another device can use the quota during the search. */
  refetchIsExceeded: () => Promise<boolean>;
  /** Charges a saved run ahead of its upload, which charges it otherwise. */
  chargeRun: (runId: string) => Promise<void>;
}

/** Requests the account's current quota. The search runs meanwhile. */
export function startQuotaCheck(
  sessionStore: SessionStore,
  listPendingCalculations: () => PendingCalculation[],
): QuotaCheck {
  async function fetchIsExceeded(): Promise<boolean> {
    await sessionStore.refreshAccount();
    const quota = getQuota({
      isGuest: false,
      entitlement: sessionStore.getAccount()?.entitlement ?? null,
      pendingCalculations: listPendingCalculations(),
      deviceTime: new Date(),
    });
    return checkQuota(quota).status === "quotaExceeded";
  }

  const firstResponse = fetchIsExceeded();
  const isReachable = withTimeout(
    () => firstResponse,
    QUOTA_CHECK_TIMEOUT_MS,
  ).then(
    () => true,
    () => false,
  );

  return {
    isExceeded: firstResponse.catch(() => false),
    async refetchIsExceeded() {
      if (!(await isReachable)) return false;
      // Without a new response in time, the first one stands.
      return withTimeout(fetchIsExceeded, QUOTA_CHECK_TIMEOUT_MS).catch(
        () => firstResponse,
      );
    },
    chargeRun: (runId) =>
      consumeQuota(sessionStore.apiClient, runId)
        .then((entitlement) => sessionStore.saveEntitlement(entitlement))
        .catch(() => undefined),
  };
}
