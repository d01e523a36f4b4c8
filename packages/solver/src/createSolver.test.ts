import { describe, expect, it } from "vitest";
import { createSolver } from "./createSolver";
import { solveJob } from "./solveJob";
import { createCabinetJob } from "./test/searchFactories";

const OPTIONS = { seed: 1, timeLimitMs: 20_000, iterationLimit: 2_000 };

describe("createSolver", () => {
  it("has no solution before the first slice", () => {
    expect(
      createSolver(createCabinetJob(), OPTIONS).getBestSolution(),
    ).toBeNull();
  });

  it("reaches the same result in slices as in one run", () => {
    const solver = createSolver(createCabinetJob(), OPTIONS);
    let progress = solver.runSlice(0);
    while (progress.stopReason === null) progress = solver.runSlice(0);
    expect(solver.getBestSolution().patterns).toEqual(
      solveJob(createCabinetJob(), OPTIONS).patterns,
    );
  });

  it("has a solution as soon as improvementCount is positive", () => {
    const solver = createSolver(createCabinetJob(), OPTIONS);
    let progress = solver.runSlice(0);
    while (progress.improvementCount === 0) progress = solver.runSlice(0);
    expect(solver.getBestSolution().unplacedParts).toEqual([]);
  });

  it("does no more work after the search has ended", () => {
    const solver = createSolver(createCabinetJob(), OPTIONS);
    const finalProgress = solver.runSlice(Infinity);
    expect(solver.runSlice(Infinity)).toEqual(finalProgress);
  });
});
