import type { Rectangle } from "@sheetwright/solver/model/layout";
import { minBy } from "es-toolkit/array/minBy";
import { getDiagramColors } from "../diagram/diagramColors";
import { formatDoubleArrow, formatRectangle } from "../diagram/paths";
import type { Primitive } from "../diagram/primitives";
import {
  centerRectangle,
  getCenter,
  insetRectangle,
  intersectRectangles,
  moveInside,
  overlapsRectangle,
} from "../diagram/rectangles";
import type { DiagramView } from "../diagram/scene";
import {
  createSpan,
  drawTextBlock,
  getBlockHeight,
  getBlockWidth,
  type TextBlock,
} from "../diagram/textBlock";
import { transformRectangle } from "../diagram/transform";
import { formatLengthValue } from "../units/formatLength";
import type { LengthUnit } from "../units/lengthUnit";
import type { Fence } from "./cutStep";

/** The tab lies outside the piece, so a diagram needs this margin around its sheet. */
export const FENCE_TAB_THICKNESS = 18;
const MIN_TAB_LENGTH = 48;
const TAB_FONT_SIZE = 12;
const CORNER_RADIUS = 4;
const CODE_FONT_SIZE = 19;
const DISTANCE_FONT_SIZE = 15;
const LABEL_PADDING = 5;
const ARROW_INSET = 7;
/** The width of the strip around the arrow in which no part's code is drawn. */
const ARROW_CLEARANCE = 10;
/** Sideways offsets of the arrow from the middle of the piece, in order of preference. */
const ARROW_OFFSETS = [0, 8, -8, 16, -16, 24, -24, 32, -32, 44, -44];

function isMeasuredVertically(
  { transform }: DiagramView,
  { axis }: Fence,
): boolean {
  return (axis === "x") === transform.isRotated;
}

function getFenceLine({ axis, edge, bounds, distanceMm }: Fence): Rectangle {
  const offset = edge === "end" ? distanceMm : 0;
  return axis === "x"
    ? { ...bounds, x: bounds.x + offset, w: 0 }
    : { ...bounds, y: bounds.y + offset, h: 0 };
}

/** Labels the edge of the piece that lies against the fence. */
export function drawFenceTab(view: DiagramView, fence: Fence): Primitive[] {
  const { layout, transform, viewport, palette } = view;
  const sheetBox = transformRectangle(transform, layout.stock.bounds);
  const line = transformRectangle(transform, getFenceLine(fence));
  const { x, y } = getCenter(line);
  const pieceCenter = getCenter(transformRectangle(transform, fence.bounds));
  const length = Math.max(line.w, line.h, MIN_TAB_LENGTH);
  const isUpward = !isMeasuredVertically(view, fence);
  const offset = FENCE_TAB_THICKNESS / 2;
  const tab = moveInside(
    isUpward
      ? centerRectangle(
          { x: x + Math.sign(x - pieceCenter.x) * offset, y },
          FENCE_TAB_THICKNESS,
          length,
        )
      : centerRectangle(
          { x, y: y + Math.sign(y - pieceCenter.y) * offset },
          length,
          FENCE_TAB_THICKNESS,
        ),
    insetRectangle(sheetBox, -FENCE_TAB_THICKNESS),
  );
  const labelCenter = getCenter(intersectRectangles(tab, viewport));
  const block = [[createSpan("Fence", TAB_FONT_SIZE, "semibold")]];
  return [
    {
      kind: "path",
      data: formatRectangle(tab, CORNER_RADIUS),
      fill: palette.gray[12],
    },
    ...drawTextBlock(block, labelCenter, isUpward, palette.gray[1]),
  ];
}

interface DistanceLabel {
  block: TextBlock;
  box: Rectangle;
  arrowBox: Rectangle;
  hasPartCode: boolean;
}

export function overlapsDistanceLabel(
  box: Rectangle,
  label: DistanceLabel,
): boolean {
  return (
    overlapsRectangle(box, label.box) || overlapsRectangle(box, label.arrowBox)
  );
}

/**
 * Returns the label with the distance and `partCode` at the offset where it overlaps the fewest
 * `codeBoxes`, or null where it does not fit between the fence and the blade.
 */
export function fitDistanceLabel(
  view: DiagramView,
  fence: Fence,
  unit: LengthUnit,
  partCode: string | undefined,
  codeBoxes: readonly Rectangle[],
): DistanceLabel | null {
  const box = transformRectangle(view.transform, fence.bounds);
  const center = getCenter(box);
  const block = [
    ...(partCode ? [[createSpan(partCode, CODE_FONT_SIZE, "bold")]] : []),
    [
      createSpan(
        formatLengthValue(fence.distanceMm, unit),
        DISTANCE_FONT_SIZE,
        "bold",
      ),
    ],
  ];
  const label = centerRectangle(
    center,
    getBlockWidth(block) + 2 * LABEL_PADDING,
    getBlockHeight(block) + 2 * LABEL_PADDING,
  );
  if (label.w > box.w || label.h > box.h) return null;

  const isVertical = isMeasuredVertically(view, fence);
  const candidates = ARROW_OFFSETS.map((offset) => {
    const labelBox = moveInside(
      isVertical
        ? { ...label, x: label.x + offset }
        : { ...label, y: label.y + offset },
      box,
    );
    const arrowBox = centerRectangle(
      getCenter(labelBox),
      isVertical ? ARROW_CLEARANCE : box.w,
      isVertical ? box.h : ARROW_CLEARANCE,
    );
    return {
      block,
      box: labelBox,
      arrowBox,
      hasPartCode: partCode !== undefined,
    };
  });
  return (
    minBy(
      candidates,
      (candidate) =>
        codeBoxes.filter((codeBox) => overlapsDistanceLabel(codeBox, candidate))
          .length,
    ) ?? null
  );
}

/** Draws an arrow from the fence to the blade, under `label`. */
export function drawFenceDistance(
  view: DiagramView,
  fence: Fence,
  label: DistanceLabel,
): Primitive[] {
  const { fill, stroke } = getDiagramColors(view.palette).freedPart;
  const { arrowBox } = label;
  const center = getCenter(arrowBox);
  const isVertical = isMeasuredVertically(view, fence);
  const arrowLength = (isVertical ? arrowBox.h : arrowBox.w) - 2 * ARROW_INSET;
  return [
    {
      kind: "path",
      data: formatDoubleArrow(center, arrowLength, isVertical),
      // Only a freed part has the fill that `stroke` contrasts with.
      stroke: label.hasPartCode ? stroke : view.palette.accent[11],
      strokeWidth: 1.5,
    },
    { kind: "path", data: formatRectangle(label.box, CORNER_RADIUS), fill },
    ...drawTextBlock(label.block, center, false, stroke),
  ];
}
