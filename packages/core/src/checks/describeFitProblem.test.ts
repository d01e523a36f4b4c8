import { listStock } from "@sheetwright/solver/model/stock";
import { describe, expect, it } from "vitest";
import type { Part } from "../records/part";
import type { StockSheet } from "../records/stockSheet";
import { createPart, createSheet } from "../test/factories";
import type { LengthUnit } from "../units/lengthUnit";
import { describeFitProblem } from "./describeFitProblem";
import { findFitProblem } from "./findFitProblem";

function describeFit(
  part: Partial<Part>,
  sheets: Partial<StockSheet>[] = [{}],
  unit: LengthUnit = "mm",
) {
  const stockList = listStock({
    sheets: sheets.map(createSheet),
    remnants: [],
    useRemnants: false,
  });
  const problem = findFitProblem(createPart(part), stockList);
  return problem && describeFitProblem(problem, unit);
}

describe("excess", () => {
  it.each([
    [2450, 580, "30 mm too long"],
    [2000, 1205, "5 mm too wide"],
    [2440, 1220, "20 mm too long and 20 mm too wide"],
  ])("of a %i × %i part is %s", (lengthMm, widthMm, expected) => {
    expect(describeFit({ lengthMm, widthMm })?.excess).toBe(expected);
  });

  it("is measured in the closest allowed orientation", () => {
    expect(describeFit({ lengthMm: 580, widthMm: 2450 })?.excess).toBe(
      "30 mm too wide",
    );
  });

  it("is measured on the closest sheet", () => {
    expect(
      describeFit({ lengthMm: 2800 }, [{ lengthMm: 2440 }, { lengthMm: 2800 }])
        ?.excess,
    ).toBe("20 mm too long");
  });

  it("is never rounded to zero in inches", () => {
    expect(describeFit({ lengthMm: 2420.1 }, [{}], "in")?.excess).toBe(
      'less than 1/64" too long',
    );
  });
});

describe("reason", () => {
  it.each([
    [
      { trimMm: 10 },
      "After 10 mm of trim on each edge, this sheet gives 2420 × 1200 mm.",
    ],
    [{ trimMm: 0 }, "This sheet is 2440 × 1220 mm."],
    [
      { edgeTrimsMm: { top: 5, bottom: 5, left: 0, right: 0 } },
      "After trim, this sheet gives 2440 × 1210 mm.",
    ],
  ])("gives the usable size of a sheet with %j", (sheet, expected) => {
    expect(describeFit({ lengthMm: 2450 }, [sheet])?.reason).toBe(expected);
  });

  it("names the grain when it forbids a rotation that fits", () => {
    expect(
      describeFit({ lengthMm: 2000, grainLocked: true }, [{ grain: "width" }])
        ?.reason,
    ).toContain("its grain is locked");
  });

  it("names the rotation setting when it forbids a rotation that fits", () => {
    expect(
      describeFit({ widthMm: 2000, rotationAllowed: false })?.reason,
    ).toContain("“Can rotate” is off");
  });

  it("suggests no rotation that would not fit either", () => {
    expect(
      describeFit({ lengthMm: 3000, rotationAllowed: false })?.reason,
    ).not.toContain("rotated");
  });
});
