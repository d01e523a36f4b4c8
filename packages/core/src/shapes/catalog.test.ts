import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { partValuesSchema, RECTANGLE_SHAPE_ID } from "../records/part";
import { LENGTH_UNITS } from "../units/lengthUnit";
import { buildOutline } from "./buildOutline";
import { getShape, getShapeName, SHAPES } from "./catalog";
import { getDistance, getSegmentPoint } from "./outline";
import { fitOutline } from "./placeOutline";
import { getSampleGeometry } from "./shape";
import { suggestShapeParams } from "./suggestShapeParams";
import { formatOutlinePath } from "./svgPath";
import {
  createGeometryArbitrary,
  createSizeArbitrary,
} from "./test/arbitraries";
import {
  hasSelfIntersection,
  measureExtent,
  measureSignedArea,
} from "./test/measureOutline";
import { validateShape } from "./validateShape";

describe("the shape catalog", () => {
  it("has the IDs 1 to 45", () => {
    expect(SHAPES.map(({ id }) => id)).toEqual(
      Array.from({ length: 45 }, (_, index) => index + 1),
    );
  });

  it("starts with the rectangle", () => {
    expect(getShapeName(RECTANGLE_SHAPE_ID)).toBe("Rectangle");
  });

  it("gives every shape a unique name", () => {
    expect(new Set(SHAPES.map(({ name }) => name)).size).toBe(SHAPES.length);
  });

  it("gives every shape a unique outline", () => {
    const frame = { x: 0, y: 0, w: 100, h: 100 };
    const paths = SHAPES.map((shape) =>
      formatOutlinePath(
        fitOutline(buildOutline(getSampleGeometry(shape)), frame),
      ),
    );

    expect(new Set(paths).size).toBe(SHAPES.length);
  });

  it("uses parameter keys that a part can store", () => {
    const entries = SHAPES.flatMap((shape) =>
      Object.keys(shape.parameters),
    ).map((key) => [key, 1]);

    expect(
      partValuesSchema.shape.shapeParams.safeParse(Object.fromEntries(entries))
        .success,
    ).toBe(true);
  });

  it("rejects an unknown ID", () => {
    expect(() => getShape(46)).toThrow(RangeError);
  });
});

describe.each(SHAPES)("$name", (shape) => {
  const geometries = createGeometryArbitrary(shape);

  it("is closed", () => {
    fc.assert(
      fc.property(geometries, (geometry) => {
        const { segments } = buildOutline(geometry);
        const gaps = segments.map((segment, index) =>
          getDistance(
            getSegmentPoint(segment, 1),
            getSegmentPoint(segments[(index + 1) % segments.length], 0),
          ),
        );

        expect(Math.max(...gaps)).toBeLessThan(0.001);
      }),
    );
  });

  it("does not intersect itself", () => {
    fc.assert(
      fc.property(
        geometries,
        (geometry) => !hasSelfIntersection(buildOutline(geometry)),
      ),
    );
  });

  it("runs clockwise", () => {
    fc.assert(
      fc.property(
        geometries,
        (geometry) => measureSignedArea(buildOutline(geometry)) > 0,
      ),
    );
  });

  it("touches all four sides of its bounding box and exceeds none", () => {
    fc.assert(
      fc.property(geometries, (geometry) => {
        expect(measureExtent(buildOutline(geometry))).toEqual({
          left: expect.closeTo(0, 3),
          top: expect.closeTo(0, 3),
          right: expect.closeTo(geometry.lengthMm, 3),
          bottom: expect.closeTo(geometry.widthMm, 3),
        });
      }),
    );
  });

  it("has valid defaults at every possible size", () => {
    fc.assert(
      fc.property(
        createSizeArbitrary(shape),
        fc.constantFrom(...LENGTH_UNITS),
        (size, unit) => {
          const shapeParams = suggestShapeParams(shape, size, unit);

          expect(
            validateShape({ ...size, shapeId: shape.id, shapeParams }, unit),
          ).toBeNull();
        },
      ),
    );
  });
});
