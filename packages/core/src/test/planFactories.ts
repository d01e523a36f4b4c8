import { addHours } from "date-fns";
import {
  buildEntitlement,
  type Entitlement,
  type Usage,
} from "../plans/entitlement";
import type { ProductId } from "../plans/products";
import type { Purchase } from "../plans/purchases";

const ISSUE_TIME = new Date("2027-01-15T12:00:00.000Z");

/** Returns the time `dayCount` days after the entitlement of `createEntitlement` was issued. */
export function getTimeAfterIssue(dayCount: number): Date {
  return addHours(ISSUE_TIME, dayCount * 24);
}

/** The purchase lasts from `startDay` to `endDay`, counted as in `getTimeAfterIssue`. */
export function createPurchase(
  productId: ProductId,
  startDay: number,
  endDay: number,
): Purchase {
  return {
    productId,
    source: "store",
    startsAt: getTimeAfterIssue(startDay).toISOString(),
    expiresAt: getTimeAfterIssue(endDay).toISOString(),
  };
}

export function createEntitlement(
  purchases: Purchase[] = [],
  usage: Partial<Usage> = {},
): Entitlement {
  return buildEntitlement(
    purchases,
    {
      monthlyCalcCount: 0,
      dailyCalcCount: 0,
      countedRunIds: [],
      anonymousTrialUsed: false,
      ...usage,
    },
    ISSUE_TIME,
  );
}
