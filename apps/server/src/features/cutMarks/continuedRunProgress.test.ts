import {
  getRunStatus,
  loadRunsInWorkshop,
} from "@sheetwright/core/workshop/runStatus";
import {
  buildCancelChanges,
  buildUnmarkChanges,
} from "@sheetwright/core/workshop/workshopChanges";
import { describe, expect, it } from "vitest";
import { syncInOrder } from "../../test/cuttingDevices";
import { createRunTeam } from "../../test/runDevices";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

async function markSheets(driver, sheetIndices) {
  for (const sheetIndex of sheetIndices) await driver.markFirstCut(sheetIndex);
}

async function stopCutting(driver) {
  await driver.store.commitChanges(
    buildCancelChanges(await driver.loadRun(), new Date()),
  );
}

async function loadStatus(driver) {
  return getRunStatus((await driver.loadRun()).progress);
}

async function isInWorkshop({ store, projectId, runId }) {
  const runs = await loadRunsInWorkshop(store, [{ id: projectId }]);
  return runs.some((run) => run.runId === runId);
}

/** Returns a run whose only kept sheet is cut, and whose progress counts a replaced sheet too. */
async function resumeContinuedRun(driver) {
  await markSheets(driver, [0]);
  const rest = await driver.splitRun([0]);
  await markSheets(rest, [0]);
  await stopCutting(rest);
  await rest.splitRun([0]);
  await markSheets(rest, [0]);
  return rest;
}

describe("a continued run with unsent marks", () => {
  it("leaves the workshop when its kept sheets are cut", async () => {
    const { maya } = await createRunTeam(server, 3);

    const rest = await resumeContinuedRun(maya.driver);

    expect(await isInWorkshop(rest)).toBe(false);
  });

  it("stays in the workshop while only a replaced sheet is cut", async () => {
    const { maya, tom } = await createRunTeam(server);
    await markSheets(maya.driver, [0]);
    await maya.driver.splitRun([0]);
    await markSheets(tom.driver, [1]);
    await syncInOrder(tom, maya);

    await maya.store.commitChanges(
      buildUnmarkChanges(
        await maya.driver.loadRun(),
        { sheetIndex: 0, stepIndex: 0 },
        new Date(),
      ),
    );

    expect(await isInWorkshop(maya.driver)).toBe(true);
  });
});

describe("the progress of a continued run", () => {
  it("is completed on a teammate's device when the kept sheets are cut", async () => {
    const { inputs, maya, tom } = await createRunTeam(server);
    await maya.driver.markFirstCut();
    await maya.driver.saveContinuation(inputs);

    await syncInOrder(maya, tom);

    expect(await loadStatus(tom.driver)).toBe("completed");
  });

  it.each([
    ["before", ({ maya, tom }) => syncInOrder(tom, maya)],
    ["after", ({ maya, tom }) => syncInOrder(maya, tom, maya)],
  ])(
    "ignores the marks of replaced sheets that arrive %s the continuation",
    async (_, syncDevices) => {
      const { maya, tom } = await createRunTeam(server);
      await markSheets(maya.driver, [0]);
      await maya.driver.splitRun([0]);
      await markSheets(tom.driver, [1]);

      await syncDevices({ maya, tom });

      expect((await maya.driver.loadRun()).progress).toMatchObject({
        cutCount: 1,
        doneCutCount: 1,
      });
    },
  );

  it("follows the later of two offline continuations", async () => {
    const { inputs, maya, tom } = await createRunTeam(server);
    await markSheets(maya.driver, [0]);
    await maya.driver.splitRun([0]);
    await markSheets(tom.driver, [0, 1]);
    await tom.driver.saveContinuation({
      ...inputs,
      parts: [{ ...inputs.parts[0], qty: 3 }],
    });

    await syncInOrder(maya, tom);

    expect((await tom.driver.loadRun()).progress.cutCount).toBe(2);
  });

  it("is completed when it was stopped before the continuation and resumed after it", async () => {
    const { maya } = await createRunTeam(server, 3);
    const rest = await resumeContinuedRun(maya.driver);

    await maya.syncChanges();

    expect(await loadStatus(rest)).toBe("completed");
  });

  it.each([
    ["another continuation", (driver) => driver.splitRun([0, 1])],
    ["a stop", stopCutting],
  ])("raises no conflict with %s", async (_, changeProgress) => {
    const { user, maya, tom } = await createRunTeam(server, 3);
    await markSheets(maya.driver, [0]);
    await maya.driver.splitRun([0]);
    await markSheets(tom.driver, [0, 1]);
    await changeProgress(tom.driver);

    await syncInOrder(maya, tom);

    expect(await user.pullRecords("syncConflict")).toEqual([]);
  });
});
