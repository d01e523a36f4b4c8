import type { Cut, Rectangle } from "@sheetwright/solver/model/layout";
import { getDiagramColors } from "../diagramColors";
import { formatLine } from "../paths";
import type { PathPrimitive } from "../primitives";
import { overlapsRectangle } from "../rectangles";
import type { DiagramView, Scene } from "../scene";
import { transformRectangle } from "../transform";

const CUT_STROKE_WIDTH = 0.75;

export function getCutBounds({ x1, y1, x2, y2 }: Cut): Rectangle {
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    w: Math.abs(x2 - x1),
    h: Math.abs(y2 - y1),
  };
}

export function formatCutsPath(
  cuts: readonly Cut[],
  { transform, viewport }: DiagramView,
): string {
  return cuts
    .map((cut) => transformRectangle(transform, getCutBounds(cut)))
    .filter((line) => overlapsRectangle(line, viewport))
    .map((line) => formatLine(line, line.w, line.h))
    .join("");
}

/** Draws each cut on the center of its kerf. The trim band represents the trim cuts. */
export function drawCuts(scene: Scene): PathPrimitive[] {
  const { layout, palette } = scene;
  const data = formatCutsPath(
    layout.cuts.filter((cut) => cut.stage > 0),
    scene,
  );
  if (data === "") return [];
  return [
    {
      kind: "path",
      data,
      stroke: getDiagramColors(palette).cut,
      strokeWidth: CUT_STROKE_WIDTH,
    },
  ];
}
