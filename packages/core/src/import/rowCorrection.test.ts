import { describe, expect, it } from "vitest";
import { listImportedParts } from "./importedParts";
import { applyCorrection, buildCorrection } from "./rowCorrection";
import { importContent } from "./test/importSteps";

const PART_LIST = "Name,Length (mm),Width (mm),Qty\nDoor,72,40,tbc";
const VALUES = {
  name: "Door",
  lengthMm: 72,
  widthMm: 40,
  qty: 2,
  thicknessMm: null,
};

/** Corrects the row to `values` in mm, then reads the file in `unit`. */
function correctRow(values, unit) {
  const correction = buildCorrection(importContent(PART_LIST).rows[0], values);
  const units = { length: unit, width: unit, thickness: "mm" };
  const [row] = importContent(PART_LIST, "mm", { units }).rows;
  return applyCorrection(row, correction);
}

describe("a corrected row after a change of unit", () => {
  it("reads its unchanged sizes in the new unit", () => {
    expect(listImportedParts([correctRow(VALUES, "cm")])).toMatchObject([
      { lengthMm: 720, widthMm: 400, qty: 2 },
    ]);
  });

  it("keeps the values that the user entered", () => {
    const row = correctRow({ ...VALUES, name: "Flap", lengthMm: 716 }, "cm");

    expect(listImportedParts([row])).toMatchObject([
      { name: "Flap", lengthMm: 716, widthMm: 400 },
    ]);
  });

  it("is skipped when an unchanged size becomes invalid", () => {
    expect(correctRow(VALUES, "m").issue).toEqual({
      field: "length",
      problem: "tooLarge",
    });
  });
});
