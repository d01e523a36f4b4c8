import { describe, expect, it } from "vitest";
import { convertToTree } from "../packing/convertPacking";
import { HORIZONTAL } from "../packing/cutTree";
import { importPatterns } from "../plan/importPatterns";
import { PartialPlan } from "../plan/partialPlan";
import { FOUR_STAGES, THREE_STAGES } from "../test/arrangements";
import { createPlacedJob } from "../test/factories";
import { createSearchContext } from "../test/searchFactories";
import { arePartsAvailable, convertToBlock, joinBlocks } from "./block";
import { Knapsack } from "./knapsack";
import { getInitialValues } from "./packSequentially";

/** The block holds the whole demand of the knapsack. */
function createBlock(rectangles) {
  const { job, patterns } = createPlacedJob(rectangles);
  const context = createSearchContext(job);
  const { problem } = context;
  const [importedPacking] = importPatterns(problem, patterns).values();
  const packing = convertToTree(importedPacking, "guillotine");
  const knapsack = new Knapsack(
    context,
    getInitialValues(problem),
    new PartialPlan(problem).demands,
  );
  const block = convertToBlock(
    packing.tree,
    packing.tree.root,
    problem.partTypes,
    knapsack,
  );
  return { block, knapsack, packing };
}

describe("convertToBlock", () => {
  it.each([
    [3, THREE_STAGES],
    [4, FOUR_STAGES],
  ])("counts %d stages", (expected, rectangles) => {
    expect(createBlock(rectangles).block.stageCount).toBe(expected);
  });

  it("keeps the part hash of the packing", () => {
    const { block, packing } = createBlock(FOUR_STAGES);
    expect(block.partHash).toBe(packing.partHash);
  });
});

describe("arePartsAvailable", () => {
  it("accepts a block that meets the demand exactly", () => {
    const { block, knapsack } = createBlock(THREE_STAGES);
    expect(arePartsAvailable(block, knapsack)).toBe(true);
  });

  it("rejects a block that exceeds the demand", () => {
    const { block, knapsack } = createBlock(THREE_STAGES);
    expect(
      arePartsAvailable(joinBlocks(HORIZONTAL, block, block.first), knapsack),
    ).toBe(false);
  });

  it("restores the available counts after a rejection", () => {
    const { block, knapsack } = createBlock(THREE_STAGES);
    arePartsAvailable(joinBlocks(HORIZONTAL, block, block.first), knapsack);
    expect(knapsack.availableCounts).toEqual(knapsack.demands);
  });
});
