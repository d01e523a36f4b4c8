import { randomUUID } from "node:crypto";
import { CUT_TYPES } from "@sheetwright/solver/model/job";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { buildCuttingReport } from "../exports/report/cuttingReport";
import { listLabels } from "../labels/listLabels";
import { listPendingCalculations } from "../plans/calculations";
import { buildUpdateChange } from "../records/changes";
import { getRunCollection, REMNANTS } from "../records/collections";
import { buildKeepChanges, listKeepableOffcuts } from "../remnants/keptOffcuts";
import { findLatestRun } from "../runs/findLatestRun";
import { createExportSource, listTexts } from "../test/exportFactories";
import { createProject } from "../test/factories";
import { createRunDriver, createShelfInputs } from "../test/recutFactories";
import {
  createCutMarks,
  createCuttingRun,
  createRemnant,
  createStripContent,
} from "../test/workshopFactories";
import { describeRecutSource } from "./describeRecut";
import { listRecutCandidates } from "./recutCandidates";
import { cancelRecut } from "./saveRecut";

async function describeOptions(driver) {
  return (await driver.planRecut()).map(({ source }) =>
    describeRecutSource(source, driver.runId),
  );
}

async function listSourceKinds(driver) {
  return (await driver.planRecut()).map(({ source }) => source.kind);
}

function createSingleSheetDriver() {
  return createRunDriver({ inputs: createShelfInputs({ qty: 1 }) });
}

async function keepOffcut(driver, values) {
  const run = await driver.loadRun();
  await driver.store.commitChanges(
    buildKeepChanges(run, listKeepableOffcuts(run, 0)),
  );
  const [remnant] = await driver.store.loadRecords(REMNANTS);
  await driver.store.commitChanges([
    buildUpdateChange(REMNANTS, remnant, values),
  ]);
}

/** Returns a run of one sheet whose offcut is in the library with `values`. */
async function createKeptOffcutDriver(values = {}) {
  const driver = await createSingleSheetDriver();
  await keepOffcut(driver, values);
  return driver;
}

async function createCancelledRecutDriver() {
  const driver = await createSingleSheetDriver();
  const recut = await driver.saveRecut();
  await cancelRecut(driver.store, await recut.loadRun(), new Date(0));
  return driver;
}

describe("planRecut", () => {
  it("offers an offcut, then a remnant, then a new sheet", async () => {
    const driver = await createRunDriver({ remnants: [createRemnant()] });

    expect(await listSourceKinds(driver)).toEqual([
      "offcut",
      "remnant",
      "sheet",
    ]);
  });

  it("prefers an offcut that is already cut", async () => {
    const driver = await createRunDriver();
    await driver.markFirstCut(1);

    expect((await describeOptions(driver))[0]).toEqual({
      name: "Offcut of sheet 2",
      status: "Already cut",
    });
  });

  it("names the cut that frees a pending offcut", async () => {
    const [{ status }] = await describeOptions(await createRunDriver());

    expect(status).toBe("Comes free at cut 1");
  });

  it("selects the smallest remnant that holds the part", async () => {
    const remnants = [900, 650, 550].map((lengthMm) =>
      createRemnant({ lengthMm }),
    );
    const [, { source }] = await (
      await createRunDriver({ remnants })
    ).planRecut();

    expect(source.remnant?.lengthMm).toBe(650);
  });

  it.each([
    ["another material", { material: "Oak" }],
    ["the grain across the part", { grain: "width" }],
    ["another project's reservation", { reservedProjectId: randomUUID() }],
  ] as const)("skips a remnant with %s", async (_, values) => {
    const driver = await createRunDriver({
      inputs: createShelfInputs({ grainLocked: true }),
      remnants: [createRemnant(values)],
    });

    expect(await listSourceKinds(driver)).not.toContain("remnant");
  });

  it("offers a kept offcut once", async () => {
    expect(await listSourceKinds(await createKeptOffcutDriver())).toEqual([
      "offcut",
      "sheet",
    ]);
  });

  it.each([
    ["used", { usedByRunId: randomUUID() }],
    ["shortened", { lengthMm: 500 }],
    ["deleted", { deletedAt: new Date().toISOString() }],
  ])("skips a kept offcut that was since %s", async (_, values) => {
    expect(await listSourceKinds(await createKeptOffcutDriver(values))).toEqual(
      ["sheet"],
    );
  });

  it("skips the offcut that an earlier recut has taken", async () => {
    const driver = await createRunDriver();
    await driver.saveRecut();

    expect((await describeOptions(driver))[0].name).toBe("Offcut of sheet 2");
  });

  it("offers the offcut of a cancelled recut again", async () => {
    const driver = await createCancelledRecutDriver();

    expect(await listSourceKinds(driver)).toEqual(["offcut", "sheet"]);
  });

  it("skips the offcut of a cancelled recut that was since kept and deleted", async () => {
    const driver = await createCancelledRecutDriver();

    await keepOffcut(driver, { deletedAt: new Date().toISOString() });

    expect(await listSourceKinds(driver)).toEqual(["sheet"]);
  });

  it("uses what an earlier recut left of its new sheet", async () => {
    const driver = await createKeptOffcutDriver({ lengthMm: 500 });
    await driver.saveRecut();

    expect((await describeOptions(driver))[0].name).toBe(
      "Offcut of an earlier recut",
    );
  });

  it("reports that the run has used up a limited stock", async () => {
    const driver = await createRunDriver({
      inputs: createShelfInputs({}, { qty: 2 }),
    });

    expect((await describeOptions(driver)).at(-1)).toEqual({
      name: "New sheet",
      status: "None left in stock",
    });
  });
});

