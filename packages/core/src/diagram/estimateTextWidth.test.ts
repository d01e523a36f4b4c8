import { describe, expect, it } from "vitest";
import { estimateTextWidth } from "./estimateTextWidth";

describe("estimateTextWidth", () => {
  it.each([
    ["ill", 7.5],
    ["WWW", 30],
    ["Дверь", 35],
    ["门🚪", 24],
  ])("estimates %s at size 10 as %d", (text, expected) => {
    expect(estimateTextWidth(text, 10)).toBeCloseTo(expected);
  });
});
