import { describe, expect, it } from "vitest";
import { buildProblems } from "../problem/buildProblems";
import { createSquareJob, createSquareSheet } from "../test/searchFactories";
import { createPacking } from "./createPacking";
import { CutTree, NO_NODE } from "./cutTree";

describe("createPacking", () => {
  it.each([
    [1000, 1],
    [510, 0],
  ])(
    "on a sheet %d mm wide with a 20 mm break-off width, keeps %d parts of 500 mm",
    (widthMm, expected) => {
      const sheets = [createSquareSheet({ widthMm, minBreakOffMm: 20 })];
      const [{ stockTypes }] = buildProblems(
        createSquareJob([[300, 500, 1]], { sheets }),
      );
      const [[footprint]] = stockTypes[0].footprints.byPartType;
      const tree = new CutTree();
      tree.attachNode(NO_NODE, tree.createLeaf(footprint));
      expect(
        createPacking(stockTypes[0], "guillotine", tree).listParts(),
      ).toHaveLength(expected);
    },
  );
});
