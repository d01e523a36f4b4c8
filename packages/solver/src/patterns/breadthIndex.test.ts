import { describe, expect, it } from "vitest";
import { BreadthIndex } from "./breadthIndex";

describe("BreadthIndex", () => {
  it.each([
    [4, 70, 4],
    [4, 69, 2],
    [4, 49, 0],
    [1, 50, 0],
    [4, 19, -1],
  ])(
    "searches from position %d for a breadth of at most %d and finds %d",
    (lastPosition, maxBreadth, expected) => {
      const index = new BreadthIndex([20, 90, 50, 70, 70]);
      expect(index.findNarrowPosition(lastPosition, maxBreadth)).toBe(expected);
    },
  );
});
