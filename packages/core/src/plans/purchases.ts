import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import { timestampSchema } from "../records/fields";
import {
  comparePlans,
  PASS_DURATION_DAYS,
  PASS_PRODUCT_ID,
  PRODUCT_IDS,
  PRODUCT_PLANS,
} from "./products";

/** "web" is a plan that an operator granted. */
export const planSourceSchema = z.enum(["store", "web"]);

/** A period of paid access that has not been refunded. */
export const purchaseSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  source: planSourceSchema,
  startsAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type AccessPeriod = Pick<Purchase, "startsAt" | "expiresAt">;

export function isPass({ productId }: Pick<Purchase, "productId">): boolean {
  return productId === PASS_PRODUCT_ID;
}

export function isAutoRenewing(purchase: Purchase): boolean {
  return purchase.source === "store" && !isPass(purchase);
}

export function hasExpired({ expiresAt }: AccessPeriod, time: Date): boolean {
  return Date.parse(expiresAt) <= time.getTime();
}

/**
 * Returns the purchase of the highest tier that covers `time`; among equals, the one that
 * lasts longest. Auto-renewing purchases stay active for `renewalGraceMs` after they expire.
 */
export function findActivePurchase(
  purchases: readonly Purchase[],
  time: Date,
  renewalGraceMs = 0,
): Purchase | null {
  const activePurchases = purchases.filter((purchase) => {
    const graceMs = isAutoRenewing(purchase) ? renewalGraceMs : 0;
    return (
      Date.parse(purchase.startsAt) <= time.getTime() &&
      time.getTime() < Date.parse(purchase.expiresAt) + graceMs
    );
  });
  activePurchases.sort(
    (first, second) =>
      comparePlans(
        PRODUCT_PLANS[first.productId],
        PRODUCT_PLANS[second.productId],
      ) || Date.parse(first.expiresAt) - Date.parse(second.expiresAt),
  );
  return activePurchases.at(-1) ?? null;
}

/** Returns the period of a new pass. It starts when the paid access of `purchases` ends, so no paid time is lost. */
export function getPassPeriod(
  purchases: readonly Purchase[],
  verifiedAt: Date,
): AccessPeriod {
  const startTimeMs = Math.max(
    verifiedAt.getTime(),
    ...purchases.map(({ expiresAt }) => Date.parse(expiresAt)),
  );
  const endTimeMs = startTimeMs + PASS_DURATION_DAYS * millisecondsInDay;
  return {
    startsAt: new Date(startTimeMs).toISOString(),
    expiresAt: new Date(endTimeMs).toISOString(),
  };
}
