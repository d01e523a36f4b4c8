import { describe, expect, it } from "vitest";
import { createSheet } from "../test/factories";
import {
  createSheetDraft,
  createSheetFormSchema,
  getSheetFormValues,
  type SheetFormValues,
} from "./sheetForm";

function parseForm(overrides: Partial<SheetFormValues>) {
  const draft = createSheetDraft("mm");
  return createSheetFormSchema(draft, "mm").safeParse({
    ...getSheetFormValues(draft, "mm"),
    ...overrides,
  });
}

describe("createSheetDraft", () => {
  it.each([
    ["mm", { lengthMm: "2440", widthMm: "1220", kerfMm: "3", trimMm: "10" }],
    ["cm", { lengthMm: "244", widthMm: "122", kerfMm: "0.3", trimMm: "1" }],
    ["in", { lengthMm: "96", widthMm: "48", kerfMm: "1/8", trimMm: "1/4" }],
  ] as const)("suggests round values in %s", (unit, expected) => {
    expect(getSheetFormValues(createSheetDraft(unit), unit)).toMatchObject(
      expected,
    );
  });

  it("keeps the kerf and trim of the previous sheet", () => {
    expect(
      createSheetDraft("mm", createSheet({ kerfMm: 4.4, trimMm: 0 })),
    ).toMatchObject({ kerfMm: 4.4, trimMm: 0 });
  });
});

describe("createSheetFormSchema", () => {
  it.each([
    ["material", ""],
    ["thicknessMm", null],
    ["kerfMm", 0],
    ["trimMm", 0],
    ["qty", null],
    ["pricePerSheet", null],
  ])("reads an empty %s as %j", (field, expected) => {
    expect(parseForm({ [field]: "" }).data).toHaveProperty(field, expected);
  });

  it.each([
    [{ lengthMm: "0" }, "Length must be more than 0."],
    [{ widthMm: "10000.5" }, "Width can be at most 10,000 mm."],
    [{ kerfMm: "20.1" }, "Blade kerf must be between 0 and 20 mm."],
    [
      { trimMm: "610" },
      "Edge trim must be less than 610 mm, half of the sheet’s shorter side.",
    ],
    [{ trimMm: "-1" }, "Enter a size such as 600 or 596.5."],
    [{ qty: "0" }, "Quantity must be between 1 and 9,999."],
    [{ pricePerSheet: "free" }, "Enter a number."],
  ])("rejects %j", (overrides, message) => {
    expect(parseForm(overrides).error?.issues).toMatchObject([
      { path: Object.keys(overrides), message },
    ]);
  });

  it("rounds no metric value of a form that is saved in inches", () => {
    const draft = { ...createSheetDraft("mm"), thicknessMm: 18 };

    expect(
      createSheetFormSchema(draft, "in").parse(getSheetFormValues(draft, "in")),
    ).toEqual(draft);
  });
});
