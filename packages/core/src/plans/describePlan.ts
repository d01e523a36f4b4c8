import { differenceInDays } from "date-fns/differenceInDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { formatCount } from "../units/formatQuantities";
import {
  type Entitlement,
  getEffectiveTime,
  getPlanStatus,
  type PlanStatus,
} from "./entitlement";
import { PASS_PRODUCT_ID, PLAN_NAMES, PRODUCT_NAMES } from "./products";
import { hasExpired, isAutoRenewing, type Purchase } from "./purchases";
import { FREE_MONTHLY_CALCULATION_LIMIT, type Quota } from "./quota";

export const UNKNOWN_QUOTA_MESSAGE = "Connect to verify your plan";
const ENDED_PASS_NOTICE_DAYS = 14;

interface PlanText {
  title: string;
  detail: string;
  footnote?: string;
}

/** Formats `time` in the device's time zone: 13 January, 13 January 2028. */
function formatLongDate(time: Date | string, now: Date): string {
  return format(time, isSameYear(time, now) ? "d MMMM" : "d MMMM yyyy");
}

function describePurchaseEnd(purchase: Purchase, now: Date): string {
  if (hasExpired(purchase, now)) return "Connect to confirm the renewal";
  const date = formatLongDate(purchase.expiresAt, now);
  return isAutoRenewing(purchase)
    ? `Paid until ${date}`
    : `Ends ${date}. Does not renew.`;
}

function describeFreePlan(quota: Quota, now: Date): PlanText {
  const limit = FREE_MONTHLY_CALCULATION_LIMIT;
  if (quota.kind === "trial") {
    return {
      title: "Free try",
      detail:
        quota.remainingCount > 0
          ? "1 calculation left"
          : "No calculations left",
      footnote: `Sign in for ${limit} calculations a month`,
    };
  }
  if (quota.kind !== "monthly")
    return { title: "Free plan", detail: UNKNOWN_QUOTA_MESSAGE };
  return {
    title: "Free plan",
    detail: `${quota.remainingCount} of ${limit} calculations left`,
    footnote:
      quota.remainingCount < limit
        ? `Back to ${limit} on ${formatLongDate(quota.resetsAt, now)}`
        : undefined,
  };
}

/** Returns the name of the product that provides the plan, or the plan's own name if no store sold it. */
export function getPlanName({ plan, purchase }: PlanStatus): string {
  return purchase?.source === "store"
    ? PRODUCT_NAMES[purchase.productId]
    : PLAN_NAMES[plan];
}

export function describePlan(
  entitlement: Entitlement | null,
  quota: Quota,
  deviceTime: Date,
): PlanText {
  const status = getPlanStatus(entitlement, deviceTime);
  const { purchase, passDaysLeft } = status;
  if (!purchase) return describeFreePlan(quota, deviceTime);

  const name = getPlanName(status);
  if (passDaysLeft === null || !entitlement?.passExpiresAt) {
    return { title: name, detail: describePurchaseEnd(purchase, deviceTime) };
  }
  return {
    title: `${name} · ${formatCount(passDaysLeft, "day")} left`,
    detail: describePurchaseEnd(
      { ...purchase, expiresAt: entitlement.passExpiresAt },
      deviceTime,
    ),
  };
}

/** Returns null unless the plan is Free because a pass ended within `ENDED_PASS_NOTICE_DAYS`. */
export function describeEndedPass(
  entitlement: Entitlement | null,
  deviceTime: Date,
): string | null {
  if (
    !entitlement?.passExpiresAt ||
    getPlanStatus(entitlement, deviceTime).plan !== "free"
  )
    return null;

  const time = getEffectiveTime(entitlement, deviceTime);
  if (
    differenceInDays(time, entitlement.passExpiresAt) >= ENDED_PASS_NOTICE_DAYS
  )
    return null;
  return `Your ${PRODUCT_NAMES[PASS_PRODUCT_ID]} ended on ${formatLongDate(entitlement.passExpiresAt, time)}`;
}
