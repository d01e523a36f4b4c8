import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { boxArbitrary } from "../test/boxArbitrary";
import { intersectsBox } from "./box";
import { findIntersections } from "./findIntersections";

function compareAllPairs(boxes) {
  return boxes.flatMap((box, index) =>
    boxes
      .slice(0, index)
      .flatMap((other, otherIndex) =>
        intersectsBox(box, other) ? [[otherIndex, index]] : [],
      ),
  );
}

describe("findIntersections", () => {
  it("finds the same pairs as a comparison of all pairs", () => {
    fc.assert(
      fc.property(
        fc.array(boxArbitrary, { maxLength: 18, size: "max" }),
        (boxes) => {
          expect(findIntersections(boxes).sort()).toEqual(
            compareAllPairs(boxes).sort(),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("limits its output when 20,000 boxes share one position", () => {
    const box = { x: { start: 0, end: 1 }, y: { start: 0, end: 1 } };
    expect(findIntersections(Array(20_000).fill(box)).length).toBeLessThan(300);
  });
});
