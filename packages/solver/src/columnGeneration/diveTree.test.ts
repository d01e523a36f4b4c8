import { describe, expect, it } from "vitest";
import { completePlan } from "../patterns/packSequentially";
import { PartialPlan } from "../plan/partialPlan";
import {
  createSearchContext,
  createSquareJob,
  runSteps,
} from "../test/searchFactories";
import { DiveTree } from "./diveTree";

/** The incumbent has 10 sheets. The index of an estimate is the depth of its node. */
function createTree(costEstimates) {
  const context = createSearchContext(createSquareJob([[990, 990, 10]]));
  context.incumbent.offerPlan(runSteps(completePlan(context, [], 0)));
  const tree = new DiveTree(context);
  tree.addNodes(
    costEstimates.map((costEstimate, depth) => ({
      plan: new PartialPlan(context.problem),
      master: { estimateCost: () => costEstimate },
      depth,
    })),
  );
  return tree;
}

describe("DiveTree", () => {
  it("restarts from the last node before the estimate rises", () => {
    expect(createTree([8.8, 8.8, 8.95, 9.2]).selectRestartNode().depth).toBe(1);
  });

  it("prefers a shallower node after a restart", () => {
    const tree = createTree([8.8, 8.8]);
    tree.selectRestartNode();
    expect(tree.selectRestartNode().depth).toBe(0);
  });

  it("selects no node when every estimate rules out a saving", () => {
    expect(createTree([9.1, 9.2]).selectRestartNode()).toBeNull();
  });
});
