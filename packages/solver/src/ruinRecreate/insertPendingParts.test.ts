import { describe, expect, it } from "vitest";
import { createPacking } from "../packing/createPacking";
import {
  createCabinetJob,
  createSearchContext,
  runSteps,
} from "../test/searchFactories";
import { insertPendingParts } from "./insertPendingParts";

function packOnEmptySheets(sheetCount) {
  const context = createSearchContext(createCabinetJob());
  const { partTypes, stockTypes } = context.problem;
  const initial = {
    packings: Array.from({ length: sheetCount }, () =>
      createPacking(stockTypes[0], "guillotine"),
    ),
    pendingParts: partTypes.flatMap((partType) =>
      new Array(partType.demand).fill(partType),
    ),
  };
  return {
    initial,
    result: runSteps(insertPendingParts(context, initial, 2_000)),
  };
}

describe("insertPendingParts", () => {
  it("places every part when the sheets suffice", () => {
    expect(packOnEmptySheets(4).result.pendingParts).toEqual([]);
  });

  it("keeps each part either placed or pending", () => {
    const { initial, result } = packOnEmptySheets(3);
    const placedParts = result.packings.flatMap((packing) =>
      packing.listParts(),
    );
    expect(placedParts.length + result.pendingParts.length).toBe(
      initial.pendingParts.length,
    );
  });

  it("does not modify the initial packings", () => {
    expect(
      packOnEmptySheets(2).initial.packings.flatMap((packing) =>
        packing.listParts(),
      ),
    ).toEqual([]);
  });
});
