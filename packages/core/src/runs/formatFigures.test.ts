import { describe, expect, it } from "vitest";
import { createPart } from "../test/factories";
import {
  createLayout,
  createRunContent,
  createSnapshotRemnant,
} from "../test/runFactories";
import {
  formatMeasure,
  formatSheetName,
  getAreaMeasure,
  getBandLengthMeasure,
  getCutLengthMeasure,
} from "./formatFigures";
import { resolveLayouts } from "./resolveLayouts";

describe("measures", () => {
  it.each([
    ["2.37 m²", getAreaMeasure(2_370_000, "cm")],
    ["32.00 ft²", getAreaMeasure(2438.4 * 1219.2, "in")],
    ["18.8 m", getCutLengthMeasure(18_790, "mm")],
    ["8.0 ft", getCutLengthMeasure(2438.4, "in")],
    ["12,346 m", getCutLengthMeasure(12_345_600, "mm")],
    ["50.96 m", getBandLengthMeasure(50_955)],
    ["4.80 m", getBandLengthMeasure(4800)],
  ])("formats %s", (expected, measure) => {
    expect(formatMeasure(measure)).toBe(expected);
  });
});

describe("formatSheetName", () => {
  it("numbers a single sheet", () => {
    expect(formatSheetName(createLayout())).toBe("Sheet 1");
  });

  it("numbers identical sheets as a range that follows the remnant", () => {
    const content = createRunContent(
      {
        parts: [
          createPart({ qty: 1 }),
          createPart({ lengthMm: 2400, widthMm: 1200, qty: 3 }),
        ],
      },
      { remnants: [createSnapshotRemnant()] },
    );

    expect(resolveLayouts(content).map(formatSheetName)).toEqual([
      "Remnant",
      "Sheets 2–4",
    ]);
  });
});
