import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatLine, formatRectangle } from "../diagram/paths";
import type { PathPrimitive, TextPrimitive } from "../diagram/primitives";
import { CAP_HEIGHT_EM } from "../diagram/textBlock";
import type { Point } from "../shapes/outline";
import { LIGHT_PALETTE } from "../theme/palette";
import { drawText, type TextStyle } from "./text";

/** Draws a horizontal line. */
export function drawRule(
  start: Point,
  length: number,
  stroke: string = LIGHT_PALETTE.gray[5],
): PathPrimitive {
  return {
    kind: "path",
    data: formatLine(start, length, 0),
    stroke,
    strokeWidth: 0.6,
  };
}

export function drawBox(
  box: Rectangle,
  cornerRadius: number,
  paint: Omit<PathPrimitive, "kind" | "data">,
): PathPrimitive {
  return { kind: "path", data: formatRectangle(box, cornerRadius), ...paint };
}

/** Returns the baseline that centers capitals and digits vertically in `box`. */
export function getCenteredBaseline(
  { y, h }: Rectangle,
  fontSize: number,
): number {
  return y + (h + CAP_HEIGHT_EM * fontSize) / 2;
}

export function drawCenteredText(
  text: string,
  box: Rectangle,
  style: TextStyle,
): TextPrimitive {
  const position = {
    x: box.x + box.w / 2,
    y: getCenteredBaseline(box, style.fontSize),
  };
  return drawText(text, position, { ...style, anchor: "middle" });
}
