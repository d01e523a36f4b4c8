import { formatCutsPath, getCutBounds } from "../diagram/layers/cuts";
import { formatLine } from "../diagram/paths";
import type { Primitive } from "../diagram/primitives";
import {
  centerRectangle,
  getCenter,
  moveInside,
  overlapsRectangle,
} from "../diagram/rectangles";
import type { DiagramView } from "../diagram/scene";
import { createSpan, drawTextBlock } from "../diagram/textBlock";
import { transformRectangle } from "../diagram/transform";
import type { CutStep } from "./cutStep";

const CUT_STROKE_WIDTH = 5;
const DISC_RADIUS = 18;
/** Above the diameter, because a renderer may skip a line of length 0. */
const MIN_DISC_WIDTH = 36.1;
const NUMBER_FONT_SIZE = 17;
const NUMBER_PADDING = 10;

/** Draws the cuts of `step`, with `stepNumber` on a disc where the first one comes into view. */
export function drawNextCut(
  view: DiagramView,
  step: CutStep,
  stepNumber: number,
): Primitive[] {
  const { layout, transform, viewport, palette } = view;
  const cuts = layout.cuts.filter(({ order }) =>
    step.cutOrders.includes(order),
  );
  if (cuts.length === 0) return [];

  const color = palette.accent[9];
  const line: Primitive = {
    kind: "path",
    data: formatCutsPath(cuts, view),
    stroke: color,
    strokeWidth: CUT_STROKE_WIDTH,
  };
  const cutBox = transformRectangle(transform, getCutBounds(cuts[0]));
  if (!overlapsRectangle(cutBox, viewport)) return [line];

  const { x, y, w, h } = cutBox;
  const span = createSpan(String(stepNumber), NUMBER_FONT_SIZE, "bold");
  const disc = moveInside(
    centerRectangle(
      w > h ? { x: x - DISC_RADIUS, y } : { x, y: y - DISC_RADIUS },
      Math.max(MIN_DISC_WIDTH, span.width + NUMBER_PADDING),
      2 * DISC_RADIUS,
    ),
    viewport,
  );
  return [
    line,
    // Round caps turn a short line into a disc, which widens for a long number.
    {
      kind: "path",
      data: formatLine(
        { x: disc.x + DISC_RADIUS, y: disc.y + DISC_RADIUS },
        disc.w - disc.h,
        0,
      ),
      stroke: color,
      strokeWidth: disc.h,
    },
    ...drawTextBlock([[span]], getCenter(disc), false, palette.accentContrast),
  ];
}
