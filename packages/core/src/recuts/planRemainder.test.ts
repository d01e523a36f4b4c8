import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { listPendingCalculations } from "../plans/calculations";
import { REMNANTS } from "../records/collections";
import { NO_BAND_EDGES } from "../records/part";
import { createBand } from "../test/factories";
import {
  createRemnantRunDriver,
  createRunDriver,
  createShelfInputs,
} from "../test/recutFactories";
import { isActiveSheet } from "../workshop/cutSheets";
import { getRunStatus } from "../workshop/runStatus";
import { saveRecut } from "./saveRecut";

/** Returns a run of three sheets with one part each, of which the first is cut. */
async function createStartedRun(sheet = {}) {
  const inputs = createShelfInputs({ qty: 3 }, sheet);
  const driver = await createRunDriver({ inputs });
  await driver.markFirstCut();
  return { driver, inputs };
}

function updatePart(inputs, values) {
  return { ...inputs, parts: [{ ...inputs.parts[0], ...values }] };
}

describe("planRemainder", () => {
  it("returns null for a draft", async () => {
    const inputs = createShelfInputs();

    expect(
      await (await createRunDriver({ inputs })).planRemainder(inputs),
    ).toBeNull();
  });

  it.each([
    ["quantity", { qty: 5 }, 4],
    ["name", { name: "Base" }, 2],
    ["size", { lengthMm: 590 }, 3],
    ["shape", { shapeId: 2 }, 3],
    ["material", { material: "Oak" }, 3],
  ])(
    "plans the missing instances after a change of %s",
    async (_, values, expectedQty) => {
      const { driver, inputs } = await createStartedRun();

      const remainder = await driver.planRemainder(updatePart(inputs, values));

      expect(remainder?.inputs.parts).toMatchObject([{ qty: expectedQty }]);
    },
  );

  it.each([
    ["another code", { code: "F" }, 2],
    ["another name", { name: "Base" }, 3],
    ["another group", { groupName: "Wall 2" }, 3],
  ])(
    "plans the missing instances after an import replaced the part by one with %s",
    async (_, values, expectedQty) => {
      const { driver, inputs } = await createStartedRun();

      const remainder = await driver.planRemainder(
        updatePart(inputs, { id: randomUUID(), ...values }),
      );

      expect(remainder?.inputs.parts).toMatchObject([{ qty: expectedQty }]);
    },
  );

  it("counts a cut instance for only one of two identical imported parts", async () => {
    const { driver, inputs } = await createStartedRun();
    const parts = ["A", "B"].map((code) => ({
      ...inputs.parts[0],
      id: randomUUID(),
      code,
    }));

    const remainder = await driver.planRemainder({ ...inputs, parts });

    expect(remainder?.inputs.parts).toMatchObject([{ qty: 2 }, { qty: 3 }]);
  });

  it.each([
    ["a rectangle", {}, 2],
    [
      "an L shape",
      { shapeId: 4, shapeParams: { legAMm: 200, legBMm: 150 } },
      3,
    ],
  ])(
    "plans the missing instances of %s after its band moved to the opposite edge",
    async (_, shape, expectedQty) => {
      const band = createBand({ thicknessMm: 2 });
      const bandEdges = { ...NO_BAND_EDGES, left: band.id };
      const inputs = {
        ...createShelfInputs({ ...shape, qty: 3, bandEdges }),
        bands: [band],
      };
      const driver = await createRunDriver({ inputs });
      await driver.markFirstCut();

      const remainder = await driver.planRemainder(
        updatePart(inputs, { bandEdges: { ...NO_BAND_EDGES, right: band.id } }),
      );

      expect(remainder?.inputs.parts).toMatchObject([{ qty: expectedQty }]);
    },
  );

  it("does not count an instance that the second continuation has flagged", async () => {
    const { driver, inputs } = await createStartedRun();
    const firstContinuation = await driver.splitRun();
    const secondContinuation = await firstContinuation.saveContinuation(
      updatePart(inputs, { lengthMm: 590 }),
    );

    const remainder = await secondContinuation.planRemainder(inputs);

    expect(remainder?.inputs.parts).toMatchObject([{ qty: 3 }]);
  });

  it("plans nothing when the started sheets hold every part", async () => {
    const { driver, inputs } = await createStartedRun();

    expect(
      (await driver.planRemainder(updatePart(inputs, { qty: 1 })))?.inputs
        .parts,
    ).toEqual([]);
  });

  it("subtracts the started sheets from a limited stock", async () => {
    const { driver, inputs } = await createStartedRun({ qty: 3 });

    expect((await driver.planRemainder(inputs))?.inputs.sheets).toMatchObject([
      { qty: 2 },
    ]);
  });

  it("subtracts no started sheet from a stock whose material has changed", async () => {
    const { driver, inputs } = await createStartedRun({ qty: 3 });
    const sheets = [{ ...inputs.sheets[0], material: "Oak" }];

    const remainder = await driver.planRemainder({ ...inputs, sheets });

    expect(remainder?.inputs.sheets).toMatchObject([{ qty: 3 }]);
  });

  it("subtracts the started sheets from their own row in a copy of the project", async () => {
    const { driver, inputs } = await createStartedRun({ qty: 3, sortIndex: 0 });
    const sheets = [0, 1].map((sortIndex) => ({
      ...inputs.sheets[0],
      id: randomUUID(),
      sortIndex,
    }));

    const remainder = await driver.planRemainder({ ...inputs, sheets });

    expect(remainder?.inputs.sheets).toMatchObject([{ qty: 2 }, { qty: 3 }]);
  });

  it("keeps an uncut sheet whose offcut a recut needs", async () => {
    const { driver, inputs } = await createStartedRun();
    await driver.saveRecut();
    await driver.saveRecut();

    expect(
      (await driver.planRemainder(inputs))?.continuation.keptSheetIndices,
    ).toEqual([0, 1]);
  });

  it("does not count a replacement as a further instance", async () => {
    const { driver, inputs } = await createStartedRun();
    await driver.saveRecut();

    expect((await driver.planRemainder(inputs))?.inputs.parts).toMatchObject([
      { qty: 2 },
    ]);
  });

  it("counts the started sheets of every earlier run", async () => {
    const { driver, inputs } = await createStartedRun();
    const continuation = await driver.saveContinuation(inputs);
    await continuation.markFirstCut();

    const remainder = await continuation.planRemainder(
      updatePart(inputs, { qty: 4 }),
    );

    expect(remainder?.inputs.parts).toMatchObject([{ qty: 1 }]);
  });
});

