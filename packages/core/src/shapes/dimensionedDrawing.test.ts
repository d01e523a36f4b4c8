import { describe, expect, it } from "vitest";
import { SHAPES } from "./catalog";
import {
  buildDimensionedDrawing,
  findDimensionedSegments,
} from "./dimensionedDrawing";
import { getSampleGeometry } from "./shape";
import { createGeometry } from "./test/factories";

const VIEWPORT = { width: 356, height: 212 };
const lShape = createGeometry("L shape", 860, 800, {
  legAMm: 540,
  legBMm: 480,
});

describe("buildDimensionedDrawing", () => {
  it.each([
    ["cm", ["86", "80", "A 54", "B 48"]],
    [null, ["Length", "Width", "A", "B"]],
  ] as const)("labels every field for the unit %s", (unit, expectedTexts) => {
    const { dimensions } = buildDimensionedDrawing(lShape, unit, VIEWPORT);

    expect(dimensions.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it.each(SHAPES)("draws each parameter of $name to scale", (shape) => {
    const { outline, dimensions } = buildDimensionedDrawing(
      getSampleGeometry(shape),
      "mm",
      VIEWPORT,
    );
    const scale = outline.bounds.w / shape.sampleSize.lengthMm;
    const spansMm = dimensions
      .filter(({ fieldKey }) => fieldKey in shape.parameters)
      .map(({ axis, start, end }) => (end[axis] - start[axis]) / scale);

    expect(spansMm).toEqual(
      Object.values(shape.parameters).map((parameter) =>
        expect.closeTo(parameter.getDefaultMm(shape.sampleSize)),
      ),
    );
  });

  it("gives a low viewport to the outline alone", () => {
    const drawing = buildDimensionedDrawing(lShape, "mm", {
      width: 286,
      height: 48,
    });

    expect(drawing).toMatchObject({
      dimensions: [],
      outline: { bounds: { h: expect.closeTo(36) } },
    });
  });

  it("separates the labels of two short adjacent dimensions", () => {
    const geometry = createGeometry("Pipe slot", 2000, 600, {
      centerMm: 60,
      radiusMm: 20,
    });

    const [, , center, radius] = buildDimensionedDrawing(
      geometry,
      "mm",
      VIEWPORT,
    ).dimensions;

    expect(center.labelBox.x + center.labelBox.w).toBeCloseTo(
      radius.labelBox.x,
    );
  });
});

describe("findDimensionedSegments", () => {
  it("returns the side that a dimension measures", () => {
    const { outline, dimensions } = buildDimensionedDrawing(
      lShape,
      "mm",
      VIEWPORT,
    );
    const [, , , legB] = dimensions;

    expect(findDimensionedSegments(outline, legB)).toMatchObject([
      { edge: "right" },
    ]);
  });
});
