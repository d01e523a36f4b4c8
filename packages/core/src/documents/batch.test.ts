import { describe, expect, it } from "vitest";
import { formatBatchRange } from "./batch";

describe("formatBatchRange", () => {
  it.each([
    [841, 1680, "841–1,680 of 1,681"],
    [1681, 1681, "1,681 of 1,681"],
  ])("formats %i to %i as %s", (firstNumber, lastNumber, expectedText) => {
    expect(formatBatchRange({ firstNumber, lastNumber }, 1681)).toBe(
      expectedText,
    );
  });
});
