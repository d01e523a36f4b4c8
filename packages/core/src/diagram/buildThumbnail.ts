import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { ResolvedLayout } from "../runs/resolveLayouts";
import type { Palette } from "../theme/palette";
import { drawHatching } from "./layers/hatching";
import { drawParts, THUMBNAIL_PART_STYLE } from "./layers/parts";
import { drawTrim, SHEET_OUTLINE_WIDTH } from "./layers/trim";
import type { Primitive } from "./primitives";
import { insetRectangle } from "./rectangles";
import { createScene } from "./scene";
import { fitSheet } from "./transform";

/** Returns the sheet and its parts fitted to `viewport`, without cuts, bands or text. */
export function buildThumbnail(
  layout: ResolvedLayout,
  viewport: Rectangle,
  palette: Palette,
): Primitive[] {
  const transform = fitSheet(
    layout.stock.bounds,
    insetRectangle(viewport, SHEET_OUTLINE_WIDTH),
  );
  const scene = createScene({ layout, transform, viewport, palette });
  return [
    ...drawHatching(scene),
    drawTrim(scene, SHEET_OUTLINE_WIDTH),
    ...drawParts(scene, THUMBNAIL_PART_STYLE),
  ];
}
