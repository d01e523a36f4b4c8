import { describe, expect, it } from "vitest";
import { getFreeArea } from "../packing/packing";
import { convertToPacking, createPartBlock } from "../patterns/block";
import { Knapsack } from "../patterns/knapsack";
import { PartialPlan } from "../plan/partialPlan";
import {
  createSearchContext,
  createSquareJob,
  runSteps,
} from "../test/searchFactories";
import { MasterProblem } from "./masterProblem";
import { recombineColumns } from "./recombineColumns";

/** Starts from one column per part type and duals that price a sheet at 90% of its area, and returns the added packings. */
function recombineSingleParts(parts) {
  const context = createSearchContext(createSquareJob(parts));
  const { partTypes, stockTypes } = context.problem;
  const [stockType] = stockTypes;
  const plan = new PartialPlan(context.problem);
  const duals = Float64Array.of(
    ...partTypes.map(({ area }) => area / (0.9 * stockType.area)),
    0,
  );
  const master = new MasterProblem(plan, duals, 0.01);
  const knapsack = new Knapsack(context, duals, plan.demands);
  for (const [footprint] of stockType.footprints.byPartType)
    master.addPacking(
      convertToPacking(createPartBlock(footprint, duals), knapsack, stockType),
    );
  runSteps(recombineColumns(master, knapsack, stockTypes));
  return master.columns.slice(partTypes.length).map(({ packing }) => packing);
}

describe("recombineColumns", () => {
  it("joins the blocks of two columns that fill a sheet", () => {
    const packings = recombineSingleParts([
      [1000, 600, 1],
      [1000, 400, 1],
    ]);
    expect(packings.map(getFreeArea)).toEqual([0]);
  });

  it("adds no column that exceeds the demand", () => {
    expect(recombineSingleParts([[1000, 500, 1]])).toEqual([]);
  });
});
