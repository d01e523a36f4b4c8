import { describe, expect, it } from "vitest";
import { listPendingCalculations } from "../plans/calculations";
import { listRunRemnants } from "../remnants/runRemnants";
import {
  createRunDriver,
  createShelfInputs,
  RunDriver,
} from "../test/recutFactories";
import { replaceRun } from "./replaceRun";

async function startJob() {
  const inputs = createShelfInputs({ qty: 3 });
  const driver = await createRunDriver({ inputs });
  await driver.markFirstCut();
  return { inputs, driver };
}

async function createContinuedJob() {
  const { inputs, driver } = await startJob();
  return {
    inputs,
    driver,
    continuation: await driver.saveContinuation(inputs),
  };
}

async function createRecutJob() {
  const { driver } = await startJob();
  const { stock } = (await driver.loadRun()).sheets[0].layout;
  return {
    driver,
    recut: await driver.saveRecut(),
    moveToNewSheet: ([{ groups }]) => [{ stock, groups }],
  };
}

async function listLinkedIds(driver) {
  return (await driver.loadGroup()).linkedRuns.map(({ runId }) => runId);
}

describe("an edited continuation", () => {
  it("continues the job instead of its original", async () => {
    const { driver, continuation } = await createContinuedJob();

    const edit = await continuation.saveEdit();

    expect(await listLinkedIds(driver)).toEqual([driver.runId, edit.runId]);
  });

  it("keeps the started sheets and the project's snapshot", async () => {
    const { continuation } = await createContinuedJob();

    const { content } = await (await continuation.saveEdit()).loadRun();

    expect(content).toMatchObject({
      continuation: { keptSheetIndices: [0] },
      projectSnapshot: { parts: [{ qty: 3 }] },
    });
  });

  it("names the unedited run after a second edit", async () => {
    const { continuation } = await createContinuedJob();

    const edit = await (await continuation.saveEdit()).saveEdit();

    expect((await edit.loadRun()).summary.originalRunId).toBe(
      continuation.runId,
    );
  });

  it("uses no quota", async () => {
    const { continuation } = await createContinuedJob();

    const { store } = await continuation.saveEdit();

    expect(listPendingCalculations(store.state.getState().outbox)).toHaveLength(
      2,
    );
  });

  it.each([
    ["has a mark", (run) => run.markFirstCut(), "already being cut"],
    ["has a recut", (run) => run.saveRecut(), "already being cut"],
    ["is replaced", (run) => run.saveEdit(), "Run 3 has replaced"],
    ["is continued", (run, inputs) => run.saveContinuation(inputs), "in run 3"],
  ])(
    "is refused when the original %s",
    async (_, changeRun, expectedMessage) => {
      const { inputs, continuation } = await createContinuedJob();
      await changeRun(continuation, inputs);

      await expect(continuation.saveEdit()).rejects.toThrow(expectedMessage);
    },
  );
});

describe("an edited recut", () => {
  it("is the job's only recut", async () => {
    const { driver, recut } = await createRecutJob();

    const edit = await recut.saveEdit();

    expect(await listLinkedIds(driver)).toEqual([driver.runId, edit.runId]);
  });

  it("is started", async () => {
    const { recut } = await createRecutJob();

    const { progress } = await (await recut.saveEdit()).loadRun();

    expect(progress).toMatchObject({ cutCount: 1 });
  });

  it("takes over the claim on its offcut", async () => {
    const { recut } = await createRecutJob();

    const edit = await recut.saveEdit();

    expect(listRunRemnants(await edit.loadRun())).toMatchObject([
      { remnant: { usedByRunId: edit.runId, deletedAt: null } },
    ]);
  });

  it("names no offcut on a new sheet", async () => {
    const { recut, moveToNewSheet } = await createRecutJob();

    const edit = await recut.saveEdit(moveToNewSheet);

    expect((await edit.loadRun()).recut).toMatchObject({ offcut: null });
  });

  it("frees the offcut that it has left", async () => {
    const { driver, recut, moveToNewSheet } = await createRecutJob();

    await recut.saveEdit(moveToNewSheet);

    const [{ source }] = await driver.planRecut();
    expect(source).toMatchObject({ offcut: { sheetIndex: 0, isKept: false } });
  });

  it("claims the offcut again with the original layout", async () => {
    const { recut, moveToNewSheet } = await createRecutJob();
    const { store, projectId } = recut;
    const { content } = await recut.loadRun();
    const edit = await (await recut.saveEdit(moveToNewSheet)).loadRun();
    const id = store.createId();

    await replaceRun(store, {
      id,
      projectId,
      content,
      isSheetCountMinimal: false,
      replacedRun: edit.summary,
    });

    const run = await new RunDriver(store, projectId, id).loadRun();
    expect(listRunRemnants(run)).toMatchObject([
      { remnant: { usedByRunId: id, deletedAt: null } },
    ]);
  });

  it("is refused after the first cut", async () => {
    const { recut } = await createRecutJob();
    await recut.markFirstCut();

    await expect(recut.saveEdit()).rejects.toThrow("already being cut");
  });
});
