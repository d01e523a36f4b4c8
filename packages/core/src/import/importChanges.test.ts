import { describe, expect, it } from "vitest";
import { runToCompletion } from "../documents/resumable";
import { loadProjectInputs } from "../projects/loadProjectInputs";
import { buildProjectChanges } from "../projects/projectChanges";
import { buildUndoChanges } from "../records/changes";
import { partValuesSchema } from "../records/part";
import {
  createProjectInputs,
  createSheet,
  openRecordStore,
} from "../test/factories";
import { buildImportChanges } from "./importChanges";
import { matchBands } from "./matchBands";
import { createMatchingSheet, matchMaterials } from "./matchMaterials";
import { importContent } from "./test/importSteps";

const HEADER = "Name,Length,Width,Material,Thickness,Top band";
const OAK_SHEET = createSheet({ material: "Oak", thicknessMm: 18 });

/** Imports two oak parts into a project with one birch sheet and one part. */
async function importOakParts(replacesParts = false) {
  const store = await openRecordStore();
  const inputs = createProjectInputs();
  const { project } = inputs;
  await store.commitChanges(
    buildProjectChanges(project.id, inputs, store.createId),
  );
  const loadInputs = () => loadProjectInputs(store, project);
  const before = await loadInputs();

  const { parts } = importContent(
    `${HEADER}\nDoor,716,396,Oak,18,ABS\nPlinth,1800,150,18mm oak,,`,
  );
  const plan = {
    parts,
    materials: matchMaterials(parts, before.sheets, [OAK_SHEET]),
    bands: matchBands(parts, []),
    replacesParts,
  };
  const changes = runToCompletion(
    buildImportChanges(project.id, plan, before, store.createId, new Date()),
  );
  await store.commitChanges(changes);
  return { store, changes, before, after: await loadInputs(), loadInputs };
}

describe("buildImportChanges", () => {
  it("appends the parts with the next codes", async () => {
    const { after } = await importOakParts();

    expect(after.parts).toMatchObject([
      { code: "A" },
      { code: "B", name: "Door" },
      { code: "C", name: "Plinth" },
    ]);
  });

  it("replaces the parts, starting again at code A", async () => {
    const { after } = await importOakParts(true);

    expect(after.parts).toMatchObject([
      { code: "A", name: "Door" },
      { code: "B", name: "Plinth" },
    ]);
  });

  it("stores a valid part with the project's band on each banded edge", async () => {
    const { after } = await importOakParts();

    expect(partValuesSchema.parse(after.parts[1]).bandEdges).toEqual({
      top: "project",
      bottom: null,
      left: null,
      right: null,
    });
  });

  it("adds a sheet once when two spellings match it", async () => {
    const { after } = await importOakParts();

    expect(after.sheets.map((sheet) => sheet.material)).toEqual([
      "Birch",
      "Oak",
    ]);
  });

  it("is reversed by buildUndoChanges", async () => {
    const { store, changes, before, loadInputs } = await importOakParts(true);

    await store.commitChanges(buildUndoChanges(changes, new Date()));

    expect(await loadInputs()).toMatchObject({
      sheets: [{ id: before.sheets[0].id }],
      parts: [{ id: before.parts[0].id }],
    });
  });
});

describe("matchMaterials", () => {
  function findTarget(materialCells, projectSheets, librarySheets = []) {
    const { parts } = importContent(`${HEADER}\nDoor,716,396,${materialCells}`);
    return matchMaterials(parts, projectSheets, librarySheets)[0].target;
  }

  it.each(["OAK,18", "Oak,", "Oak 18,", "18mm Oak,18", ","])(
    "matches %s to the project's 18 mm oak",
    (cells) => {
      expect(findTarget(cells, [OAK_SHEET])).toEqual({
        type: "projectMaterial",
        material: { material: "Oak", thicknessMm: 18 },
      });
    },
  );

  it.each(["Oak,6", "Oak 6,", "Oak veneer,18"])(
    "does not match %s to 18 mm oak",
    (cells) => {
      expect(findTarget(cells, [OAK_SHEET])).toBeNull();
    },
  );

  it("takes no library sheet for parts without a material", () => {
    expect(findTarget(",", [], [OAK_SHEET])).toBeNull();
  });

  it("gives a new sheet the file's name and thickness", () => {
    const [match] = matchMaterials(
      importContent(`${HEADER}\nDoor,716,396,Elm,19`).parts,
      [],
      [],
    );

    expect(createMatchingSheet(match, OAK_SHEET)).toEqual({
      ...OAK_SHEET,
      material: "Elm",
      thicknessMm: 19,
    });
  });

  it("gives a new sheet a grain when its parts are locked to one", () => {
    const [match] = matchMaterials(
      importContent("Length,Width,Grain\n716,396,yes").parts,
      [],
      [],
    );

    expect(
      createMatchingSheet(match, createSheet({ grain: "none" })).grain,
    ).toBe("length");
  });
});
