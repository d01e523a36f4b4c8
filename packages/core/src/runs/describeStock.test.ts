import { describe, expect, it } from "vitest";
import { createLayout } from "../test/runFactories";
import { describeThicknessAndKerf, describeTrim } from "./describeStock";

describe("describeThicknessAndKerf", () => {
  it.each([
    [18, "18 mm · kerf 4"],
    [null, "Kerf 4 mm"],
  ])("describes thickness %s as %s", (thicknessMm, expected) => {
    expect(
      describeThicknessAndKerf({ ...createLayout().stock, thicknessMm }, "mm"),
    ).toBe(expected);
  });
});

describe("describeTrim", () => {
  it.each([
    [{ lengthMm: 2438.4, widthMm: 1219.2, trimMm: 6.35 }, 'Trim 1/4"'],
    [{ edgeTrimsMm: { top: 5, bottom: 5, left: 0, right: 0 } }, "Trim"],
    [{ trimMm: 0 }, null],
  ])("describes %o as %s", (sheet, expected) => {
    expect(describeTrim(createLayout({ sheet }).stock, "in")).toBe(expected);
  });
});
