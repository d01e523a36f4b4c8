import { describe, expect, it } from "vitest";
import { loadProjectInputs } from "../projects/loadProjectInputs";
import { buildCreateChange } from "../records/changes";
import { BANDS, PROJECTS } from "../records/collections";
import { insertProjectCopies } from "../sync/localCopies";
import { createBandedInputs } from "../test/bandFactories";
import { createBand, openRecordStore } from "../test/factories";
import { createSizeResolver } from "./partSizes";

async function copyProject(library) {
  const store = await openRecordStore();
  await store.commitChanges(
    library.map((band) => buildCreateChange(BANDS, band.id, band)),
  );
  await insertProjectCopies(store, [{ ...createBandedInputs(), runs: [] }]);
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

  it("reuses a band of the same name and thickness", async () => {
    expect((await copyProject([createBand()])).bands).toHaveLength(1);
  });
});
