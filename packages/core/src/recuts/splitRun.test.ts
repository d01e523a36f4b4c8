import { describe, expect, it } from "vitest";
import { listPendingCalculations } from "../plans/calculations";
import { isQuotable } from "../quotes/quoteSource";
import {
  createRunDriver,
  createShelfInputs,
  createShelfRun,
} from "../test/recutFactories";
import { getRemainingContent } from "./continuedRun";
import { isEditedRun } from "./linkedRuns";
import { ReplacementError } from "./replacementError";
import { findKeptSheetIndices } from "./splitRun";

/** Three of five sheets in stock hold one part each. */
async function startJob(startedIndices = [0], sheet = {}) {
  const driver = await createRunDriver({
    inputs: createShelfInputs({ qty: 3 }, { qty: 5, ...sheet }),
  });
  for (const sheetIndex of startedIndices)
    await driver.markFirstCut(sheetIndex);
  return driver;
}

describe("findKeptSheetIndices", () => {
  it.each([
    [[], undefined],
    [[1], [1]],
    [[0, 1, 2], undefined],
  ])("maps the started sheets %j to %j", async (startedIndices, expected) => {
    const run = await (await startJob(startedIndices)).loadRun();

    expect(findKeptSheetIndices([run.summary], run.summary, run)).toEqual(
      expected,
    );
  });
});

describe("getRemainingContent", () => {
  it("is not quotable for a continuation without the project's snapshot", () => {
    const { content } = createShelfRun(createShelfInputs());
    content.continuation = { keptSheetIndices: [0], outdatedPartIds: [] };

    expect(isQuotable(getRemainingContent(content, [0]))).toBe(false);
  });
});

describe("splitRun", () => {
  it("moves the unstarted sheets, their parts and the remaining stock", async () => {
    const rest = await (await startJob([1])).splitRun([1]);

    expect((await rest.loadRun()).content).toMatchObject({
      layouts: [{ count: 2 }],
      snapshot: { parts: [{ qty: 2 }], sheets: [{ qty: 4 }] },
      projectSnapshot: { parts: [{ qty: 3 }] },
    });
  });

  it("leaves only the started sheets to cut in the run", async () => {
    const driver = await startJob();

    await driver.splitRun();

    expect((await driver.loadRun()).progress).toMatchObject({ cutCount: 1 });
  });

  it("leaves a sheet that a recut has taken out of stock", async () => {
    const driver = await startJob([0], { qty: 4, lengthMm: 700 });
    await driver.saveRecut();

    const [{ source }] = await (await driver.splitRun()).planRecut();

    expect(source).toMatchObject({ kind: "sheet", isInStock: false });
  });

  it("uses no quota", async () => {
    const { store } = await (await startJob()).splitRun();

    expect(listPendingCalculations(store.state.getState().outbox)).toHaveLength(
      1,
    );
  });

  it("does not count as an edit", async () => {
    const rest = await (await startJob()).splitRun();

    expect(isEditedRun((await rest.loadRun()).summary)).toBe(false);
  });

  it("adds nothing when it is repeated", async () => {
    const driver = await startJob();
    const { runId } = await driver.splitRun();

    await driver.splitRun([0], runId);

    expect((await driver.loadGroup()).linkedRuns).toHaveLength(2);
  });

  it("is refused once another sheet is started", async () => {
    const driver = await startJob([0, 1]);

    await expect(driver.splitRun([0])).rejects.toThrow(ReplacementError);
  });
});
