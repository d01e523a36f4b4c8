import { describe, expect, it } from "vitest";
import { importPatterns } from "../plan/importPatterns";
import { PartialPlan } from "../plan/partialPlan";
import {
  createSearchContext,
  createSquareJob,
  runSteps,
} from "../test/searchFactories";
import { getInitialValues, packSequentially } from "./packSequentially";

/** Four parts of 600 × 400 mm. Strips fit only three on a sheet. */
const PINWHEEL = {
  stockSheetId: "s1",
  remnantId: null,
  count: 1,
  placements: [
    { partId: "p1", x: 0, y: 0, rotated: false },
    { partId: "p1", x: 600, y: 0, rotated: true },
    { partId: "p1", x: 400, y: 600, rotated: false },
    { partId: "p1", x: 0, y: 400, rotated: true },
  ],
};

/** Returns the part count of each sheet. */
function packWithKnownPinwheel(qty) {
  const context = createSearchContext(createSquareJob([[600, 400, qty]]));
  const { problem } = context;
  const knownPackings = [...importPatterns(problem, [PINWHEEL]).values()];
  const plan = new PartialPlan(problem);
  runSteps(
    packSequentially(
      context,
      plan,
      getInitialValues(problem),
      0,
      knownPackings,
    ),
  );
  return plan.packings.map((packing) => packing.listParts().length);
}

describe("packSequentially", () => {
  it("reuses a known packing that is more valuable than a generated one", () => {
    expect(packWithKnownPinwheel(8)).toEqual([4, 4]);
  });

  it("skips a known packing that exceeds the open demand", () => {
    expect(packWithKnownPinwheel(6)).toEqual([4, 2]);
  });
});
