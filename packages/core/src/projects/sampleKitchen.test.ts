import { describe, expect, it } from "vitest";
import { PROJECTS } from "../records/collections";
import { ENTITIES } from "../records/entities";
import { hashInputs } from "../runs/hashInputs";
import { openRecordStore } from "../test/factories";
import { loadProjectInputs } from "./loadProjectInputs";
import { buildProjectChanges } from "./projectChanges";
import { SAMPLE_KITCHEN, SAMPLE_KITCHEN_INPUTS_HASH } from "./sampleKitchen";

function buildSampleChanges() {
  return buildProjectChanges(crypto.randomUUID(), SAMPLE_KITCHEN, () =>
    crypto.randomUUID(),
  );
}

describe("SAMPLE_KITCHEN", () => {
  it("consists of valid records", () => {
    for (const { entityType, changedValues } of buildSampleChanges()) {
      expect(ENTITIES[entityType].schema.parse(changedValues)).toEqual(
        changedValues,
      );
    }
  });

  it("has SAMPLE_KITCHEN_INPUTS_HASH after it is stored and loaded", async () => {
    const store = await openRecordStore();
    await store.commitChanges(buildSampleChanges());
    const [project] = await store.loadRecords(PROJECTS);

    expect(hashInputs(await loadProjectInputs(store, project))).toBe(
      SAMPLE_KITCHEN_INPUTS_HASH,
    );
  });
});
