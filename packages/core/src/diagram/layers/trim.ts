import type { Rectangle } from "@sheetwright/solver/model/layout";
import { getDiagramColors } from "../diagramColors";
import { formatRectangle } from "../paths";
import type { PathPrimitive } from "../primitives";
import type { Scene } from "../scene";
import { transformRectangle } from "../transform";

/** A thin trim is widened outward, so a sheet can exceed its fitted bounds by this much. */
export const MIN_TRIM_WIDTH = 3.5;
export const SHEET_OUTLINE_WIDTH = 1;
const CORNER_RADIUS = 3;
/** A smaller trim is a floating-point error. */
const TRIM_TOLERANCE = 1e-6;

function getOuterBox(
  sheet: Rectangle,
  usable: Rectangle,
  minTrimWidth: number,
): Rectangle {
  function getDrawnWidth(trimWidth: number): number {
    return trimWidth < TRIM_TOLERANCE
      ? SHEET_OUTLINE_WIDTH
      : Math.max(trimWidth, minTrimWidth);
  }

  const left = getDrawnWidth(usable.x - sheet.x);
  const top = getDrawnWidth(usable.y - sheet.y);
  const right = getDrawnWidth(sheet.x + sheet.w - usable.x - usable.w);
  const bottom = getDrawnWidth(sheet.y + sheet.h - usable.y - usable.h);
  return {
    x: usable.x - left,
    y: usable.y - top,
    w: usable.w + left + right,
    h: usable.h + top + bottom,
  };
}

/** Draws the trim band around the usable area. An edge without trim gets an outline. */
export function drawTrim(
  { layout, transform, palette }: Scene,
  minTrimWidth: number = MIN_TRIM_WIDTH,
): PathPrimitive {
  const sheetBox = transformRectangle(transform, layout.stock.bounds);
  const usableBox = transformRectangle(transform, layout.stock.usableBounds);
  const outerBox = getOuterBox(sheetBox, usableBox, minTrimWidth);
  return {
    kind: "path",
    data:
      formatRectangle(outerBox, CORNER_RADIUS) +
      formatRectangle(usableBox, CORNER_RADIUS - SHEET_OUTLINE_WIDTH),
    fill: getDiagramColors(palette).trim,
  };
}
