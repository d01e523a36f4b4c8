import type { Point } from "../../shapes/outline";
import type { Palette } from "../../theme/palette";
import { formatLengthValue } from "../../units/formatLength";
import type { LengthUnit } from "../../units/lengthUnit";
import { formatDoubleArrow, formatLine } from "../paths";
import type { Primitive } from "../primitives";
import type { Scene } from "../scene";
import { createSpan, drawTextBlock } from "../textBlock";
import { transformRectangle } from "../transform";

const RULER_OFFSET = 12;
/** The room that a ruler and its text need beside the sheet. */
export const RULER_MARGIN = 19;
const FONT_SIZE = 11;
const TICK_LENGTH = 6;
const TEXT_CLEARANCE = 6;
const GRAIN_TEXT = createSpan("Grain", FONT_SIZE, "medium");
const GRAIN_ARROW_LENGTH = 28;
const GRAIN_MARK_LENGTH =
  GRAIN_TEXT.width + TEXT_CLEARANCE + GRAIN_ARROW_LENGTH;
/** The middle of the grain mark, as a fraction of the ruler's length. */
const GRAIN_MARK_POSITION = 0.75;

/** Distances along a ruler follow its text: rightward, or upward when `isUpward`. */
interface Ruler {
  start: Point;
  length: number;
  isUpward: boolean;
  text: string;
  hasGrainMark: boolean;
}

type Interval = [start: number, end: number];

function getRulerPoint({ start, isUpward }: Ruler, distance: number): Point {
  return isUpward
    ? { x: start.x, y: start.y - distance }
    : { x: start.x + distance, y: start.y };
}

function formatSection(ruler: Ruler, [start, end]: Interval): string {
  const length = Math.min(end, ruler.length) - start;
  if (length <= 0) return "";
  const point = getRulerPoint(ruler, start);
  return ruler.isUpward
    ? formatLine(point, 0, -length)
    : formatLine(point, length, 0);
}

function formatTick(ruler: Ruler, distance: number): string {
  const { x, y } = getRulerPoint(ruler, distance);
  return ruler.isUpward
    ? formatLine({ x: x - TICK_LENGTH / 2, y }, TICK_LENGTH, 0)
    : formatLine({ x, y: y - TICK_LENGTH / 2 }, 0, TICK_LENGTH);
}

/** Returns the line and its end ticks, interrupted at the ascending `textIntervals`. */
function formatRulerLine(ruler: Ruler, textIntervals: Interval[]): string {
  let data = [0, ruler.length]
    .filter((distance) =>
      textIntervals.every(([start, end]) => distance < start || distance > end),
    )
    .map((distance) => formatTick(ruler, distance))
    .join("");
  let sectionStart = 0;
  for (const [start, end] of textIntervals) {
    data += formatSection(ruler, [sectionStart, start - TEXT_CLEARANCE]);
    sectionStart = end + TEXT_CLEARANCE;
  }
  return data + formatSection(ruler, [sectionStart, ruler.length]);
}

function drawGrainMark(
  ruler: Ruler,
  [start, end]: Interval,
  color: string,
): Primitive[] {
  const arrowCenter = getRulerPoint(ruler, end - GRAIN_ARROW_LENGTH / 2);
  return [
    ...drawTextBlock(
      [[GRAIN_TEXT]],
      getRulerPoint(ruler, start + GRAIN_TEXT.width / 2),
      ruler.isUpward,
      color,
    ),
    {
      kind: "path",
      data: formatDoubleArrow(arrowCenter, GRAIN_ARROW_LENGTH, ruler.isUpward),
      stroke: color,
      strokeWidth: 1.1,
    },
  ];
}

function drawRuler(ruler: Ruler, { gray }: Palette): Primitive[] {
  const size = createSpan(ruler.text, FONT_SIZE, "regular");
  const sizeEnd = (ruler.length + size.width) / 2;
  const grainStart = Math.max(
    GRAIN_MARK_POSITION * ruler.length - GRAIN_MARK_LENGTH / 2,
    sizeEnd + 2 * TEXT_CLEARANCE,
  );
  const grainIntervals: Interval[] = ruler.hasGrainMark
    ? [[grainStart, grainStart + GRAIN_MARK_LENGTH]]
    : [];
  return [
    {
      kind: "path",
      data: formatRulerLine(ruler, [
        [sizeEnd - size.width, sizeEnd],
        ...grainIntervals,
      ]),
      stroke: gray[7],
      strokeWidth: 1,
    },
    ...drawTextBlock(
      [[size]],
      getRulerPoint(ruler, ruler.length / 2),
      ruler.isUpward,
      gray[10],
    ),
    ...grainIntervals.flatMap((interval) =>
      drawGrainMark(ruler, interval, gray[11]),
    ),
  ];
}

/** Dimensions the sheet above and to the left, and marks the grain on the ruler that follows it. */
export function drawRulers(
  { layout, transform, palette }: Scene,
  unit: LengthUnit,
): Primitive[] {
  const { bounds, hasGrain } = layout.stock;
  const { x, y, w, h } = transformRectangle(transform, bounds);
  const top = { start: { x, y: y - RULER_OFFSET }, length: w, isUpward: false };
  const left = {
    start: { x: x - RULER_OFFSET, y: y + h },
    length: h,
    isUpward: true,
  };
  const [alongX, alongY] = transform.isRotated ? [left, top] : [top, left];
  return [
    ...drawRuler(
      {
        ...alongX,
        text: formatLengthValue(bounds.w, unit),
        hasGrainMark: hasGrain,
      },
      palette,
    ),
    ...drawRuler(
      {
        ...alongY,
        text: formatLengthValue(bounds.h, unit),
        hasGrainMark: false,
      },
      palette,
    ),
  ];
}
