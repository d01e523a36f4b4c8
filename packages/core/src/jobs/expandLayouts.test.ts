import {
  createPattern,
  createPlacement,
} from "@sheetwright/solver/test/factories";
import { describe, expect, it } from "vitest";
import { expandLayouts } from "./expandLayouts";

describe("expandLayouts", () => {
  it("returns one layout per physical sheet", () => {
    const layouts = expandLayouts([
      createPattern({ count: 2 }),
      createPattern({ stockSheetId: "s2" }),
    ]);
    expect(layouts.map(({ stockSheetId }) => stockSheetId)).toEqual([
      "s1",
      "s1",
      "s2",
    ]);
  });

  it("numbers the instances of each part across sheets", () => {
    const placements = ["a", "b", "a"].map((partId) =>
      createPlacement({ partId }),
    );
    const layouts = expandLayouts([createPattern({ count: 2, placements })]);
    const labels = layouts
      .flatMap((layout) => layout.placements)
      .map(({ partId, instance }) => `${partId}${instance}`);
    expect(labels).toEqual(["a0", "b0", "a1", "a2", "b1", "a3"]);
  });
});
