import { describe, expect, it } from "vitest";
import { createLayout } from "../test/runFactories";
import { buildFenceSteps } from "./buildFenceSteps";

describe("buildFenceSteps", () => {
  it("frees a part whose distance from the trim is under the planner's tolerance", () => {
    const steps = buildFenceSteps(
      createLayout({ placements: [{ x: 10.001 }] }),
    );

    expect(steps.flatMap((step) => step.placementIndices)).toEqual([0]);
  });
});
