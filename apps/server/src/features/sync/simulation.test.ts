import { getCollectionKey } from "@sheetwright/core/records/entities";
import { groupBy } from "@sheetwright/solver/collections";
import { describe, expect, it, vi } from "vitest";
import { findLostChanges } from "../../test/simulation/findLostChanges";
import { runSimulation } from "../../test/simulation/runSimulation";
import { setUpTestServer } from "../../test/testServer";

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const server = setUpTestServer();

async function pullAllRecords(user, cursor = 0) {
  const page = await user.pullPage(cursor);
  return page.hasMore
    ? [...page.records, ...(await pullAllRecords(user, page.cursor))]
    : page.records;
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

async function expectConvergence(store, serverRecords) {
  expect(store.state.getState()).toMatchObject({
    outbox: [],
    failures: [],
    unreadableKeys: [],
  });
  for (const group of groupBy(serverRecords, getCollectionKey).values()) {
    expect(indexById(await store.loadRecords(group[0]))).toEqual(
      indexById(group.map(({ record }) => record)),
    );
  }
}

describe("three devices with network faults and restarts", () => {
  it.each(SEEDS)(
    "converge and lose no confirmed edit with seed %d",
    async (seed) => {
      const admin = await server.signIn();
      const users = [
        admin,
        await server.signIn(admin.email),
        await server.addMember(admin),
      ];
      // Only the simulation starts a sync.
      vi.useFakeTimers({
        toFake: ["setTimeout", "clearTimeout"],
        shouldClearNativeTimers: true,
      });

      const { apps, confirmedChanges } = await runSimulation(
        seed,
        server.url,
        users,
      ).finally(() => vi.useRealTimers());

      const serverRecords = await pullAllRecords(admin);
      for (const { engine, store } of apps) {
        engine.stopSyncing();
        await expectConvergence(store, serverRecords);
      }
      expect(findLostChanges(confirmedChanges, serverRecords)).toEqual([]);
    },
  );
});
