import {
  arrangeSet,
  measureSet,
} from "@sheetwright/solver/geometry/setGeometry";
import type { GrainSet } from "@sheetwright/solver/model/grainSet";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { PathPrimitive, Primitive } from "../diagram/primitives";
import {
  fitRectangle,
  getShortSide,
  insetRectangle,
} from "../diagram/rectangles";
import { drawBox, drawCenteredText } from "../documents/graphics";
import { getPartCodeIndex } from "../projects/partCode";
import type { Part } from "../records/part";
import { getPartTint, type Palette } from "../theme/palette";

const MIN_SIDE = 20;
const PART_INSET = 1;
const CORNER_RADIUS = 2.5;
const FONT_SIZE = 13;
const GRAIN_PITCH = 7;
const GRAIN_AMPLITUDE = 2.5;
const GRAIN_SEGMENT_COUNT = 16;

/** Depends only on the position in the drawing, so that a grain line continues from part to part. */
function getGrainOffset(x: number, baseY: number): number {
  return GRAIN_AMPLITUDE * Math.sin(x / 22 + baseY / 16);
}

function drawGrain({ x, y, w, h }: Rectangle, stroke: string): PathPrimitive {
  const firstY = Math.ceil((y + GRAIN_AMPLITUDE) / GRAIN_PITCH) * GRAIN_PITCH;
  let data = "";
  for (
    let baseY = firstY;
    baseY <= y + h - GRAIN_AMPLITUDE;
    baseY += GRAIN_PITCH
  ) {
    const points = Array.from(
      { length: GRAIN_SEGMENT_COUNT + 1 },
      (_, index) => {
        const pointX = x + (w * index) / GRAIN_SEGMENT_COUNT;
        return `${pointX.toFixed(1)} ${(baseY + getGrainOffset(pointX, baseY)).toFixed(1)}`;
      },
    );
    data += `M${points.join("L")}`;
  }
  return { kind: "path", data, stroke, strokeWidth: 0.8, strokeOpacity: 0.25 };
}

/** Draws one copy of `set` in `frame`, with the grain running through its parts. */
export function drawSetPreview(
  set: GrainSet<Part>,
  frame: Rectangle,
  palette: Palette,
): Primitive[] {
  const bounds = measureSet(set, 0);
  const target = fitRectangle(
    { lengthMm: bounds.w, widthMm: bounds.h },
    frame,
    MIN_SIDE,
  );
  const scaleX = target.w / bounds.w;
  const scaleY = target.h / bounds.h;

  return arrangeSet(set, 0, bounds, false).flatMap(({ x, y, w, h }, index) => {
    const { code } = set.members[index];
    const tint = getPartTint(palette, getPartCodeIndex(code));
    const outerBox = {
      x: target.x + x * scaleX,
      y: target.y + y * scaleY,
      w: w * scaleX,
      h: h * scaleY,
    };
    const box = insetRectangle(
      outerBox,
      Math.min(PART_INSET, getShortSide(outerBox) / 4),
    );
    const label = drawCenteredText(code, box, {
      fontSize: FONT_SIZE,
      fontWeight: "bold",
      fill: palette.partText,
    });
    return [
      drawBox(box, CORNER_RADIUS, { ...tint, strokeWidth: 0.5 }),
      drawGrain(box, tint.stroke),
      ...(getShortSide(box) >= FONT_SIZE ? [label] : []),
    ];
  });
}
