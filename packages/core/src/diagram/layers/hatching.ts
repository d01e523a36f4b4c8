import type { Rectangle } from "@sheetwright/solver/model/layout";
import { RECTANGLE_SHAPE_ID } from "../../records/part";
import type { Palette } from "../../theme/palette";
import { getDiagramColors } from "../diagramColors";
import {
  formatLine,
  formatRectangle,
  formatRelativeRectangle,
  mergePaths,
  repeatPath,
} from "../paths";
import type { PathPrimitive } from "../primitives";
import { getShortSide, intersectRectangles } from "../rectangles";
import type { Scene } from "../scene";
import { transformRectangle } from "../transform";

const HATCH_PITCH = 5;
const HATCH_STROKE_WIDTH = 0.8;

/** Fills `box` with 45° lines as one path; an SVG pattern costs a bitmap per shape on Android. */
export function drawHatchedBox(
  { x, y, w, h }: Rectangle,
  palette: Palette,
): PathPrimitive {
  const step = HATCH_PITCH * Math.SQRT2;
  let data = "";
  // Each line is the set of points whose offsets from the top left corner sum to `diagonal`.
  for (let diagonal = step / 2; diagonal < w + h; diagonal += step) {
    const startX = Math.max(0, diagonal - h);
    const extent = Math.min(w, diagonal) - startX;
    data += formatLine(
      { x: x + startX, y: y + diagonal - startX },
      extent,
      -extent,
    );
  }
  return {
    kind: "path",
    data,
    stroke: getDiagramColors(palette).hatching,
    strokeWidth: HATCH_STROKE_WIDTH,
  };
}

/** Covers the hatching under each rectangular part and half a kerf around it. */
function drawPartMasks({
  layout,
  transform,
  palette,
  partGroups,
}: Scene): PathPrimitive[] {
  const rectangleGroups = partGroups.filter(
    ({ part }) => part.shapeId === RECTANGLE_SHAPE_ID,
  );
  return mergePaths(
    rectangleGroups.map(({ boxes }) => ({
      kind: "path",
      data: repeatPath(formatRelativeRectangle(boxes[0]), boxes),
      fill: palette.card,
      stroke: palette.card,
      strokeWidth: layout.stock.kerfMm * transform.pointsPerMm,
    })),
  );
}

/**
 * Hatches all waste inside the trim. That is more than `offcuts`: a nested layout lists
 * only its reusable ones, and a shape leaves the rest of its bounding box.
 */
export function drawHatching(scene: Scene): PathPrimitive[] {
  const usableBox = transformRectangle(
    scene.transform,
    scene.layout.stock.usableBounds,
  );
  const visibleBox = intersectRectangles(usableBox, scene.viewport);
  if (getShortSide(visibleBox) <= 0) return [];
  return [
    {
      kind: "path",
      data: formatRectangle(visibleBox),
      fill: scene.palette.card,
    },
    drawHatchedBox(visibleBox, scene.palette),
    ...drawPartMasks(scene),
  ];
}
