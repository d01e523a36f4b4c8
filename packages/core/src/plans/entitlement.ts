import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import { idSchema, timestampSchema } from "../records/fields";
import { getCalcMonth } from "./calendar";
import { PLANS, type Plan, PRODUCT_PLANS } from "./products";
import {
  findActivePurchase,
  hasExpired,
  isPass,
  type Purchase,
  planSourceSchema,
  purchaseSchema,
} from "./purchases";

/** A cached subscription has probably renewed while the device was offline. */
const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

const usageSchema = z.object({
  /** Calculations in `calcMonth`, without the trial. */
  monthlyCalcCount: z.int(),
  /** Calculations on the UTC day of `issuedAt`. */
  dailyCalcCount: z.int(),
  /** The latest counted runs, so that one that is still in the outbox is not counted twice. */
  countedRunIds: z.array(idSchema),
  anonymousTrialUsed: z.boolean(),
});

/** A user's plan and usage at `issuedAt`. A device caches it and reads it with `getPlanStatus` and `getQuota`. */
export const entitlementSchema = usageSchema.extend({
  /** The server's time. */
  issuedAt: timestampSchema,
  calcMonth: z.string(),
  plan: z.enum(PLANS),
  planSource: planSourceSchema.nullable(),
  /** The end of the user's last pass, also when that is in the past. */
  passExpiresAt: timestampSchema.nullable(),
  /** Those that had not expired at `issuedAt`. */
  purchases: z.array(purchaseSchema),
});

export type Usage = z.infer<typeof usageSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface PlanStatus {
  plan: Plan;
  /** The purchase that provides `plan`; null on Free. */
  purchase: Purchase | null;
  /** Rounded up, passes that follow the current one included; null unless `purchase` is a pass. */
  passDaysLeft: number | null;
}

function getPurchasePlan(purchase: Purchase | null): Plan {
  return purchase ? PRODUCT_PLANS[purchase.productId] : "free";
}

/** Returns the plan that `purchases` provide at `time` on a device that may be offline. */
export function getOfflinePlan(
  purchases: readonly Purchase[],
  time: Date,
): Plan {
  return getPurchasePlan(findActivePurchase(purchases, time, OFFLINE_GRACE_MS));
}

export function buildEntitlement(
  purchases: readonly Purchase[],
  usage: Usage,
  serverTime: Date,
): Entitlement {
  const activePurchase = findActivePurchase(purchases, serverTime);
  const passExpiryTimes = purchases
    .filter(isPass)
    .map(({ expiresAt }) => expiresAt);
  return {
    ...usage,
    issuedAt: serverTime.toISOString(),
    calcMonth: getCalcMonth(serverTime),
    plan: getPurchasePlan(activePurchase),
    planSource: activePurchase?.source ?? null,
    passExpiresAt: passExpiryTimes.sort().at(-1) ?? null,
    purchases: purchases.filter(
      (purchase) => !hasExpired(purchase, serverTime),
    ),
  };
}

/** Returns the later of `deviceTime` and the last server time, so that setting the clock back prolongs nothing. */
export function getEffectiveTime(
  entitlement: Entitlement,
  deviceTime: Date,
): Date {
  return new Date(
    Math.max(deviceTime.getTime(), Date.parse(entitlement.issuedAt)),
  );
}

/** Returns the plan that a cached `entitlement` provides at `deviceTime`. Without one, the plan is Free. */
export function getPlanStatus(
  entitlement: Entitlement | null,
  deviceTime: Date,
): PlanStatus {
  if (!entitlement) return { plan: "free", purchase: null, passDaysLeft: null };

  const { purchases, passExpiresAt } = entitlement;
  const time = getEffectiveTime(entitlement, deviceTime);
  const purchase = findActivePurchase(purchases, time, OFFLINE_GRACE_MS);
  const passDaysLeft =
    purchase && isPass(purchase) && passExpiresAt
      ? Math.ceil(
          (Date.parse(passExpiresAt) - time.getTime()) / millisecondsInDay,
        )
      : null;
  return { plan: getPurchasePlan(purchase), purchase, passDaysLeft };
}

/** Returns the first end of a purchase or of its offline grace after `deviceTime`; Infinity if there is none. */
export function getNextExpiryTimeMs(
  entitlement: Entitlement | null,
  deviceTime: Date,
): number {
  const expiryTimesMs = (entitlement?.purchases ?? [])
    .map(({ expiresAt }) => Date.parse(expiresAt))
    .flatMap((timeMs) => [timeMs, timeMs + OFFLINE_GRACE_MS]);
  return Math.min(
    ...expiryTimesMs.filter((timeMs) => timeMs > deviceTime.getTime()),
  );
}

/** Returns whether a purchase or the month of `entitlement` has ended since the server issued it. */
export function isEntitlementStale(
  entitlement: Entitlement,
  deviceTime: Date,
): boolean {
  const time = getEffectiveTime(entitlement, deviceTime);
  return (
    getCalcMonth(time) !== entitlement.calcMonth ||
    entitlement.purchases.some((purchase) => hasExpired(purchase, time))
  );
}
