import { CORNER_SHAPES } from "./definitions/corners";
import type { Shape } from "./shape";

/** All shapes in ID order, which is the picker's order. */
export const SHAPES: readonly Shape[] = [...CORNER_SHAPES].sort(
  (first, second) => first.id - second.id,
);

const SHAPES_BY_ID = new Map(SHAPES.map((shape) => [shape.id, shape]));

export function getShape(shapeId: number): Shape {
  const shape = SHAPES_BY_ID.get(shapeId);
  if (!shape) {
    throw new RangeError(
      `shapeId must be an integer between 1 and ${SHAPES.length}, received ${shapeId}`,
    );
  }
  return shape;
}

export function getShapeName(shapeId: number): string {
  return getShape(shapeId).name;
}
