import { describe, expect, it } from "vitest";
import { createSheetFormSchema, getSheetFormValues } from "../editor/sheetForm";
import { createSheet } from "../test/factories";
import {
  buildSaveToLibraryChange,
  getAreaPrice,
  matchesSheetQuery,
  sortMaterials,
} from "./library";
import { listPresets, PRESET_CATEGORIES } from "./presets";

describe("library", () => {
  it("updates the entry for the same sheet", () => {
    const material = createSheet({ pricePerSheet: 80 });

    const change = buildSaveToLibraryChange(
      [material],
      "new-id",
      createSheet({ pricePerSheet: 86 }),
    );

    expect(change).toMatchObject({
      entityId: material.id,
      changedValues: { pricePerSheet: 86 },
    });
  });

  it("creates an entry for another size of the same material", () => {
    expect(
      buildSaveToLibraryChange(
        [createSheet()],
        "new-id",
        createSheet({ lengthMm: 3050 }),
      ).entityId,
    ).toBe("new-id");
  });

  it("sorts one material by thickness", () => {
    const materials = [
      createSheet({ thicknessMm: 18 }),
      createSheet({ thicknessMm: 6 }),
    ];

    expect(sortMaterials(materials)).toMatchObject([
      { thicknessMm: 6 },
      { thicknessMm: 18 },
    ]);
  });

  it.each([
    ["birch 18", true],
    ["2440", true],
    ["oak", false],
  ])("matches the query %s: %s", (query, expected) => {
    expect(
      matchesSheetQuery(
        createSheet({ thicknessMm: 18, lengthMm: 2440 }),
        query,
        "mm",
      ),
    ).toBe(expected);
  });

  it.each([
    ["mm", 21.53],
    ["in", 2],
  ] as const)(
    "prices an 8 × 4 ft sheet by area for %s",
    (unit, expectedPrice) => {
      expect(
        getAreaPrice(
          createSheet({ lengthMm: 2438.4, widthMm: 1219.2, pricePerSheet: 64 }),
          unit,
        ),
      ).toBeCloseTo(expectedPrice);
    },
  );
});

describe("presets", () => {
  it.each(["mm", "in"] as const)(
    "passes every %s preset through the sheet form unchanged",
    (unit) => {
      const presets = PRESET_CATEGORIES.flatMap((category) =>
        listPresets(category, unit),
      );

      expect(
        presets.map((preset) =>
          createSheetFormSchema(preset, unit).parse(
            getSheetFormValues(preset, unit),
          ),
        ),
      ).toEqual(presets);
    },
  );
});
