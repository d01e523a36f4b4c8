import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { boxArbitrary } from "../test/boxArbitrary";
import { findFreeBoxes } from "./freeBoxes";
import { subtractObstacle } from "./subtractObstacle";

/** Smaller than the range of `boxArbitrary`, so that some obstacles lie outside it. */
const BOUNDS = { x: { start: 2, end: 19 }, y: { start: 3, end: 18 } };

function serializeBoxes(boxes) {
  return boxes.map((box) => JSON.stringify(box)).sort();
}

describe("findFreeBoxes", () => {
  it("finds the same boxes as subtracting each obstacle in turn", () => {
    fc.assert(
      fc.property(
        fc.array(boxArbitrary, { maxLength: 18, size: "max" }),
        fc.integer({ min: 1, max: 5 }),
        (obstacles, minSide) => {
          const expectedBoxes = obstacles.reduce(
            (boxes, obstacle) => subtractObstacle(boxes, obstacle, minSide),
            [BOUNDS],
          );

          expect(
            serializeBoxes(findFreeBoxes(BOUNDS, obstacles, minSide)),
          ).toEqual(serializeBoxes(expectedBoxes));
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
