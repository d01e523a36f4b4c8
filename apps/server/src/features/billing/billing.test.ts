import { randomUUID } from "node:crypto";
import { addHours } from "date-fns";
import { describe, expect, it, vi } from "vitest";
import { setUpTestServer } from "../../test/testServer";
import { grantPlan } from "./grantPlan";

/** Each receipt is its transaction as JSON. */
const verifyReceipt = vi.fn(async (receipt) => JSON.parse(receipt));
const server = setUpTestServer({ receiptVerifier: { verifyReceipt } });

const getTimeInDays = (dayCount) =>
  addHours(server.currentTime, dayCount * 24).toISOString();
const sendReceipt = (user, transaction) =>
  user.post("/billing/verify", { receipt: JSON.stringify(transaction) });

function createPass() {
  const transactionId = randomUUID();
  return {
    store: "apple",
    transactionId,
    originalTransactionId: transactionId,
    productId: "pass_7_day",
    period: null,
    revokedAt: null,
  };
}

function createSubscription(overrides = {}) {
  const period = { startsAt: getTimeInDays(0), expiresAt: getTimeInDays(30) };
  return { ...createPass(), productId: "pro_monthly", period, ...overrides };
}

async function createBuyer(transaction) {
  const user = await server.signIn();
  await sendReceipt(user, transaction);
  return user;
}

describe("the 7-day pass", () => {
  it("gives Pro for seven days on every device", async () => {
    const phone = await createBuyer(createPass());
    const website = await server.signIn(phone.email);

    expect(await website.getEntitlement()).toMatchObject({
      plan: "pro",
      planSource: "store",
      passExpiresAt: getTimeInDays(7),
    });
  });

  it("returns to Free with every record intact", async () => {
    const user = await createBuyer(createPass());
    for (let index = 0; index < 5; index++) await user.pushProject();
    const page = await user.pullPage();

    server.advanceTime({ days: 7 });

    expect((await user.getEntitlement()).plan).toBe("free");
    expect(await user.pullPage()).toEqual(page);
  });

  it.each([
    ["another pass", createPass, 14],
    ["a subscription", createSubscription, 37],
  ])("starts when %s ends", async (_, createTransaction, expectedDayCount) => {
    const user = await createBuyer(createTransaction());

    const { body } = await sendReceipt(user, createPass());

    expect(body.entitlement.passExpiresAt).toBe(
      getTimeInDays(expectedDayCount),
    );
  });

  it("is granted by a retry after the verification failed", async () => {
    const user = await server.signIn();
    const pass = createPass();
    verifyReceipt.mockRejectedValueOnce(new Error("store timeout"));

    expect((await sendReceipt(user, pass)).status).toBe(500);
    expect((await sendReceipt(user, pass)).body.entitlement.plan).toBe("pro");
  });
});

describe("a replayed receipt", () => {
  it("extends nothing", async () => {
    const pass = createPass();
    const user = await createBuyer(pass);
    server.advanceTime({ days: 8 });

    const { body } = await sendReceipt(user, pass);

    expect(body.entitlement).toMatchObject({
      plan: "free",
      passExpiresAt: getTimeInDays(-1),
    });
  });

  it("unlocks no second account", async () => {
    const pass = createPass();
    await createBuyer(pass);

    expect((await sendReceipt(await server.signIn(), pass)).errorCode).toBe(
      "receipt_in_use",
    );
  });

  it("unlocks one of two accounts that send it at once", async () => {
    const pass = createPass();
    const users = [await server.signIn(), await server.signIn()];

    const responses = await Promise.all(
      users.map((user) => sendReceipt(user, pass)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("does not undo a refund", async () => {
    const pass = createPass();
    const user = await createBuyer({ ...pass, revokedAt: getTimeInDays(0) });

    expect((await sendReceipt(user, pass)).body.entitlement.plan).toBe("free");
  });

  it.each([
    ["pass", "free", createPass],
    ["live subscription", "pro", createSubscription],
  ])(
    "of a deleted account's %s leaves a new account on %s",
    async (_, expectedPlan, createTransaction) => {
      const transaction = createTransaction();
      await (await createBuyer(transaction)).post("/me/delete", {
        successors: [],
      });

      const user = await createBuyer(transaction);

      expect((await user.getEntitlement()).plan).toBe(expectedPlan);
    },
  );
});

describe("a subscription", () => {
  const createRenewal = ({ originalTransactionId }) =>
    createSubscription({ originalTransactionId });

  it("continues with a renewal", async () => {
    const subscription = createSubscription();
    const user = await createBuyer(subscription);
    server.advanceTime({ days: 31 });

    expect(
      (await sendReceipt(user, createRenewal(subscription))).body.entitlement
        .plan,
    ).toBe("pro");
  });

  it("binds its renewals to the same account", async () => {
    const subscription = createSubscription();
    await createBuyer(subscription);

    expect(
      (await sendReceipt(await server.signIn(), createRenewal(subscription)))
        .errorCode,
    ).toBe("receipt_in_use");
  });

  it("ends with a refund", async () => {
    const subscription = createSubscription();
    const user = await createBuyer(subscription);

    const { body } = await sendReceipt(user, {
      ...subscription,
      revokedAt: getTimeInDays(0),
    });

    expect(body.entitlement.plan).toBe("free");
  });

  it("starts at once when the store's clock is ahead", async () => {
    const subscription = createSubscription();
    server.advanceTime({ minutes: -1 });

    expect(
      (await (await createBuyer(subscription)).getEntitlement()).plan,
    ).toBe("pro");
  });
});

describe("grantPlan", () => {
  const grantApiPlan = (email) =>
    grantPlan(
      server.dependencies.database,
      { email, plan: "pro_api", dayCount: 30 },
      server.currentTime,
    );

  it("gives the plan with the source web", async () => {
    const user = await server.signIn();

    await grantApiPlan(user.email);

    expect(await user.getEntitlement()).toMatchObject({
      plan: "pro_api",
      planSource: "web",
    });
  });

  it("names an address without an account", async () => {
    await expect(grantApiPlan("nobody@oakline.example")).rejects.toThrow(
      "nobody@oakline.example",
    );
  });
});
