import { describe, expect, it } from "vitest";
import { createGeometry } from "./test/factories";
import { validateShape } from "./validateShape";

describe("validateShape", () => {
  it.each([
    [
      "L shape",
      { legAMm: 600 },
      "legAMm",
      "Leg A must be less than 600 mm for this shape. Reduce it or make the part larger.",
    ],
    [
      "Rounded corners",
      { radiusMm: 201 },
      "radiusMm",
      "Radius R can be at most 200 mm for this shape. Reduce it or make the part larger.",
    ],
    [
      "U shape",
      { legAMm: 400, legBMm: 250 },
      "legBMm",
      "Leg B must be less than 200 mm for this shape. Reduce it or make the part larger.",
    ],
    [
      "Pipe slot",
      { radiusMm: 50, depthMm: 30 },
      "depthMm",
      "Depth C must be at least 50 mm for this shape. Increase it or choose another shape.",
    ],
    ["Chamfered corner", { cutAMm: 0 }, "cutAMm", "Cut A must be more than 0."],
    [
      "Circle",
      {},
      "widthMm",
      "Width must be 600 mm for this shape. Change it or choose another shape.",
    ],
  ])(
    "names the field, the limit and the fix for: %s",
    (name, shapeParams, fieldKey, message) => {
      expect(
        validateShape(createGeometry(name, 600, 400, shapeParams), "mm"),
      ).toEqual({ fieldKey, message });
    },
  );

  it("accepts a value on an inclusive limit", () => {
    expect(
      validateShape(
        createGeometry("Rounded corners", 600, 400, { radiusMm: 200 }),
        "mm",
      ),
    ).toBeNull();
  });

  it("states the limit in the project's unit", () => {
    expect(
      validateShape(createGeometry("Arch", 628.65, 254), "in")?.message,
    ).toContain('Width must be at least 12 3/8"');
  });
});
