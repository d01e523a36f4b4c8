import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { boxArbitrary } from "../test/boxArbitrary";
import { createPartBlocks, sortBlocksOnAxis } from "./blocks";
import { BlockTree } from "./blockTree";
import { findStrips } from "./strips";

/** Blocks sorted on x, and some of them to remove. */
const removalArbitrary = fc
  .array(boxArbitrary, { minLength: 1, maxLength: 20, size: "max" })
  .map((boxes) => sortBlocksOnAxis(createPartBlocks(boxes), "x"))
  .chain((blocks) =>
    fc.tuple(fc.constant(blocks), fc.shuffledSubarray(blocks)),
  );

function assertForRemovals(assertTree) {
  fc.assert(
    fc.property(removalArbitrary, ([blocks, removedBlocks]) => {
      const tree = new BlockTree(blocks, "x");
      for (const block of removedBlocks) tree.removeBlock(block);
      const remainingBlocks = blocks.filter(
        (block) => !removedBlocks.includes(block),
      );
      assertTree(tree, { blocks, removedBlocks, remainingBlocks });
    }),
    { seed: 1, numRuns: 500 },
  );
}

function listExpectedIntervals(blocks) {
  return findStrips(blocks, "x").map(({ start, end }) => ({ start, end }));
}

describe("BlockTree", () => {
  it("lists the strips of the blocks that remain", () => {
    assertForRemovals((tree, { remainingBlocks }) => {
      expect(tree.listStripIntervals()).toEqual(
        listExpectedIntervals(remainingBlocks),
      );
    });
  });

  it("lists the original strips once the removed blocks are restored", () => {
    assertForRemovals((tree, { blocks, removedBlocks }) => {
      for (const block of removedBlocks) tree.restoreBlock(block);

      expect(tree.listStripIntervals()).toEqual(listExpectedIntervals(blocks));
    });
  });

  it("extracts the blocks of each strip in order", () => {
    assertForRemovals((tree, { remainingBlocks }) => {
      const strips = findStrips(remainingBlocks, "x");

      expect(strips.map((strip) => tree.extractBlocks(strip))).toEqual(
        strips.map(({ blocks }) => blocks),
      );
    });
  });
});
