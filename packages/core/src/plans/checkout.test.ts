import { describe, expect, it, vi } from "vitest";
import { SessionStore } from "../session/sessionStore";
import { DocumentStore } from "../storage/documentStore";
import { createSingleTabCoordinator } from "../storage/tabCoordinator";
import { createAccount, createTokenStore } from "../test/accountFactories";
import {
  acceptReceipts,
  createBilling,
  VERIFY_ROUTE,
} from "../test/billingFactories";
import { FakeServer, USER_TOKEN } from "../test/fakeServer";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { BillingError } from "./billing";
import { purchaseProduct, restorePurchases, syncReceipts } from "./checkout";
import { ReceiptQueue } from "./receiptQueue";

const billing = createBilling();

async function createDevice() {
  const account = createAccount();
  const server = new FakeServer(account);
  acceptReceipts(server);
  const storage = createMemoryKeyValueStore();
  const device = {
    documents: new DocumentStore(storage),
    tabs: createSingleTabCoordinator(),
  };
  const sessionStore = await SessionStore.open({
    ...device,
    tokenStore: createTokenStore(storage),
    baseUrl: "https://sheetwright.example",
    adapter: server.adapter,
  });
  await sessionStore.startUserSession({ account, token: USER_TOKEN });
  return {
    server,
    sessionStore,
    storage,
    /** Each call returns a new instance, as after a restart. */
    openQueue: () =>
      new ReceiptQueue({ ...device, sessionStore, userId: account.user.id }),
    getPlan: () => sessionStore.getAccount().entitlement.plan,
  };
}

async function createDeviceWithQueuedReceipt() {
  const device = await createDevice();
  device.server.isReachable = false;
  await purchaseProduct(billing, device.openQueue(), "pass_7_day");
  device.server.isReachable = true;
  return device;
}

describe("purchaseProduct", () => {
  it("caches the plan that the server grants", async () => {
    const { openQueue, getPlan } = await createDevice();

    expect(await purchaseProduct(billing, openQueue(), "pro_api_monthly")).toBe(
      "verified",
    );
    expect(getPlan()).toBe("pro_api");
  });

  it.each(["pending", "cancelled"])(
    "sends nothing for a %s payment",
    async (status) => {
      const { server, openQueue } = await createDevice();

      await purchaseProduct(
        createBilling({ purchase: async () => ({ status }) }),
        openQueue(),
        "pro_monthly",
      );

      expect(server.listRequests(VERIFY_ROUTE)).toEqual([]);
    },
  );

  it.each(["internal", "rate_limited"])(
    "is unverified after the error %s",
    async (code) => {
      const { server, openQueue } = await createDevice();
      server.setError(VERIFY_ROUTE, code);

      expect(await purchaseProduct(billing, openQueue(), "pro_monthly")).toBe(
        "unverified",
      );
    },
  );

  it.each(["invalid_receipt", "receipt_in_use"])(
    "treats %s as final",
    async (code) => {
      const { server, openQueue } = await createDevice();
      server.setError(VERIFY_ROUTE, code);

      await expect(
        purchaseProduct(billing, openQueue(), "pro_monthly"),
      ).rejects.toMatchObject({ code });
      await syncReceipts(billing, openQueue());

      expect(server.listRequests(VERIFY_ROUTE)).toHaveLength(1);
    },
  );
});

describe("a queued receipt", () => {
  it("is sent once after reconnecting", async () => {
    const { server, openQueue } = await createDeviceWithQueuedReceipt();

    await syncReceipts(billing, openQueue());
    await syncReceipts(billing, openQueue());

    expect(server.listRequests(VERIFY_ROUTE)).toMatchObject([
      { body: { receipt: "pass_7_day" } },
    ]);
  });

  it("is granted while the store is unreachable", async () => {
    const { openQueue, getPlan } = await createDeviceWithQueuedReceipt();
    const getEntitlement = () =>
      Promise.reject(new BillingError("unavailable"));

    await syncReceipts(createBilling({ getEntitlement }), openQueue());

    expect(getPlan()).toBe("pro");
  });

  it("is not sent with another user's token", async () => {
    const { server, sessionStore, openQueue } =
      await createDeviceWithQueuedReceipt();
    await sessionStore.startUserSession({
      account: createAccount(),
      token: "other-token",
    });

    await expect(syncReceipts(billing, openQueue())).rejects.toThrow(
      "has ended",
    );

    expect(server.listRequests(VERIFY_ROUTE)).toEqual([]);
  });
});

it("reports a restored purchase that belongs to another account", async () => {
  const { server, openQueue } = await createDevice();
  server.setError(VERIFY_ROUTE, "receipt_in_use");
  const restore = async () => ({ receipts: ["pro_yearly"] });

  await expect(
    restorePurchases(createBilling({ restore }), openQueue()),
  ).rejects.toMatchObject({
    code: "receipt_in_use",
  });
});

async function createDeviceWithPendingPayment() {
  const device = await createDevice();
  const purchase = async () => ({ status: "pending" });
  await purchaseProduct(
    createBilling({ purchase }),
    device.openQueue(),
    "pass_7_day",
  );
  await syncReceipts(billing, device.openQueue());
  return device;
}

describe.each([
  ["pending", createDeviceWithPendingPayment],
  ["unverified", createDeviceWithQueuedReceipt],
])("a payment that is %s", (status, createPayment) => {
  it("prevents a second one after a restart", async () => {
    const { openQueue } = await createPayment();
    const purchase = vi.fn();

    expect(
      await purchaseProduct(
        createBilling({ purchase }),
        openQueue(),
        "pro_monthly",
      ),
    ).toBe(status);
    expect(purchase).not.toHaveBeenCalled();
  });

  it("is closed when the server grants it", async () => {
    const { openQueue } = await createPayment();
    const getEntitlement = async () => ({ receipts: ["pass_7_day"] });

    await syncReceipts(createBilling({ getEntitlement }), openQueue());

    expect(await openQueue().readOpenPaymentStatus()).toBeNull();
  });
});

it("allows a purchase once the user has reported the pending one as declined", async () => {
  const { openQueue } = await createDeviceWithPendingPayment();

  await openQueue().removePendingPayment();

  expect(await purchaseProduct(billing, openQueue(), "pro_monthly")).toBe(
    "verified",
  );
});

it("recovers a payment from the store when the queue is corrupt", async () => {
  const { storage, server, openQueue, getPlan } =
    await createDeviceWithQueuedReceipt();
  storage.values.set(`receipts/${server.account.user.id}`, "{");
  const getEntitlement = async () => ({ receipts: ["pass_7_day"] });

  await syncReceipts(createBilling({ getEntitlement }), openQueue());

  expect(getPlan()).toBe("pro");
});
