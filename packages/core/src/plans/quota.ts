import { millisecondsInDay } from "date-fns/constants";
import { getCalcMonth, getQuotaResetTime, getUtcDayStart } from "./calendar";
import {
  type Entitlement,
  getEffectiveTime,
  getPlanStatus,
} from "./entitlement";
import { hasFeature } from "./features";

export const FREE_MONTHLY_CALCULATION_LIMIT = 3;
export const FAIR_USE_DAILY_LIMIT = 500;
export const FAIR_USE_WAIT_SECONDS = 30;

/** A charged run that the server has not acknowledged. */
export interface PendingCalculation {
  runId: string;
  /** The device's time. */
  calculatedAt: Date;
}

export interface QuotaInputs {
  isGuest: boolean;
  /** The device's trial run, when it is no longer pending. */
  trialRunId?: string | null;
  /** The last one that the server sent. */
  entitlement: Entitlement | null;
  /** From the outboxes of all the user's workspaces; see `listPendingCalculations`. */
  pendingCalculations: readonly PendingCalculation[];
  deviceTime: Date;
}

export type Quota =
  | { kind: "trial"; remainingCount: number }
  | { kind: "monthly"; remainingCount: number; resetsAt: Date }
  /** One calculation is allowed until the server is reached. */
  | { kind: "unknown"; remainingCount: number }
  | { kind: "fairUse"; isThrottled: boolean };

function isQuotaKnown(entitlement: Entitlement, deviceTime: Date): boolean {
  const clockLagMs = Date.parse(entitlement.issuedAt) - deviceTime.getTime();
  if (clockLagMs > millisecondsInDay) {
    // Each server contact renews the single allowance, so a clock that stays behind would remove the limit.
    return (
      entitlement.plan === "free" &&
      entitlement.monthlyCalcCount > FREE_MONTHLY_CALCULATION_LIMIT
    );
  }

  const { plan } = getPlanStatus(entitlement, deviceTime);
  const month = getCalcMonth(getEffectiveTime(entitlement, deviceTime));
  return (
    hasFeature(plan, "unlimitedCalculations") || month === entitlement.calcMonth
  );
}

function getFairUseQuota(
  entitlement: Entitlement,
  pendingTimes: Date[],
  time: Date,
): Quota {
  const dayStart = getUtcDayStart(time);
  const isIssuedToday = new Date(entitlement.issuedAt) >= dayStart;
  const usedCount =
    (isIssuedToday ? entitlement.dailyCalcCount : 0) +
    pendingTimes.filter((pendingTime) => pendingTime >= dayStart).length;
  return { kind: "fairUse", isThrottled: usedCount >= FAIR_USE_DAILY_LIMIT };
}

function getAccountQuota(
  entitlement: Entitlement,
  pendingTimes: Date[],
  deviceTime: Date,
): Quota {
  if (!isQuotaKnown(entitlement, deviceTime)) {
    const isAllowanceUsed = pendingTimes.some(
      (pendingTime) => !isQuotaKnown(entitlement, pendingTime),
    );
    return { kind: "unknown", remainingCount: isAllowanceUsed ? 0 : 1 };
  }

  const time = getEffectiveTime(entitlement, deviceTime);
  const { plan } = getPlanStatus(entitlement, deviceTime);
  if (hasFeature(plan, "unlimitedCalculations")) {
    return getFairUseQuota(entitlement, pendingTimes, time);
  }

  const usedCount = entitlement.monthlyCalcCount + pendingTimes.length;
  return {
    kind: "monthly",
    remainingCount: Math.max(0, FREE_MONTHLY_CALCULATION_LIMIT - usedCount),
    resetsAt: getQuotaResetTime(time),
  };
}

/** Returns what is left of the server's figures after the calculations that it has not counted yet. */
export function getQuota({
  isGuest,
  trialRunId,
  entitlement,
  pendingCalculations,
  deviceTime,
}: QuotaInputs): Quota {
  const hasPending = pendingCalculations.length > 0;
  if (isGuest) {
    const isTrialUsed = hasPending || Boolean(trialRunId);
    return { kind: "trial", remainingCount: isTrialUsed ? 0 : 1 };
  }
  if (!entitlement) {
    return { kind: "unknown", remainingCount: hasPending ? 0 : 1 };
  }

  const pendingTimes = pendingCalculations
    .filter(({ runId }) => !entitlement.countedRunIds.includes(runId))
    .map(({ calculatedAt }) => calculatedAt);
  return getAccountQuota(entitlement, pendingTimes, deviceTime);
}
