import { describe, expect, it } from "vitest";
import { buildOutline } from "./buildOutline";
import { findLabelBox } from "./findLabelBox";
import { createGeometry } from "./test/factories";

describe("findLabelBox", () => {
  it("returns all of a rectangle", () => {
    const outline = buildOutline(createGeometry("Rectangle", 600, 400));

    expect(findLabelBox(outline)).toEqual(outline.bounds);
  });

  it("returns the larger leg of an L shape", () => {
    const outline = buildOutline(
      createGeometry("L shape", 800, 800, { legAMm: 200, legBMm: 300 }),
    );

    expect(findLabelBox(outline)).toEqual({ x: 0, y: 500, w: 800, h: 300 });
  });
});
