import type { ProductId } from "@sheetwright/core/plans/products";
import type { AccessPeriod } from "@sheetwright/core/plans/purchases";

/** One payment, as its store confirms it. */
export interface StoreTransaction {
  store: string;
  /** Each renewal of a subscription has its own. */
  transactionId: string;
  /** The first transaction of a subscription. For a pass it equals `transactionId`. */
  originalTransactionId: string;
  productId: ProductId;
  /** Null for a pass that the store leaves undated; its seven days are then set at first verification. */
  period: AccessPeriod | null;
  /** The time of a refund. */
  revokedAt: string | null;
}

export interface ReceiptVerifier {
  /** Resolves to null when `receipt` is not authentic. Rejects when the store cannot be reached, so that the app retries. */
  verifyReceipt: (receipt: string) => Promise<StoreTransaction | null>;
}

/** The verifier of a server without a store adapter. */
export const NO_STORE_VERIFIER: ReceiptVerifier = {
  verifyReceipt: async () => null,
};
