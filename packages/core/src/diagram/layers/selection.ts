import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatRectangle } from "../paths";
import type { PathPrimitive } from "../primitives";
import type { DiagramView } from "../scene";
import { transformRectangle } from "../transform";

const STROKE_WIDTH = 2;
const CORNER_RADIUS = 3;

/** Outlines `bounds`, in mm. It needs no scene, so a new selection rebuilds no other layer. */
export function drawSelection(
  { transform, palette }: DiagramView,
  bounds: Rectangle,
): PathPrimitive {
  return {
    kind: "path",
    data: formatRectangle(transformRectangle(transform, bounds), CORNER_RADIUS),
    stroke: palette.gray[12],
    strokeWidth: STROKE_WIDTH,
  };
}
