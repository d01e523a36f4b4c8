import { describe, expect, it } from "vitest";
import { PartialPlan } from "../plan/partialPlan";
import {
  createSearchContext,
  createSquareJob,
  runSteps,
} from "../test/searchFactories";
import { Knapsack } from "./knapsack";
import { tabulatePackings } from "./tabulatePackings";

describe("tabulatePackings", () => {
  it.each([
    [300, 200, 16],
    [333, 333, 9],
    [334, 334, 4],
  ])("fits %d × %d mm %d times", (lengthMm, widthMm, expected) => {
    const context = createSearchContext(
      createSquareJob([[lengthMm, widthMm, 100]]),
    );
    const knapsack = new Knapsack(
      context,
      Float64Array.of(1),
      new PartialPlan(context.problem).demands,
    );
    const [bestPacking] = runSteps(
      tabulatePackings(knapsack, context.problem.stockTypes[0], 0.4),
    );
    expect(bestPacking.listParts()).toHaveLength(expected);
  });
});
