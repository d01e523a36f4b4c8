import { describe, expect, it } from "vitest";
import { HORIZONTAL } from "../packing/cutTree";
import { BlockSweep } from "./blockSweep";

const BLOCKS = [
  { width: 3000, height: 900, value: 9 },
  { width: 6000, height: 500, value: 5 },
  { width: 2000, height: 400, value: 2 },
];

describe("BlockSweep", () => {
  it.each([
    [1999, 900, 0],
    [5999, 500, 2],
    [6000, 499, 2],
    [6000, 500, 5],
    [10_000, 900, 9],
  ])(
    "finds the best block within %d × %d, of value %d",
    (maxLength, maxBreadth, expected) => {
      const sweep = new BlockSweep(BLOCKS, HORIZONTAL, 10_000);
      sweep.admitBlocks(maxBreadth);
      expect(sweep.values[sweep.findBestPosition(maxLength)]).toBe(expected);
    },
  );
});
