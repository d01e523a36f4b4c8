import {
  type Billing,
  BillingError,
  type StoreEntitlement,
  type StoreProduct,
} from "@sheetwright/core/plans/billing";
import {
  PASS_DURATION_DAYS,
  PASS_PRODUCT_ID,
  PRODUCT_IDS,
  type ProductId,
} from "@sheetwright/core/plans/products";
import type { AccessPeriod } from "@sheetwright/core/plans/purchases";
import type { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { formatFakeReceipt } from "./fakeReceipt";

const DAY_MS = 24 * 60 * 60 * 1000;
/** Holds a `FakeOutage` while the store simulates one. */
export const OUTAGE_KEY = "fakeStore/outage";
const PAYMENTS_KEY = "fakeStore/payments";
export const PENDING_DURATION_SECONDS = 10;

/** `dayCount` is null for the pass, which the server dates. */
const CATALOG: Record<ProductId, { price: number; dayCount: number | null }> = {
  pro_weekly: { price: 3.99, dayCount: 7 },
  pro_monthly: { price: 9.99, dayCount: 30 },
  pro_yearly: { price: 79.99, dayCount: 365 },
  pro_api_monthly: { price: 29.99, dayCount: 30 },
  pass_7_day: { price: 5.99, dayCount: null },
};

export type FakeOutcome =
  "success" | "cancel" | "pending" | "failure" | "expiredPass";

export type FakeOutage = "unresponsive" | "unavailable";

interface FakePayment {
  receipt: string;
  /** Null unless the payment started as pending. */
  approvalTimeMs: number | null;
}

interface FakeStoreOptions {
  /** Holds the payments, which belong to the device as those of a store account do. */
  documents: DocumentStore;
  chooseOutcome: (product: StoreProduct) => Promise<FakeOutcome>;
}

function getProduct(productId: ProductId): StoreProduct {
  return { productId, price: CATALOG[productId].price, currency: "GBP" };
}

function buildPeriod(startDayOffset: number, dayCount: number): AccessPeriod {
  const startTimeMs = Date.now() + startDayOffset * DAY_MS;
  return {
    startsAt: new Date(startTimeMs).toISOString(),
    expiresAt: new Date(startTimeMs + dayCount * DAY_MS).toISOString(),
  };
}

function createReceipt(productId: ProductId, outcome: FakeOutcome): string {
  const transactionId = `${Date.now()}-${Math.random()}`;
  const { dayCount } = CATALOG[productId];
  const access =
    outcome === "expiredPass"
      ? ({
          productId: PASS_PRODUCT_ID,
          period: buildPeriod(-PASS_DURATION_DAYS - 1, PASS_DURATION_DAYS),
        } as const)
      : {
          productId,
          period: dayCount === null ? null : buildPeriod(0, dayCount),
        };
  return formatFakeReceipt({
    ...access,
    transactionId,
    originalTransactionId: transactionId,
    revokedAt: null,
  });
}

/** Returns a store that charges nothing. Its subscriptions last one period and do not renew. */
export function createFakeStore({
  documents,
  chooseOutcome,
}: FakeStoreOptions): Billing {
  async function readPayments(): Promise<FakePayment[]> {
    return (await documents.readDocument<FakePayment[]>(PAYMENTS_KEY)) ?? [];
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const approvedPayments = (await readPayments()).filter(
      ({ approvalTimeMs }) =>
        approvalTimeMs === null || approvalTimeMs <= Date.now(),
    );
    return { receipts: approvedPayments.map(({ receipt }) => receipt) };
  }

  return {
    async getProducts() {
      const outage = await documents.readDocument<FakeOutage>(OUTAGE_KEY);
      if (outage === "unavailable") throw new BillingError("unavailable");
      if (outage === "unresponsive") await new Promise(() => undefined);
      return PRODUCT_IDS.map(getProduct);
    },
    async purchase(productId) {
      const outcome = await chooseOutcome(getProduct(productId));
      if (outcome === "cancel") return { status: "cancelled" };
      if (outcome === "failure") throw new BillingError("declined");

      const receipt = createReceipt(productId, outcome);
      const isPending = outcome === "pending";
      const approvalTimeMs = isPending
        ? Date.now() + PENDING_DURATION_SECONDS * 1000
        : null;
      await documents.writeDocument(PAYMENTS_KEY, [
        ...(await readPayments()),
        { receipt, approvalTimeMs },
      ]);
      return isPending
        ? { status: "pending" }
        : { status: "purchased", receipt };
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
