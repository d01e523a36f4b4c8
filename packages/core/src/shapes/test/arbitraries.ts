import fc from "fast-check";
import { findLimitViolation } from "../limits";
import {
  getShapeValues,
  type PartGeometry,
  type PartSize,
  type Shape,
} from "../shape";

const sideArbitrary = fc.integer({ min: 20, max: 3000 });
/** Includes 0 and 1 often, so that values fall exactly on their limits. */
const fractionArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 200 }).map((step) => step / 200),
  fc.constantFrom(0, 1),
);

/** Generates the sizes at which `shape` is possible. */
export function createSizeArbitrary(shape: Shape): fc.Arbitrary<PartSize> {
  return fc
    .tuple(sideArbitrary, sideArbitrary)
    .map(([lengthMm, widthMm]) => ({
      lengthMm,
      widthMm: shape.proportion
        ? lengthMm * shape.proportion.widthRatio
        : widthMm,
    }))
    .filter(
      (size) =>
        findLimitViolation({ ...size, shapeId: shape.id, shapeParams: {} })
          ?.fieldKey !== "widthMm",
    );
}

/** Generates valid geometries whose parameters cover their whole ranges. */
export function createGeometryArbitrary(
  shape: Shape,
): fc.Arbitrary<PartGeometry> {
  const parameters = Object.entries(shape.parameters);
  return fc
    .tuple(
      createSizeArbitrary(shape),
      fc.tuple(...parameters.map(() => fractionArbitrary)),
    )
    .map(([size, fractions]) => {
      const geometry: PartGeometry = {
        ...size,
        shapeId: shape.id,
        shapeParams: {},
      };
      parameters.forEach(([key, parameter], index) => {
        const {
          atLeast = 0,
          lessThan = Infinity,
          atMost = Infinity,
        } = parameter.getLimits(getShapeValues(shape, geometry));
        geometry.shapeParams[key] =
          atLeast + fractions[index] * (Math.min(lessThan, atMost) - atLeast);
      });
      return geometry;
    })
    .filter((geometry) => findLimitViolation(geometry) === null);
}