describe("saveRecut", () => {
  it.each(CUT_TYPES)("keeps the parent's %s cut type", async (cutType) => {
    const driver = await createRunDriver({
      inputs: { ...createShelfInputs(), project: createProject({ cutType }) },
    });

    const recut = await driver.saveRecut();

    expect((await recut.loadRun()).summary.cutType).toBe(cutType);
  });

  it("marks its offcut as used", async () => {
    const driver = await createRunDriver();

    await driver.saveRecut();

    expect(listKeepableOffcuts(await driver.loadRun(), 0)).toMatchObject([
      { isUsed: true },
    ]);
  });

  it("uses no quota", async () => {
    const driver = await createRunDriver();

    await driver.saveRecut();

    expect(
      listPendingCalculations(driver.store.state.getState().outbox),
    ).toMatchObject([{ runId: driver.runId }]);
  });

  it("leaves the parent as the latest run", async () => {
    const driver = await createRunDriver();

    await driver.saveRecut();

    const runs = await driver.store.loadRecords(
      getRunCollection(driver.projectId),
    );
    expect(findLatestRun(runs)?.id).toBe(driver.runId);
  });

  it("stores a run that has its own cutting report", async () => {
    const recut = await (await createRunDriver()).saveRecut();
    const { content } = await recut.loadRun();

    const { pages } = runToCompletion(
      buildCuttingReport(createExportSource({ content }), "a4"),
    );

    expect(pages.flatMap(listTexts)).toContain("Shelf");
  });

  it("names the job's offcut in its report", async () => {
    const recut = await (await createRunDriver()).saveRecut();
    const { content } = await recut.loadRun();

    const { pages } = runToCompletion(
      buildCuttingReport(createExportSource({ content }), "a4"),
    );

    expect(pages.flatMap(listTexts).join()).toMatch(/Offcut of sheet \d/);
  });

  it("gives the replacement the spoiled instance's label", async () => {
    const driver = await createRunDriver();

    const recut = await driver.saveRecut(1);

    expect(
      listLabels(await recut.loadRun(), "https://app.example", null),
    ).toMatchObject([
      {
        url: `https://app.example/label/${driver.runId}/A/1`,
        partInstance: { sheetIndex: 1, instance: 1, part: { qty: 2 } },
      },
    ]);
  });
});

describe("cancelRecut", () => {
  it("returns an offcut to the job without leaving it in the library", async () => {
    const driver = await createRunDriver();
    const recut = await driver.saveRecut();

    await cancelRecut(driver.store, await recut.loadRun(), new Date());

    expect(listKeepableOffcuts(await driver.loadRun(), 0)).toMatchObject([
      { isKept: false, isUsed: false },
    ]);
  });

  it("returns a kept offcut to the library", async () => {
    const driver = await createKeptOffcutDriver();
    const recut = await driver.saveRecut();

    await cancelRecut(driver.store, await recut.loadRun(), new Date());

    expect(listKeepableOffcuts(await driver.loadRun(), 0)).toMatchObject([
      { isKept: true, isUsed: false },
    ]);
  });
});

describe("listRecutCandidates", () => {
  it("lists the user's instances before those that a teammate cut later", () => {
    const run = createCuttingRun({
      content: createStripContent({ sheetCount: 2 }),
      marks: [
        ...createCutMarks(7, { createdBy: "tom", sheetIndex: 1 }),
        ...createCutMarks(7, { createdBy: "maya" }),
      ],
    });

    expect(listRecutCandidates(run, "tom")[0].sheetIndex).toBe(1);
  });

  it("lists the most recently cut instance first", async () => {
    const driver = await createRunDriver();
    await driver.markFirstCut(1);

    expect(listRecutCandidates(await driver.loadRun(), null)).toMatchObject([
      { instance: 1, isCut: true },
      { instance: 0, isCut: false },
    ]);
  });
});
