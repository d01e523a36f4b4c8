import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { buildUpdateChange } from "../records/changes";
import { REMNANTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import {
  createRemnantRunDriver,
  createRunDriver,
  createShelfInputs,
} from "../test/recutFactories";
import { createRemnant } from "../test/workshopFactories";
import { loadProjectClaimChanges } from "./reclaimRemnants";
import { loadProjectReleaseChanges } from "./releaseRemnants";
import { getRemnantStatus } from "./remnantStatus";

/** Resolves to the statuses of the remnants that are then in the library. */
async function releaseRemnants({ store, projectId }) {
  await store.commitChanges(
    await loadProjectReleaseChanges(store, projectId, new Date()),
  );
  return (await store.loadRecords(REMNANTS))
    .filter(isLiveRecord)
    .map(getRemnantStatus);
}

describe("loadProjectReleaseChanges", () => {
  it.each([
    ["another sheet", 1, "available"],
    ["the remnant", 0, "used"],
  ])(
    "with a mark on %s (index %i) leaves a claimed remnant %s",
    async (_, sheetIndex, expectedStatus) => {
      const driver = await createRemnantRunDriver();
      await driver.markFirstCut(sheetIndex);

      expect(await releaseRemnants(driver)).toEqual([expectedStatus]);
    },
  );

  it("ends the project's reservations", async () => {
    const inputs = createShelfInputs();
    const driver = await createRunDriver({
      inputs,
      remnants: [createRemnant({ reservedProjectId: inputs.project.id })],
    });

    expect(await releaseRemnants(driver)).toEqual(["available"]);
  });

  it("does not turn the offcut of an uncut recut into stock", async () => {
    const driver = await createRunDriver();
    await driver.saveRecut();

    expect(await releaseRemnants(driver)).toEqual([]);
  });
});

describe("loadProjectClaimChanges", () => {
  /** Resolves to all remnants after the claims. */
  async function claimRemnants({ store, projectId }) {
    await store.commitChanges(await loadProjectClaimChanges(store, projectId));
    return store.loadRecords(REMNANTS);
  }

  it("returns a released remnant to its started run", async () => {
    const driver = await createRemnantRunDriver();
    await driver.markFirstCut(1);
    await releaseRemnants(driver);

    expect(await claimRemnants(driver)).toMatchObject([
      { usedByRunId: driver.runId },
    ]);
  });

  it("returns a released offcut to its recut", async () => {
    const recut = await (await createRunDriver()).saveRecut();
    await releaseRemnants(recut);

    expect(await claimRemnants(recut)).toMatchObject([
      { usedByRunId: recut.runId, deletedAt: null },
    ]);
  });

  it("claims nothing for a draft", async () => {
    expect(await claimRemnants(await createRemnantRunDriver())).toMatchObject([
      { usedByRunId: null },
    ]);
  });

  it.each([
    ["used", { usedByRunId: randomUUID() }],
    ["reserved", { usedByRunId: null, reservedProjectId: randomUUID() }],
    ["deleted", { usedByRunId: null, deletedAt: new Date().toISOString() }],
  ])("leaves a remnant that was %s after its release", async (_, values) => {
    const driver = await createRemnantRunDriver();
    await driver.markFirstCut(1);
    await releaseRemnants(driver);
    const [remnant] = await driver.store.loadRecords(REMNANTS);
    await driver.store.commitChanges([
      buildUpdateChange(REMNANTS, remnant, values),
    ]);

    expect(await claimRemnants(driver)).toMatchObject([values]);
  });
});
