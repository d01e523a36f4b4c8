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

describe("startQuotaCheck", () => {
  it.each([
    [2, true],
    [3, false],
  ])(
    "after %i calculations elsewhere, resolves chargeRun to %s",
    async (count, expected) => {
      const { sessionStore } = await openStaleDevice(count);

      expect(await startQuotaCheck(sessionStore, []).chargeRun(RUN_ID)).toBe(
        expected,
      );
    },
  );

  it("adds the device's unsent calculations to the server's count", async () => {
    const { sessionStore } = await openStaleDevice(2);
    const pendingCalculation = {
      runId: randomUUID(),
      calculatedAt: new Date(),
    };

    expect(
      await startQuotaCheck(sessionStore, [pendingCalculation]).isExceeded,
    ).toBe(true);
  });

  it("refuses a run when the quota is used up during its search", async () => {
    const { server, sessionStore } = await openStaleDevice(2);
    server.setError("POST /quota/consume", "quota_exceeded");

    expect(await startQuotaCheck(sessionStore, []).chargeRun(RUN_ID)).toBe(
      false,
    );
  });

  it("charges nothing before the run is finished", async () => {
    const { server, sessionStore } = await openStaleDevice(0);

    await startQuotaCheck(sessionStore, []).isExceeded;

    expect(server.listRequests("POST /quota/consume")).toEqual([]);
  });

  it.each(["GET /me", "POST /quota/consume"])(
    "allows the run when %s times out",
    async (route) => {
      const { server, sessionStore } = await openStaleDevice(2);
      server.setHandler(route, () => new Promise(() => undefined));

      const isAllowed = startQuotaCheck(sessionStore, []).chargeRun(RUN_ID);
      await vi.advanceTimersByTimeAsync(QUOTA_CHECK_TIMEOUT_MS);

      expect(await isAllowed).toBe(true);
    },
  );
});
