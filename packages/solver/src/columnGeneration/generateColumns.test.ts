import { describe, expect, it } from "vitest";
import { sumBy } from "../collections";
import { getFreeArea } from "../packing/packing";
import {
  createSquareJob,
  runSteps,
  solveRelaxation,
} from "../test/searchFactories";
import { ColumnPool } from "./columnPool";
import { diveToPlan } from "./dive";
import { findCover } from "./findCover";

/** Full-length strips that fill 9 sheets exactly. Packing the widest first takes 11. */
const STRIPS = [
  [1000, 510, 6],
  [1000, 270, 6],
  [1000, 260, 6],
  [1000, 230, 12],
];

describe("generateColumns", () => {
  it("estimates the fractional number of sheets", () => {
    expect(
      solveRelaxation(createSquareJob([[400, 400, 10]])).master.estimateCost(),
    ).toBeCloseTo(2.5, 1);
  });
});

describe("diveToPlan", () => {
  it("rounds the relaxation to the optimal plan", () => {
    const { context, plan, master } = solveRelaxation(createSquareJob(STRIPS));
    const pool = new ColumnPool(50, master.duals);
    const packings = runSteps(diveToPlan(context, plan, master, 1, pool));
    expect(packings).toHaveLength(9);
  });
});

describe("findCover", () => {
  function coverWithSheets(parts, sheetCount) {
    const { context, master } = solveRelaxation(createSquareJob(parts));
    return runSteps(findCover(context, master, master.columns, [sheetCount]));
  }

  it("finds the copies that meet the demand without waste", () => {
    expect(coverWithSheets(STRIPS, 9).map(getFreeArea)).toEqual(
      new Array(9).fill(0),
    );
  });

  it("drops the parts that exceed the demand", () => {
    const packings = coverWithSheets([[400, 400, 10]], 3);
    expect(sumBy(packings, (packing) => packing.listParts().length)).toBe(10);
  });

  it("returns null for a mix that is too small", () => {
    expect(coverWithSheets(STRIPS, 8)).toBeNull();
  });
});
