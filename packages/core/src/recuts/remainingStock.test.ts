import { describe, expect, it } from "vitest";
import { createRunDriver, createShelfInputs } from "../test/recutFactories";
import { deductRecutSheets } from "./remainingStock";

/** A sheet holds one part, so a recut needs a new one. */
async function startJob() {
  const driver = await createRunDriver({
    inputs: createShelfInputs({ qty: 3 }, { qty: 4, lengthMm: 700 }),
  });
  await driver.markFirstCut();
  return driver;
}

async function loadDeductedQty(driver) {
  const group = await driver.loadGroup();
  return deductRecutSheets(group.run.content.snapshot.sheets, group)[0].qty;
}

describe("deductRecutSheets", () => {
  it("deducts the sheet of a recut", async () => {
    const driver = await startJob();
    await driver.saveRecut();

    expect(await loadDeductedQty(driver)).toBe(3);
  });

  it("keeps the sheets of the run itself", async () => {
    expect(await loadDeductedQty(await startJob())).toBe(4);
  });
});
