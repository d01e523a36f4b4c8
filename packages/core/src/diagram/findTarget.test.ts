import { describe, expect, it } from "vitest";
import { createLayout } from "../test/runFactories";
import { findTarget } from "./findTarget";

const layout = createLayout({ part: { lengthMm: 600, widthMm: 1200 } });
const transform = { pointsPerMm: 1, isRotated: false, origin: { x: 0, y: 0 } };

describe("findTarget", () => {
  it.each([
    ["inside it", { x: 300, y: 300 }],
    ["on the trim beside it", { x: 5, y: 300 }],
    ["on its half of the kerf", { x: 611, y: 300 }],
  ])("finds a part from a point %s", (_, point) => {
    expect(findTarget(layout, transform, point)).toBe(layout.placedParts[0]);
  });

  it("finds an offcut", () => {
    expect(findTarget(layout, transform, { x: 615, y: 300 })).toEqual({
      part: null,
      bounds: layout.offcuts[0],
    });
  });

  it("finds nothing beside the sheet", () => {
    expect(findTarget(layout, transform, { x: -20, y: 300 })).toBeNull();
  });
});
