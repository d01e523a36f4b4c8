import type { ProductId } from "./products";

export interface StoreProduct {
  productId: ProductId;
  /** In major units of `currency`. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

type PurchaseResult =
  | { status: "purchased"; receipt: string }
  /** The store completes or drops the payment later. Once completed, `getEntitlement` lists its receipt. */
  | { status: "pending" }
  | { status: "cancelled" };

/** What the device's store account owns. It grants nothing until the server has verified it. */
export interface StoreEntitlement {
  receipts: string[];
}

/** An app store. Its methods reject with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Reloads the purchases from the store, which can ask the user to authenticate. */
  restore(): Promise<StoreEntitlement>;
  /** Reads the current purchases without showing any UI. */
  getEntitlement(): Promise<StoreEntitlement>;
}

const BILLING_ERROR_MESSAGES = {
  unavailable: "The store isn’t available, so your plan hasn’t changed.",
  declined: "The store declined the payment, so your plan hasn’t changed.",
};

/** A failed store request. `message` is written for users. */
export class BillingError extends Error {
  override readonly name = "BillingError";

  constructor(failure: keyof typeof BILLING_ERROR_MESSAGES, cause?: unknown) {
    super(BILLING_ERROR_MESSAGES[failure], { cause });
  }
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError("unavailable"));
}

/** The `Billing` of a build without a store adapter. */
export const NO_STORE_BILLING: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => ({ receipts: [] }),
};
