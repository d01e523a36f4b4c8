import { describe, expect, it } from "vitest";
import { REMNANTS } from "../records/collections";
import { isLiveRecord } from "../records/recordMetadata";
import { createRunDriver, createShelfInputs } from "../test/recutFactories";
import { createRunContent, createUnsavedRun } from "../test/runFactories";
import { createRemnant } from "../test/workshopFactories";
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
      const inputs = createShelfInputs({ qty: 3 });
      const remnants = [createRemnant()];
      const run = createUnsavedRun(inputs, {
        content: createRunContent(inputs, { remnants }),
      });
      const driver = await createRunDriver({ inputs, run, remnants });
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
