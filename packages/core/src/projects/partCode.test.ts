import { describe, expect, it } from "vitest";
import {
  formatPartCode,
  getNextPartCodeIndex,
  getPartCodeIndex,
} from "./partCode";

const CODES = [
  [0, "A"],
  [8, "J"],
  [13, "P"],
  [23, "Z"],
  [24, "AA"],
  [599, "ZZ"],
  [600, "AAA"],
];

describe("part codes", () => {
  it.each(CODES)("formats index %d as %s", (codeIndex, code) => {
    expect(formatPartCode(codeIndex)).toBe(code);
  });

  it.each(CODES)("returns index %d for %s", (codeIndex, code) => {
    expect(getPartCodeIndex(code)).toBe(codeIndex);
  });

  it("continues after the highest code in use", () => {
    expect(getNextPartCodeIndex([{ code: "C" }, { code: "A" }])).toBe(3);
  });
});
