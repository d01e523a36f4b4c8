import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatLength } from "./formatLength";
import { convertToMm, LENGTH_UNITS } from "./lengthUnit";
import { parseLength } from "./parseLength";

describe("parseLength", () => {
  it.each([
    ["600", "mm", 600],
    ["600,5", "mm", 600.5],
    [" 60.05 ", "cm", 600.5],
    [".5", "in", 12.7],
    ["12 3/8", "in", 314.325],
    ["12-3/8", "in", 314.325],
    ["3/8", "in", 9.525],
    ["1/64", "in", 0.396875],
    ["11¼", "in", 285.75],
    ["11 ¼”", "mm", 285.75],
    ["11³⁄₁₆", "in", 284.1625],
    ["2' 6\"", "mm", 762],
    ["2’-6 1/2″", "mm", 774.7],
    ["8 ft", "mm", 2438.4],
    ["18mm", "in", 18],
    ["2,44 m", "in", 2440],
    ["60 CM", "mm", 600],
    ["24 in.", "mm", 609.6],
    ["24''", "mm", 609.6],
  ])("reads %j in %s as %d mm", (text, unit, expectedMm) => {
    expect(parseLength(text, unit)).toBe(expectedMm);
  });

  it("rounds an inexact value to 1/8000 mm", () => {
    expect(parseLength("1/3", "in")).toBe(8.466625);
  });

  it.each([
    "",
    "tbc",
    "-5",
    "1e3",
    "1.2.3",
    "12 3",
    "12 3/",
    "3/1",
    "1/65",
    "1/0",
    "123/8",
    "600 kg",
    "600²",
    "2' 6 mm",
    "mm",
  ])("rejects %j", (text) => {
    expect(parseLength(text, "in")).toBeNull();
  });

  it("reads back every formatted multiple of 1/64 in", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 64 * 393 }), (sixtyFourthCount) => {
        const lengthMm = convertToMm(sixtyFourthCount / 64, "in");
        expect(parseLength(formatLength(lengthMm, "in"), "mm")).toBe(lengthMm);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it("returns null or a finite length for arbitrary text", () => {
    const text = fc.string({
      unit: fc.constantFrom(..."0123456789 .,/-'\"¼⁄mcinfte∞"),
    });
    fc.assert(
      fc.property(text, fc.constantFrom(...LENGTH_UNITS), (input, unit) => {
        expect(Number.isFinite(parseLength(input, unit) ?? 0)).toBe(true);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
