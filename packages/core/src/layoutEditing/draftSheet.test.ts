import { describe, expect, it } from "vitest";
import { createDraft, movePart, SHELF } from "../test/draftFactories";
import { listChangedIndices, mergeSheets } from "./draftSheet";

const SHEETS = createDraft({ sheetCount: 3 }).sheets;
const EDITED_SHEETS = movePart(SHEETS, "Shelf", { x: 1000, y: 10 });
const RESTORED_SHEETS = movePart(EDITED_SHEETS, "Shelf", SHELF);
const EMPTY_SHEET = { ...SHEETS[0], groups: [] };

describe("mergeSheets", () => {
  it("splits an edited sheet from its identical sheets", () => {
    expect(mergeSheets(EDITED_SHEETS)).toMatchObject([
      { count: 1 },
      { count: 2 },
    ]);
  });

  it("merges sheets that are equal again", () => {
    expect(mergeSheets(RESTORED_SHEETS)).toMatchObject([{ count: 3 }]);
  });

  it("drops an empty sheet", () => {
    expect(mergeSheets([EMPTY_SHEET, ...SHEETS])).toMatchObject([{ count: 3 }]);
  });
});

describe("listChangedIndices", () => {
  it.each([
    ["a moved part", EDITED_SHEETS, [0]],
    ["a part that is back at its position", RESTORED_SHEETS, []],
    ["a new sheet", [...SHEETS, SHEETS[0]], [3]],
    ["a new sheet that is empty again", [...SHEETS, EMPTY_SHEET], []],
  ])("handles %s", (_, sheets, expectedIndices) => {
    expect(listChangedIndices(sheets, SHEETS)).toEqual(expectedIndices);
  });
});
