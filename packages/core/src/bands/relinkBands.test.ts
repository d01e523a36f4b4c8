import { describe, expect, it } from "vitest";
import { loadProjectInputs } from "../projects/loadProjectInputs";
import { buildCreateChange } from "../records/changes";
import { BANDS, PROJECTS } from "../records/collections";
import { insertProjectCopies } from "../sync/localCopies";
import { createBandedInputs } from "../test/bandFactories";
import { createBand, openRecordStore } from "../test/factories";
import { createSizeResolver } from "./partSizes";
import { listUsedBands } from "./usedBands";

async function copyProject(library, inputs = createBandedInputs()) {
  const store = await openRecordStore();
  await store.commitChanges(
    library.map((band) => buildCreateChange(BANDS, band.id, band)),
  );
  await insertProjectCopies(store, [{ ...inputs, runs: [] }]);
  const [project] = await store.loadRecords(PROJECTS);
  return loadProjectInputs(store, project);
}

describe("a project copied to another workspace", () => {
  it.each([
    ["no bands", []],
    ["a thinner band of the same name", [createBand({ thicknessMm: 1 })]],
  ])(
    "keeps its cut sizes in a library with %s",
    async (_description, library) => {
      const copy = await copyProject(library);

      expect(createSizeResolver(copy)(copy.parts[0]).cutSize.lengthMm).toBe(
        593,
      );
    },
  );

  it.each([{ pricePerM: 9 }, { overhangMm: 0 }])(
    "keeps its band cost in a library whose band of that name has %j",
    async (values) => {
      const { bands, parts } = await copyProject([createBand(values)]);

      expect(listUsedBands(bands, parts)).toMatchObject([
        { pricePerM: 1.5, overhangMm: 50 },
      ]);
    },
  );

  it("reuses an equal band", async () => {
    expect((await copyProject([createBand()])).bands).toHaveLength(1);
  });
});

describe("a project copied within its workspace", () => {
  it("keeps a band whose price has changed", async () => {
    const inputs = createBandedInputs();

    const copy = await copyProject(
      [{ ...inputs.bands[0], pricePerM: 9 }],
      inputs,
    );

    expect(copy.parts[0].bandEdges).toEqual(inputs.parts[0].bandEdges);
  });
});
