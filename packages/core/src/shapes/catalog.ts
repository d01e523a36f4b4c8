import { ANGLE_SHAPES } from "./definitions/angles";
import { ARCH_SHAPES } from "./definitions/arches";
import { CURVED_PANEL_SHAPES } from "./definitions/curvedPanels";
import { CUT_CORNER_SHAPES } from "./definitions/cutCorners";
import { ELLIPSE_SHAPES } from "./definitions/ellipses";
import { NOTCH_SHAPES } from "./definitions/notches";
import { ROUNDED_CORNER_SHAPES } from "./definitions/roundedCorners";
import type { Shape } from "./shape";

/** All shapes in ID order, which is the picker's order. */
export const SHAPES: readonly Shape[] = [
  ...ANGLE_SHAPES,
  ...ARCH_SHAPES,
  ...CURVED_PANEL_SHAPES,
  ...CUT_CORNER_SHAPES,
  ...ELLIPSE_SHAPES,
  ...NOTCH_SHAPES,
  ...ROUNDED_CORNER_SHAPES,
].sort((first, second) => first.id - second.id);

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
