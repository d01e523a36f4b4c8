import { describe, expect, it } from "vitest";
import { createDraft, SHELF } from "../test/draftFactories";
import { listDestinations, planTransfer } from "./destinations";

const {
  job,
  sheets: [SHEET],
} = createDraft();
const SOURCE = { sheetIndex: 0, group: SHEET.groups[0] };

describe("listDestinations", () => {
  it("lists the other sheets, then a new one", () => {
    expect(listDestinations(job, [SHEET, SHEET], SOURCE)).toMatchObject([
      { sheetIndex: 1, isNew: false },
      { sheetIndex: 2, isNew: true },
    ]);
  });

  it("offers no new sheet when the stock is used up", () => {
    const draft = createDraft({ sheet: { qty: 1 } });

    expect(listDestinations(draft.job, draft.sheets, SOURCE)).toEqual([]);
  });

  it.each([
    [
      "of another thickness",
      { sheet: { thicknessMm: 6 }, parts: [{ ...SHELF, thicknessMm: 6 }] },
    ],
    [
      "that is too small",
      {
        sheet: { lengthMm: 500, widthMm: 500 },
        parts: [{ ...SHELF, lengthMm: 100 }],
      },
    ],
  ])("omits a sheet %s", (_, spec) => {
    const sheets = [SHEET, ...createDraft(spec).sheets];

    expect(listDestinations(job, sheets, SOURCE)).toMatchObject([
      { isNew: true },
    ]);
  });
});

describe("planTransfer", () => {
  it.each([
    ["uses free space", 1000, true, { x: 1014, w: 600 }],
    ["rotates a part that fits no other way", 2000, true, { x: 2014, w: 400 }],
    ["uses the first corner of a full sheet", 2400, false, { x: 10, w: 600 }],
  ])("%s", (_, occupiedLengthMm, hasFreePosition, bounds) => {
    const [sheet] = createDraft({
      parts: [{ ...SHELF, lengthMm: occupiedLengthMm, widthMm: 1200 }],
    }).sheets;

    expect(
      planTransfer(
        SOURCE.group,
        { sheet, sheetIndex: 1, isNew: false },
        { cutType: "guillotine", firstCut: "any" },
      ),
    ).toMatchObject({ hasFreePosition, group: { bounds } });
  });
});
