import { describe, expect, it } from "vitest";
import { applySettingsEdits } from "./settingsEdits";
import { importContent } from "./test/importSteps";

const { workbook, settings } = importContent(
  "Name;Length;Width;Qty\nDoor;716;396;3",
);

describe("applySettingsEdits", () => {
  it.each([
    [
      { kind: "column", field: "length", columnIndex: 2 },
      { columns: { length: 2, width: 1 } },
    ],
    [
      { kind: "sideUnit", unit: "cm" },
      { units: { length: "cm", width: "cm" } },
    ],
    [{ kind: "thicknessUnit", unit: "in" }, { units: { thickness: "in" } }],
    [
      { kind: "decimalSeparator", decimalSeparator: "," },
      { decimalSeparator: "," },
    ],
    [{ kind: "sizeKind", sizeKind: "cut" }, { sizeKind: "cut" }],
  ] as const)("applies %j", (edit, expectedValues) => {
    expect(applySettingsEdits(workbook, settings, [edit])).toMatchObject(
      expectedValues,
    );
  });

  it("applies the later of two edits last", () => {
    const { units } = applySettingsEdits(workbook, settings, [
      { kind: "sideUnit", unit: "in" },
      { kind: "thicknessUnit", unit: "mm" },
    ]);

    expect(units).toEqual({ length: "in", width: "in", thickness: "mm" });
  });

  it("ignores a column that the table does not have", () => {
    expect(
      applySettingsEdits(workbook, settings, [
        { kind: "column", field: "length", columnIndex: 4 },
      ]),
    ).toEqual(settings);
  });
});
