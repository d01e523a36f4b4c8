import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { SessionStore } from "../session/sessionStore";
import { DocumentStore } from "../storage/documentStore";
import { createSingleTabCoordinator } from "../storage/tabCoordinator";
import { createAccount, createTokenStore } from "../test/accountFactories";
import { FakeServer, USER_TOKEN } from "../test/fakeServer";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { QUOTA_CHECK_TIMEOUT_MS, startQuotaCheck } from "./quotaCheck";

const RUN_ID = randomUUID();

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** The device has cached an unused quota, while the server has counted `monthlyCalcCount`. */
async function openStaleDevice(monthlyCalcCount) {
  const account = createAccount();
  const server = new FakeServer({
    ...account,
    entitlement: { ...account.entitlement, monthlyCalcCount },
  });
  const storage = createMemoryKeyValueStore();
  const sessionStore = await SessionStore.open({
    baseUrl: "",
    adapter: server.adapter,
    documents: new DocumentStore(storage),
    tokenStore: createTokenStore(storage),
    tabs: createSingleTabCoordinator(),
  });
  await sessionStore.startUserSession({ account, token: USER_TOKEN });
  return { server, sessionStore };
}

function suspendAccountRequests(server) {
  server.setHandler("GET /me", () => new Promise(() => undefined));
}

describe("startQuotaCheck", () => {
  it.each([
    [2, false],
    [3, true],
  ])(
    "after %i calculations elsewhere, resolves isExceeded to %s",
    async (count, expected) => {
      const { sessionStore } = await openStaleDevice(count);

      expect(await startQuotaCheck(sessionStore, () => []).isExceeded).toBe(
        expected,
      );
    },
  );

  it("adds the device's unsent calculations to the server's count", async () => {
    const { sessionStore } = await openStaleDevice(2);
    const pendingCalculation = { runId: RUN_ID, calculatedAt: new Date() };

    expect(
      await startQuotaCheck(sessionStore, () => [pendingCalculation])
        .isExceeded,
    ).toBe(true);
  });

  it("finds a quota that is used up during the search", async () => {
    const { server, sessionStore } = await openStaleDevice(2);
    const check = startQuotaCheck(sessionStore, () => []);
    await check.isExceeded;

    server.account.entitlement.monthlyCalcCount = 3;

    expect(await check.refetchIsExceeded()).toBe(true);
  });

  it("charges the run that chargeRun names", async () => {
    const { server, sessionStore } = await openStaleDevice(0);

    await startQuotaCheck(sessionStore, () => []).chargeRun(RUN_ID);

    expect(server.listRequests("POST /quota/consume")).toMatchObject([
      { body: { runId: RUN_ID } },
    ]);
  });

  it("allows the run when the first request times out", async () => {
    const { server, sessionStore } = await openStaleDevice(3);
    suspendAccountRequests(server);

    const isExceeded = startQuotaCheck(
      sessionStore,
      () => [],
    ).refetchIsExceeded();
    await vi.advanceTimersByTimeAsync(QUOTA_CHECK_TIMEOUT_MS);

    expect(await isExceeded).toBe(false);
  });

  it.each([
    [2, false],
    [3, true],
  ])(
    "keeps the first count of %i when the second request times out",
    async (count, expected) => {
      const { server, sessionStore } = await openStaleDevice(count);
      const check = startQuotaCheck(sessionStore, () => []);
      await check.isExceeded;
      suspendAccountRequests(server);

      const isExceeded = check.refetchIsExceeded();
      await vi.advanceTimersByTimeAsync(QUOTA_CHECK_TIMEOUT_MS);

      expect(await isExceeded).toBe(expected);
    },
  );
});
