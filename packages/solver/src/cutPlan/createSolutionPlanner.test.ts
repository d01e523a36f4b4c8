import { describe, expect, it } from "vitest";
import { createJob, createPattern, createPlacement } from "../test/factories";
import { buildCutPlan } from "./buildCutPlan";
import { createSolutionPlanner } from "./createSolutionPlanner";

function createSolution(x) {
  return {
    patterns: [createPattern({ placements: [createPlacement({ x })] })],
    unplacedParts: [],
    isSheetCountMinimal: false,
  };
}

describe("createSolutionPlanner", () => {
  it("reuses the layout of an unchanged pattern", () => {
    const planSolution = createSolutionPlanner(createJob());
    const [layout] = planSolution(createSolution(100)).patterns;

    expect(planSolution(createSolution(100)).patterns[0]).toBe(layout);
  });

  it("plans a changed pattern again", () => {
    const planSolution = createSolutionPlanner(createJob());
    const solution = createSolution(200);
    planSolution(createSolution(100));

    expect(planSolution(solution).patterns).toEqual(
      buildCutPlan(createJob(), solution.patterns),
    );
  });
});
