import type { Rectangle } from "@sheetwright/solver/model/layout";
import { getCutBounds } from "../../diagram/layers/cuts";
import type { Primitive, TextPrimitive } from "../../diagram/primitives";
import { centerRectangle } from "../../diagram/rectangles";
import { CAP_HEIGHT_EM } from "../../diagram/textBlock";
import {
  type SheetTransform,
  transformRectangle,
} from "../../diagram/transform";
import { drawCenteredText } from "../../documents/graphics";
import { measureText } from "../../documents/text";
import { formatMove } from "../../shapes/svgPath";
import { LIGHT_PALETTE } from "../../theme/palette";
import type { CutSheet } from "../../workshop/cutSheets";
import { ObstacleGrid } from "./obstacleGrid";

const DISC_SIZE = 15;
const SMALL_DISC_SIZE = 12;
const MAX_STEP_COUNT_FOR_LARGE_DISCS = 40;
/** Positions along a cut, in order of preference. */
const POSITION_FRACTIONS = [0.9, 0.1, 0.75, 0.25, 0.5, 1, 0];

function getTextBounds(primitive: TextPrimitive): Rectangle {
  const { x, y } = primitive;
  const length = measureText(primitive.text, primitive);
  const height = CAP_HEIGHT_EM * primitive.fontSize;
  return primitive.isUpward
    ? { x: x - height, y: y - length / 2, w: height, h: length }
    : { x: x - length / 2, y: y - height, w: length, h: height };
}

/** A disc keeps off the ends of `line`, where it could belong to the adjoining cut. */
function findFreeDisc(
  line: Rectangle,
  size: number,
  obstacles: ObstacleGrid,
): Rectangle | undefined {
  const endFraction = Math.min(0.5, (0.75 * size) / (line.w + line.h));
  return POSITION_FRACTIONS.map((position) => {
    const fraction = endFraction + position * (1 - 2 * endFraction);
    return centerRectangle(
      { x: line.x + fraction * line.w, y: line.y + fraction * line.h },
      size,
      size,
    );
  }).find((disc) => !obstacles.overlapsObstacle(disc));
}

function drawDisc(disc: Rectangle, stepNumber: number): Primitive[] {
  const { card, gray } = LIGHT_PALETTE;
  const radius = disc.w / 2;
  const start = formatMove({ x: disc.x, y: disc.y + radius });
  const arc = `a${radius} ${radius} 0 0 0`;
  const fontSize = stepNumber < 100 ? radius + 0.5 : radius - 0.5;
  return [
    {
      kind: "path",
      data: `${start}${arc} ${disc.w} 0${arc} ${-disc.w} 0z`,
      fill: gray[12],
      stroke: card,
      strokeWidth: 1,
    },
    drawCenteredText(String(stepNumber), disc, {
      fontSize,
      fontWeight: "bold",
      fill: card,
    }),
  ];
}

/** Numbers each step, trims aside, on its first cut. A number that would cover a label of `diagram` is left out. */
export function drawCutNumbers(
  { layout, steps }: CutSheet,
  transform: SheetTransform,
  diagram: readonly Primitive[],
): Primitive[] {
  const size =
    steps.length > MAX_STEP_COUNT_FOR_LARGE_DISCS ? SMALL_DISC_SIZE : DISC_SIZE;
  const cutsByOrder = new Map(layout.cuts.map((cut) => [cut.order, cut]));
  const obstacles = new ObstacleGrid();
  for (const primitive of diagram) {
    if (primitive.kind === "text")
      obstacles.addObstacle(getTextBounds(primitive));
  }

  return steps.flatMap(({ kind, cutOrders }, stepIndex) => {
    const cut = cutsByOrder.get(cutOrders[0]);
    if (!cut || kind === "trim") return [];
    const disc = findFreeDisc(
      transformRectangle(transform, getCutBounds(cut)),
      size,
      obstacles,
    );
    if (!disc) return [];
    obstacles.addObstacle(disc);
    return drawDisc(disc, stepIndex + 1);
  });
}
