import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sumBy } from "../collections";
import { createJobRemnant } from "../test/factories";
import {
  createSearchContext,
  createSquareJob,
  createSquareSheet,
  runSteps,
} from "../test/searchFactories";
import { listDualFeasibleFunctions } from "./dualFeasibleFunctions";
import { computeLowerBounds } from "./lowerBounds";

function getBounds(parts, overrides = {}) {
  return runSteps(
    computeLowerBounds(
      createSearchContext(createSquareJob(parts, overrides)).problem,
    ),
  );
}

describe("computeLowerBounds", () => {
  it.each([
    ["an exact fit", [[500, 500, 8]], 2],
    ["parts that cannot share a sheet", [[501, 501, 3]], 3],
    ["parts that fit twice per side", [[340, 340, 9]], 3],
  ])("counts the sheets for %s", (_description, parts, expected) => {
    expect(getBounds(parts).sheetCount).toBe(expected);
  });

  it("rounds the cost up to whole sheets of the cheapest mix", () => {
    const sheets = [
      createSquareSheet(),
      createSquareSheet({ id: "s2", widthMm: 500, pricePerSheet: 30 }),
    ];
    expect(getBounds([[500, 500, 5]], { sheets }).cost).toBe(80);
  });

  it("charges nothing for the area of a remnant", () => {
    expect(
      getBounds([[500, 500, 5]], { remnants: [createJobRemnant()] }).cost,
    ).toBe(50);
  });
});

describe("listDualFeasibleFunctions", () => {
  it("gives lengths that fit side by side a total share of at most 1", () => {
    const lengthsArbitrary = fc.array(fc.integer({ min: 1, max: 30 }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(lengthsArbitrary, (lengths) => {
        const capacity = sumBy(lengths, (length) => length);
        const thresholds = Array.from(
          { length: Math.ceil(capacity / 2) },
          (_, index) => index + 1,
        );
        const totals = listDualFeasibleFunctions(thresholds).map((getShare) =>
          sumBy(lengths, (length) => getShare(length, capacity)),
        );
        expect(Math.max(...totals)).toBeLessThan(1 + 1e-12);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
