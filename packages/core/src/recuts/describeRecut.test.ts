import { describe, expect, it } from "vitest";
import { createRunDriver, createShelfInputs } from "../test/recutFactories";
import { describeOffcutUse } from "./describeRecut";

/** The sheet's offcut has room for two recuts. */
async function createRecut() {
  const driver = await createRunDriver({
    inputs: createShelfInputs({ qty: 1 }, { lengthMm: 2000 }),
  });
  return { driver, recut: await driver.saveRecut() };
}

describe("describeOffcutUse", () => {
  it("is null while the leftover is free", async () => {
    const { recut } = await createRecut();

    expect(describeOffcutUse(await recut.loadRun())).toBeNull();
  });

  it("warns when a later recut uses the leftover", async () => {
    const { driver, recut } = await createRecut();

    await driver.saveRecut();

    expect(describeOffcutUse(await recut.loadRun())).toMatch(/^Another recut/);
  });
});
