import { PRODUCT_IDS } from "@sheetwright/core/plans/products";
import { purchaseSchema } from "@sheetwright/core/plans/purchases";
import { timestampSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";

/* The fake store in the dev app and the dev server both import this file, so it uses no Node or React Native module. */

const RECEIPT_PREFIX = "fake-receipt:";

const fakeTransactionSchema = z.object({
  transactionId: z.string(),
  /** Equals `transactionId`, except for a subscription's renewals. */
  originalTransactionId: z.string(),
  productId: z.enum(PRODUCT_IDS),
  /** Null for a new pass, which the server dates. An expired pass has a period in the past. */
  period: purchaseSchema.pick({ startsAt: true, expiresAt: true }).nullable(),
  revokedAt: timestampSchema.nullable(),
});

export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

export function formatFakeReceipt(transaction: FakeTransaction): string {
  return `${RECEIPT_PREFIX}${JSON.stringify(transaction)}`;
}

/** Returns null when `receipt` does not come from the fake store. */
export function parseFakeReceipt(receipt: string): FakeTransaction | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  return fakeTransactionSchema.parse(
    JSON.parse(receipt.slice(RECEIPT_PREFIX.length)),
  );
}
