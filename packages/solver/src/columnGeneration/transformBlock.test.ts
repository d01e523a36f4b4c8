import { describe, expect, it } from "vitest";
import { HORIZONTAL } from "../packing/cutTree";
import { createPartBlock, joinBlocks } from "../patterns/block";
import { buildProblems } from "../problem/buildProblems";
import { createSquareJob } from "../test/searchFactories";
import { dropCheapParts, rotateBlock } from "./transformBlock";

/** Returns a row of two parts, whose values per area are 1 and 3. */
function createRow() {
  const [{ partTypes, stockTypes }] = buildProblems(
    createSquareJob([
      [500, 200, 1],
      [300, 100, 1],
    ]),
  );
  const [{ footprints }] = stockTypes;
  const values = Float64Array.of(partTypes[0].area, 3 * partTypes[1].area);
  const [first, second] = footprints.byPartType.map(([footprint]) =>
    createPartBlock(footprint, values),
  );
  return { row: joinBlocks(HORIZONTAL, first, second), footprints, values };
}

describe("rotateBlock", () => {
  it("swaps the width and the height", () => {
    const { row, footprints, values } = createRow();
    expect(rotateBlock(row, footprints, values)).toMatchObject({
      width: row.height,
      height: row.width,
    });
  });

  it("returns null when a part has only one orientation", () => {
    const { row, footprints, values } = createRow();
    footprints.byPartType[1].pop();
    expect(rotateBlock(row, footprints, values)).toBeNull();
  });
});

describe("dropCheapParts", () => {
  it("keeps only the parts that reach minValuePerArea", () => {
    const { row } = createRow();
    expect(dropCheapParts(row, 2)).toBe(row.second);
  });

  it("returns null when no part reaches minValuePerArea", () => {
    expect(dropCheapParts(createRow().row, 4)).toBeNull();
  });
});
