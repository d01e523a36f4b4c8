import { listGrainSets } from "@sheetwright/solver/model/grainSet";
import { describe, expect, it } from "vitest";
import { PROJECTS } from "../records/collections";
import { createProjectInputs, openRecordStore } from "../test/factories";
import { createFrontSet } from "../test/grainSetFactories";
import { loadProjectInputs } from "./loadProjectInputs";
import { buildProjectChanges } from "./projectChanges";

describe("buildProjectChanges", () => {
  it("gives a duplicate a grain-matched set of its own parts, in order", async () => {
    const store = await openRecordStore();
    const original = createProjectInputs({ parts: createFrontSet() });

    await store.commitChanges(
      buildProjectChanges(store.createId(), original, store.createId),
    );

    const [duplicate] = await store.loadRecords(PROJECTS);
    const { parts } = await loadProjectInputs(store, duplicate);
    expect(listGrainSets(parts)).toMatchObject([
      {
        direction: "endToEnd",
        members: [{ code: "A" }, { code: "B" }, { code: "C" }],
      },
    ]);
  });
});
