import { SHAPES } from "../catalog";
import type { PartGeometry, Shape } from "../shape";

export function getShapeByName(name: string): Shape {
  const shape = SHAPES.find((candidate) => candidate.name === name);
  if (!shape)
    throw new RangeError(`name must be the name of a shape, received ${name}`);
  return shape;
}

export function createGeometry(
  shapeName: string,
  lengthMm: number,
  widthMm: number,
  shapeParams = {},
): PartGeometry {
  return {
    shapeId: getShapeByName(shapeName).id,
    lengthMm,
    widthMm,
    shapeParams,
  };
}
