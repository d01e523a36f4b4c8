import { buildDeleteChange } from "@sheetwright/core/records/changes";
import { REMNANTS } from "@sheetwright/core/records/collections";
import { cancelRecut } from "@sheetwright/core/recuts/saveRecut";
import {
  buildKeepChanges,
  listKeepableOffcuts,
} from "@sheetwright/core/remnants/keptOffcuts";
import type { RunDriver } from "@sheetwright/core/test/recutFactories";
import { describe, expect, it } from "vitest";
import { syncInOrder } from "../../test/cuttingDevices";
import { createRunTeam } from "../../test/runDevices";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

const SYNC_ORDERS = [
  ["tom", "maya"],
  ["maya", "tom"],
] as const;
const IN_STOCK = { deletedAt: null, usedByRunId: null };

async function keepOffcut(driver: RunDriver) {
  const run = await driver.loadRun();
  await driver.store.commitChanges(
    buildKeepChanges(run, listKeepableOffcuts(run, 0)),
  );
}

async function deleteRecut(recut: RunDriver) {
  await cancelRecut(recut.store, await recut.loadRun(), server.currentTime);
}

describe("an offcut on which Maya cancels a recut", () => {
  it.each(SYNC_ORDERS)(
    "stays in stock when Tom keeps it and %s syncs before %s",
    async (first, second) => {
      const team = await createRunTeam(server);
      await deleteRecut(await team.maya.driver.saveRecut());
      await keepOffcut(team.tom.driver);

      await syncInOrder(team[first], team[second]);

      expect(await team.user.pullRecords("remnant")).toMatchObject([IN_STOCK]);
    },
  );

  it.each(SYNC_ORDERS)(
    "stays in stock when Tom keeps it again and %s syncs before %s",
    async (first, second) => {
      const team = await createRunTeam(server);
      const { user, maya, tom } = team;
      await deleteRecut(await maya.driver.saveRecut());
      await syncInOrder(maya, tom);
      await deleteRecut(await maya.driver.saveRecut());
      await keepOffcut(tom.driver);

      await syncInOrder(team[first], team[second]);

      expect(await user.pullRecords("remnant")).toMatchObject([IN_STOCK]);
    },
  );

  it("stays in stock when she has already received Tom's keep", async () => {
    const { user, maya, tom } = await createRunTeam(server);
    const recut = await maya.driver.saveRecut();
    await keepOffcut(tom.driver);
    await syncInOrder(maya, tom, maya);
    await deleteRecut(recut);

    await maya.syncChanges();

    expect(await user.pullRecords("remnant")).toMatchObject([IN_STOCK]);
  });

  it.each(SYNC_ORDERS)(
    "goes to Tom's recut when %s syncs before %s",
    async (first, second) => {
      const team = await createRunTeam(server);
      await deleteRecut(await team.maya.driver.saveRecut());
      const { runId } = await team.tom.driver.saveRecut();

      await syncInOrder(team[first], team[second]);

      expect(await team.user.pullRecords("remnant")).toMatchObject([
        { deletedAt: null, usedByRunId: runId },
      ]);
    },
  );
});

describe("an offcut that Maya keeps and deletes", () => {
  it("stays deleted when Tom's earlier keep arrives", async () => {
    const { user, maya, tom } = await createRunTeam(server);
    await keepOffcut(tom.driver);
    await keepOffcut(maya.driver);
    const [remnant] = await maya.store.loadRecords(REMNANTS);
    await maya.store.commitChanges([
      buildDeleteChange(REMNANTS, remnant, server.currentTime),
    ]);

    await syncInOrder(maya, tom);

    expect(await user.pullRecords("remnant")).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });
});