describe("a continuation", () => {
  it("leaves only the started sheets in its parent", async () => {
    const { driver, inputs } = await createStartedRun();

    await driver.saveContinuation(inputs);

    expect((await driver.loadRun()).sheets.map(isActiveSheet)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("completes its parent once the started sheets are cut", async () => {
    const { driver, inputs } = await createStartedRun();

    await driver.saveContinuation(inputs);

    const { progress, marks } = await driver.loadRun();
    expect(getRunStatus(progress, marks)).toBe("completed");
  });

  it("flags a resized part in its parent", async () => {
    const { driver, inputs } = await createStartedRun();

    await driver.saveContinuation(updatePart(inputs, { lengthMm: 590 }));

    expect((await driver.loadRun()).sheets[0].instances).toMatchObject([
      { isOutdated: true },
    ]);
  });

  it("flags a resized part in the run before its parent", async () => {
    const { driver, inputs } = await createStartedRun();
    const parent = await driver.splitRun();

    await parent.saveContinuation(updatePart(inputs, { lengthMm: 590 }));

    expect((await driver.loadRun()).sheets[0].instances).toMatchObject([
      { isOutdated: true },
    ]);
  });

  it("reports unplaced parts when the started sheets were the whole stock", async () => {
    const inputs = createShelfInputs({ qty: 1 }, { qty: 1 });
    const driver = await createRunDriver({ inputs });
    await driver.markFirstCut();

    const continuation = await driver.saveContinuation(
      updatePart(inputs, { qty: 2 }),
    );

    expect((await continuation.loadRun()).summary).toMatchObject({
      sheetsUsed: 0,
      unplacedCount: 1,
    });
  });

  it("releases the remnant of a replaced sheet", async () => {
    const inputs = createShelfInputs({ qty: 3 });
    const driver = await createRemnantRunDriver(inputs);
    await driver.markFirstCut(1);

    await driver.saveContinuation(inputs);

    expect(await driver.store.loadRecords(REMNANTS)).toMatchObject([
      { usedByRunId: null },
    ]);
  });

  it("counts as a calculation", async () => {
    const { driver, inputs } = await createStartedRun();

    await driver.saveContinuation(inputs);

    expect(
      listPendingCalculations(driver.store.state.getState().outbox),
    ).toHaveLength(2);
  });
});

describe("the recut of a part after a continuation", () => {
  async function listRecutsAfter(values, prepareRecut) {
    const { driver, inputs } = await createStartedRun();
    const recut = await driver.saveRecut();
    await prepareRecut?.(recut);
    const continuation = await driver.saveContinuation(
      updatePart(inputs, values),
    );
    const { linkedRuns } = await continuation.loadGroup();
    return linkedRuns.filter(({ recut }) => recut);
  }

  it("is cancelled when the part's size has changed", async () => {
    expect(await listRecutsAfter({ lengthMm: 590 })).toEqual([]);
  });

  it("stays when the part is still needed", async () => {
    expect(await listRecutsAfter({ qty: 5 })).toHaveLength(1);
  });

  it("stays when it is already cut", async () => {
    expect(
      await listRecutsAfter({ lengthMm: 590 }, (recut) => recut.markFirstCut()),
    ).toHaveLength(1);
  });

  it("leaves its sheet to the continuation when it is cancelled", async () => {
    const { driver, inputs } = await createStartedRun({ qty: 4 });
    const options = await driver.planRecut();
    const newSheet = options.find(({ source }) => source.kind === "sheet");
    await saveRecut(driver.store, await driver.loadRun(), newSheet);

    const remainder = await driver.planRemainder(
      updatePart(inputs, { lengthMm: 590 }),
    );

    expect(remainder?.inputs.sheets).toMatchObject([{ qty: 3 }]);
  });
});
