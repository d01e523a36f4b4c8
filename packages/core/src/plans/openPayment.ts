import { z } from "zod";
import type { Entitlement } from "./entitlement";
import { PRODUCT_IDS, type ProductId } from "./products";

/** A payment whose outcome is not known yet. While a user has one, they cannot start another. */
export const openPaymentSchema = z.discriminatedUnion("status", [
  z.object({
    status: z.literal("pending"),
    productId: z.enum(PRODUCT_IDS),
    /** `getPaidUntilMs` before the payment. The payment is complete once that has increased. */
    paidUntilMs: z.number(),
  }),
  z.object({ status: z.literal("unverified"), receipt: z.string() }),
]);

export type OpenPayment = z.infer<typeof openPaymentSchema>;
export type OpenPaymentStatus = OpenPayment["status"];

/** Returns when the last purchase of `productId` expires; 0 without one. */
export function getPaidUntilMs(
  entitlement: Entitlement | undefined,
  productId: ProductId,
): number {
  const purchases = (entitlement?.purchases ?? []).filter(
    (purchase) => purchase.productId === productId,
  );
  return Math.max(
    0,
    ...purchases.map(({ expiresAt }) => Date.parse(expiresAt)),
  );
}
