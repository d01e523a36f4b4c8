import { describe, expect, it } from "vitest";
import { buildKeepChanges, listSheetOffcuts } from "../remnants/keptOffcuts";
import {
  createRemnantRunDriver,
  createShelfInputs,
} from "../test/recutFactories";
import { buildCutSheets } from "../workshop/cutSheets";
import { getRunStatus } from "../workshop/runStatus";
import {
  buildCancelChanges,
  buildStartChanges,
} from "../workshop/workshopChanges";

/** Returns a started run and its unstarted continuation, whose first sheet is an unclaimed remnant. */
async function createJob() {
  const inputs = createShelfInputs({ qty: 5 });
  const parent = await createRemnantRunDriver(inputs);
  await parent.markFirstCut(1);
  const continuation = await parent.splitRun([1]);
  const [{ remnantId }] = (await continuation.loadRun()).content.layouts;
  return { inputs, parent, continuation, remnantId };
}

it("offers a recut no remnant that a draft continuation is planned on", async () => {
  const { parent, remnantId } = await createJob();

  const options = await parent.planRecut(1);

  expect(options.map(({ source }) => source.remnant?.id)).not.toContain(
    remnantId,
  );
});

describe("a draft continuation that is continued after an offcut of its remnant was kept", () => {
  async function createContinuedJob() {
    const job = await createJob();
    const { continuation, inputs } = job;
    const run = await continuation.loadRun();
    await continuation.store.commitChanges(
      buildKeepChanges(run, listSheetOffcuts(run, 0)),
    );
    return { ...job, nextRun: await continuation.saveContinuation(inputs) };
  }

  it("is in workshop", async () => {
    const { continuation } = await createContinuedJob();

    const { progress } = await continuation.loadRun();

    expect(getRunStatus(progress)).toBe("in_workshop");
  });

  it("claims the remnant", async () => {
    const { continuation, remnantId } = await createContinuedJob();

    const { remnantsById } = await continuation.loadRun();

    expect(remnantsById.get(remnantId)?.usedByRunId).toBe(continuation.runId);
  });

  it("keeps the remnant out of the next calculation after it was stopped", async () => {
    const { inputs, continuation, nextRun, remnantId } =
      await createContinuedJob();
    await continuation.store.commitChanges(
      buildCancelChanges(await continuation.loadRun(), new Date()),
    );

    const remainder = await nextRun.planRemainder(inputs);

    expect(remainder?.remnants.map(({ id }) => id)).not.toContain(remnantId);
  });
});

describe("a remnant that an offline device claimed for a replaced sheet", () => {
  async function createClaimedJob() {
    const job = await createJob();
    const run = await job.parent.loadRun();
    await job.parent.store.commitChanges(
      buildStartChanges({ ...run, sheets: buildCutSheets(run.content) }),
    );
    return job;
  }

  it("is released when its run is stopped", async () => {
    const { parent, remnantId } = await createClaimedJob();

    await parent.store.commitChanges(
      buildCancelChanges(await parent.loadRun(), new Date()),
    );

    const { remnantsById } = await parent.loadRun();
    expect(remnantsById.get(remnantId)?.usedByRunId).toBeNull();
  });

  it("is released by the next continuation", async () => {
    const { inputs, continuation, remnantId } = await createClaimedJob();

    await continuation.saveContinuation(inputs);

    const { remnantsById } = await continuation.loadRun();
    expect(remnantsById.get(remnantId)?.usedByRunId).toBeNull();
  });
});
