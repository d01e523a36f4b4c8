import { describe, expect, it } from "vitest";
import { formatLength, formatSize } from "./formatLength";

describe("formatLength", () => {
  it.each([
    [314.325, "mm", "314.325 mm"],
    [600.5, "cm", "60.05 cm"],
    [314.325, "in", '12 3/8"'],
    [19.05, "in", '3/4"'],
    [2438.4, "in", '96"'],
    [0, "in", '0"'],
    [2.54, "in", '0.1"'],
    [600, "in", '≈23 5/8"'],
  ])("formats %d mm in %s as %s", (lengthMm, unit, expected) => {
    expect(formatLength(lengthMm, unit)).toBe(expected);
  });
});

describe("formatSize", () => {
  it("writes the unit once", () => {
    expect(formatSize(1828.8, 314.325, "in")).toBe('72 × 12 3/8"');
  });
});
