import { describe, expect, it } from "vitest";
import type { ProjectInputs } from "../projects/projectInputs";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "../test/factories";
import {
  buildAddPartChange,
  buildDuplicatePartChange,
  buildUpdateSheetChanges,
} from "./editorChanges";
import type { SheetDraft } from "./sheetForm";

const PARTS = [
  createPart({ code: "A", sortIndex: 0 }),
  createPart({ code: "H", sortIndex: 1 }),
];

describe("buildAddPartChange", () => {
  it("appends the part with the next code", () => {
    expect(
      buildAddPartChange("project", PARTS, "new", createPart()).changedValues,
    ).toMatchObject({ code: "J", sortIndex: 2 });
  });
});

describe("buildDuplicatePartChange", () => {
  it.each([
    [0, 0.5],
    [1, 2],
  ])("lists the copy of part %i right after it", (partIndex, sortIndex) => {
    expect(
      buildDuplicatePartChange("project", PARTS, "new", PARTS[partIndex])
        .changedValues,
    ).toMatchObject({ code: "J", sortIndex });
  });
});

describe("buildUpdateSheetChanges", () => {
  function listPartChanges(inputs: ProjectInputs, values: Partial<SheetDraft>) {
    const [sheet] = inputs.sheets;
    return buildUpdateSheetChanges(inputs, sheet, {
      ...sheet,
      ...values,
    }).filter(({ entityType }) => entityType === "part");
  }

  it("gives the parts of a material's only sheet its new material", () => {
    expect(
      listPartChanges(createProjectInputs(), { thicknessMm: 19 }),
    ).toMatchObject([
      { changedValues: { material: "Birch", thicknessMm: 19 } },
    ]);
  });

  it("leaves the parts while another sheet has their material", () => {
    const inputs = createProjectInputs({
      sheets: [createSheet(), createSheet({ lengthMm: 3050 })],
    });

    expect(listPartChanges(inputs, { material: "Oak" })).toEqual([]);
  });

  it("leaves the parts of other materials", () => {
    const inputs = createProjectInputs({
      parts: [createPart({ material: "MDF" })],
    });

    expect(listPartChanges(inputs, { material: "Oak" })).toEqual([]);
  });

  it("leaves a part without a material when only the price changes", () => {
    const inputs = createProjectInputs({
      parts: [createPart({ material: "" })],
    });

    expect(listPartChanges(inputs, { pricePerSheet: 60 })).toEqual([]);
  });
});
