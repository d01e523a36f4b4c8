import { subDays } from "date-fns";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { getQuota } from "../plans/quota";
import { buildDeleteChange } from "../records/changes";
import { PROJECTS } from "../records/collections";
import { saveRun } from "../runs/saveRun";
import { createAccount } from "../test/accountFactories";
import { openRecordStore } from "../test/factories";
import { FakeServer } from "../test/fakeServer";
import { createMemoryKeyValueStore } from "../test/memoryKeyValueStore";
import { createUnsavedRun } from "../test/runFactories";
import { commitProject, openSyncDevice } from "../test/syncDevice";
import { purgeExpiredGuestProjects } from "./guestWork";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function createGuestWork() {
  const storage = createMemoryKeyValueStore();
  const store = await openRecordStore(storage);
  const inputs = await commitProject(store);
  const run = createUnsavedRun(inputs);
  await saveRun(store, run);
  return {
    storage,
    store,
    run,
    project: inputs.project,
    server: new FakeServer(createAccount()),
  };
}

async function signInAndSync({ server, storage }) {
  const { engine } = await openSyncDevice(server, { storage });
  await engine.syncNow();
  return engine;
}

async function readGuestQuota({ storage }) {
  const { trialRunId } = (await openRecordStore(storage)).state.getState();
  return getQuota({ isGuest: true, trialRunId, pendingCalculations: [] });
}

describe("adoptGuestWork", () => {
  it.each([0, 1, 2, 3, 4, 5, 6])(
    "uploads the guest's run once when the app is killed after %d writes",
    async (writeCount) => {
      const guest = await createGuestWork();
      guest.storage.remainingWriteCount = writeCount;
      await expect(signInAndSync(guest)).rejects.toThrow();
      guest.storage.remainingWriteCount = Number.POSITIVE_INFINITY;
      await signInAndSync(guest);
      expect(guest.server.listRequests("POST /runs")).toMatchObject([
        {
          body: {
            operation: { entityId: guest.run.id },
            content: guest.run.content,
          },
        },
      ]);
    },
  );

  it("leaves nothing for the next guest", async () => {
    const guest = await createGuestWork();
    await signInAndSync(guest);
    const store = await openRecordStore(guest.storage);
    expect(await store.loadRecords(PROJECTS)).toEqual([]);
  });

  it("keeps the trial used after a sign-out", async () => {
    const guest = await createGuestWork();
    const engine = await signInAndSync(guest);
    await engine.removeLocalData();
    expect((await readGuestQuota(guest)).remainingCount).toBe(0);
  });

  it("consumes the trial run with the guest token", async () => {
    const guest = await createGuestWork();
    await signInAndSync(guest);
    expect(guest.server.listRequests("POST /quota/consume")).toMatchObject([
      { token: "guest-token", body: { runId: guest.run.id } },
    ]);
  });

  it.each([
    ["rate_limited", 0],
    ["trial_used", 1],
  ])(
    "after the trial is refused with %s uploads %d runs",
    async (code, expectedCount) => {
      const guest = await createGuestWork();
      guest.server.setError("POST /quota/consume", code);
      await signInAndSync(guest);
      expect(guest.server.listRequests("POST /runs")).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe("purgeExpiredGuestProjects", () => {
  async function purgeAfterDays(dayCount) {
    const guest = await createGuestWork();
    await guest.store.commitChanges([
      buildDeleteChange(PROJECTS, guest.project, subDays(new Date(), dayCount)),
    ]);
    await purgeExpiredGuestProjects(guest.store, new Date());
    return guest;
  }

  it("keeps a project that can still be restored", async () => {
    const { store } = await purgeAfterDays(29);
    expect(await store.loadRecords(PROJECTS)).toHaveLength(1);
  });

  it("removes an expired project with its records and runs", async () => {
    const { storage } = await purgeAfterDays(31);
    expect(await storage.listKeys()).toEqual(["trial"]);
  });

  it("keeps the trial used", async () => {
    const guest = await purgeAfterDays(31);
    expect((await readGuestQuota(guest)).remainingCount).toBe(0);
  });
});
