import type { Billing } from "../plans/billing";
import { PRODUCT_IDS, type ProductId } from "../plans/products";
import { createAccount } from "./accountFactories";
import type { FakeServer } from "./fakeServer";

export const VERIFY_ROUTE = "POST /billing/verify";

const PRICES: Record<ProductId, number> = {
  pro_weekly: 4,
  pro_monthly: 10,
  pro_yearly: 90,
  pro_api_monthly: 30,
  pass_7_day: 6,
};

/** Returns a store in which every purchase succeeds. A receipt is the ID of its product. */
export function createBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getProducts: async () =>
      PRODUCT_IDS.map((productId) => ({
        productId,
        price: PRICES[productId],
        currency: "GBP",
      })),
    purchase: async (productId) => ({
      status: "purchased",
      receipt: productId,
    }),
    restore: async () => ({ receipts: [] }),
    getEntitlement: async () => ({ receipts: [] }),
    ...overrides,
  };
}

/** Makes `server` grant the product of each `createBilling` receipt, for seven days from then. */
export function acceptReceipts(server: FakeServer): void {
  server.setHandler(VERIFY_ROUTE, ({ body }) => {
    const { entitlement } = createAccount({
      productId: body.receipt as ProductId,
    });
    server.account = { ...server.account, entitlement };
    return { body: { entitlement } };
  });
}
