import { getReusableArea } from "@sheetwright/solver/cutPlan/reusableOffcuts";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Point } from "../../shapes/outline";
import type { LengthUnit } from "../../units/lengthUnit";
import {
  createSizeSpan,
  fitAlongLongSide,
  type Label,
  ONE_LINE_MIN_SIDE,
  SIZE_FONT_SIZE,
  TEXT_PADDING,
  TWO_LINE_MIN_SIDE,
} from "../labelForms";
import { formatRectangle, mergePaths } from "../paths";
import type { Primitive } from "../primitives";
import { getCenter, insetRectangle, intersectRectangles } from "../rectangles";
import type { Scene } from "../scene";
import {
  createSpan,
  drawTextBlock,
  getBlockHeight,
  getBlockWidth,
} from "../textBlock";
import { transformRectangle } from "../transform";

const TITLE = createSpan("Offcut", SIZE_FONT_SIZE, "semibold");
const BACKGROUND_PADDING = 3.25;
const BACKGROUND_RADIUS = 3;

interface OffcutLabel extends Label {
  center: Point;
}

function placeLabel(
  { transform, viewport }: Scene,
  offcut: Rectangle,
  unit: LengthUnit,
): OffcutLabel[] {
  const box = intersectRectangles(
    transformRectangle(transform, offcut),
    viewport,
  );
  // The x extent comes first even when it is shorter, because it follows the grain.
  const size = createSizeSpan(offcut.w, offcut.h, unit);
  const label =
    fitAlongLongSide([[TITLE], [size]], box, TWO_LINE_MIN_SIDE) ??
    fitAlongLongSide([[size]], box, ONE_LINE_MIN_SIDE);
  if (!label) return [];

  const isUpward = box.w < getBlockWidth(label.block) + TEXT_PADDING;
  return [{ ...label, isUpward, center: getCenter(box) }];
}

function getBackgroundBox({ block, isUpward, center }: OffcutLabel): Rectangle {
  const blockSize = [getBlockWidth(block), getBlockHeight(block)];
  const [w, h] = isUpward ? blockSize.reverse() : blockSize;
  return insetRectangle(
    { x: center.x - w / 2, y: center.y - h / 2, w, h },
    -BACKGROUND_PADDING,
  );
}

/** Shows the size of each reusable offcut where it fits, on a background that covers the hatching. */
export function drawOffcutLabels(scene: Scene, unit: LengthUnit): Primitive[] {
  const { card, gray } = scene.palette;
  const labels = scene.layout.offcuts
    .filter((offcut) => getReusableArea(offcut) > 0)
    .flatMap((offcut) => placeLabel(scene, offcut, unit));
  return [
    ...mergePaths(
      labels.map((label) => ({
        kind: "path",
        data: formatRectangle(getBackgroundBox(label), BACKGROUND_RADIUS),
        fill: card,
      })),
    ),
    ...labels.flatMap(({ block, center, isUpward }) =>
      drawTextBlock(block, center, isUpward, gray[11]),
    ),
  ];
}
