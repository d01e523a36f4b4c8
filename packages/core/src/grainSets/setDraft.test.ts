import { randomUUID } from "node:crypto";
import { listGrainSets } from "@sheetwright/solver/model/grainSet";
import { describe, expect, it } from "vitest";
import { buildDuplicatePartChange } from "../editor/editorChanges";
import { buildCopyGroupChanges } from "../groups/partGroups";
import { hashInputs } from "../runs/hashInputs";
import { createPart, createProjectInputs } from "../test/factories";
import { createFrontSet, createFronts } from "../test/grainSetFactories";
import {
  buildSaveSetChanges,
  convertDraftToSet,
  createSetDraft,
  findDraftError,
  listCopyCounts,
} from "./setDraft";

describe("listCopyCounts", () => {
  it.each([
    [[1], []],
    [[3], [1]],
    [
      [2, 4],
      [1, 2],
    ],
    [
      [9999, 9999],
      [1111, 3333, 9999],
    ],
    [[20, 1], []],
  ])("divides the quantities %j into %j sets", (quantities, expectedCounts) => {
    expect(
      listCopyCounts(quantities.map((qty) => createPart({ qty }))),
    ).toEqual(expectedCounts);
  });
});

describe("a set draft", () => {
  it("opens the whole set of a selected member", () => {
    const parts = createFrontSet();

    expect(createSetDraft(parts, [parts[1]])).toMatchObject({
      id: parts[0].grainSet.id,
      parts,
    });
  });

  it("starts side by side for parts of equal length", () => {
    const parts = [createPart({ widthMm: 140 }), createPart({ widthMm: 280 })];

    expect(createSetDraft(parts, parts).direction).toBe("sideBySide");
  });

  it("saves one position per instance in a copy", () => {
    const parts = createFronts({ qty: 2 }, { qty: 4 }, { qty: 2 });

    const changes = buildSaveSetChanges(
      "project",
      convertDraftToSet(createSetDraft(parts, parts)),
    );

    expect(
      changes.map(({ changedValues }) => changedValues.grainSet.positions),
    ).toEqual([[0], [1, 2], [3]]);
  });

  it("accepts one part that repeats", () => {
    const parts = [createPart({ qty: 3 })];

    expect(
      findDraftError(
        createSetDraft(parts, parts),
        createProjectInputs({ parts }),
      ),
    ).toBeNull();
  });

  it("refuses a single instance", () => {
    const parts = [createPart({ qty: 1 })];

    expect(
      findDraftError(
        createSetDraft(parts, parts),
        createProjectInputs({ parts }),
      ),
    ).toMatch(/at least two parts/);
  });
});

describe("a saved set", () => {
  const parts = createFrontSet();

  it("becomes a second set when its group is duplicated", () => {
    const changes = buildCopyGroupChanges(
      "project",
      parts,
      { name: "Base 2", parts },
      randomUUID,
    );

    const sets = listGrainSets([
      ...parts,
      ...changes.map(({ changedValues }) => changedValues),
    ]);

    expect(
      sets.map(({ members }) => members.map(({ code }) => code).join("")),
    ).toEqual(["ABC", "DEF"]);
  });

  it("does not take in the duplicate of one member", () => {
    expect(
      buildDuplicatePartChange("project", parts, "copy", parts[0]).changedValues
        .grainSet,
    ).toBeNull();
  });

  it("changes the inputs hash", () => {
    expect(hashInputs(createProjectInputs({ parts }))).not.toBe(
      hashInputs(createProjectInputs({ parts: createFronts() })),
    );
  });
});
