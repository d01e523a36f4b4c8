import { measureDiagram } from "@sheetwright/core/diagram/buildDiagram";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { clamp } from "es-toolkit/math/clamp";
import type { Size } from "@/components/MeasuredView";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";

const COLUMN_WIDTH = 106;
/** From this width on, figures beside the sheet get two columns. */
const TWO_COLUMN_MIN_WIDTH = 640;
const COLUMN_PREFERRED_HEIGHT = 490;
const COLUMN_MIN_HEIGHT = 440;
const TABLE_MIN_HEIGHT = 340;
const TABLE_MIN_WIDTH = 130;
const TABLE_MAX_WIDTH = 170;
const FIGURES_BELOW_HEIGHT = 126;
/** In less width, the buttons or the figures below a sheet wrap to a second line. */
const UNWRAPPED_ROW_MIN_WIDTH = 330;
const WRAPPED_LINE_HEIGHT = 48;
/** In less room the diagram is clipped, not shrunk. */
const MIN_DIAGRAM_SIDE = 80;

/**
 * A `row` is below the sheet and the others are beside it. A `table` has one line for each
 * figure, and a `shortTable` also omits the legend.
 */
export type FigureFormat = "row" | "column" | "table" | "shortTable";

interface SheetViewArrangement {
  figureFormat: FigureFormat;
  diagram: Size;
  figures: Size;
}

function getFrame(width: number, height: number): Rectangle {
  return {
    x: 0,
    y: 0,
    w: Math.max(MIN_DIAGRAM_SIDE, Math.floor(width)),
    h: Math.max(MIN_DIAGRAM_SIDE, Math.floor(height)),
  };
}

function selectBesideFormat(
  { width, height }: Size,
  fontScale: number,
): FigureFormat {
  const unscaledHeight = height / fontScale;
  if (width >= TWO_COLUMN_MIN_WIDTH || unscaledHeight >= COLUMN_MIN_HEIGHT)
    return "column";
  return unscaledHeight >= TABLE_MIN_HEIGHT ? "table" : "shortTable";
}

/** A table also takes the width that a sheet of the full height leaves unused. */
function computeBesideWidth(
  sheetBounds: Rectangle,
  size: Size,
  fontScale: number,
): number {
  if (selectBesideFormat(size, fontScale) === "column") {
    const columnCount = size.width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
    return columnCount * COLUMN_WIDTH * fontScale;
  }
  const largestFrame = getFrame(
    size.width - TABLE_MIN_WIDTH * fontScale,
    size.height,
  );
  const diagramWidth = measureDiagram(sheetBounds, largestFrame).width;
  return Math.min(
    size.width - Math.ceil(diagramWidth),
    TABLE_MAX_WIDTH * fontScale,
  );
}

/** Divides `size` between a sheet's diagram and its figures, in the way that draws the sheet larger. */
export function arrangeSheetView(
  sheetBounds: Rectangle,
  size: Size,
  fontScale: number,
): SheetViewArrangement {
  const { width, height } = size;
  const clampedFontScale = clamp(fontScale, 1, CONTROL_MAX_FONT_SCALE);
  const isRowWrapped = width / clampedFontScale < UNWRAPPED_ROW_MIN_WIDTH;
  const besideFrame = getFrame(
    width - computeBesideWidth(sheetBounds, size, clampedFontScale),
    height,
  );
  const belowFrame = getFrame(
    width,
    height -
      (FIGURES_BELOW_HEIGHT + (isRowWrapped ? WRAPPED_LINE_HEIGHT : 0)) *
        clampedFontScale,
  );
  const beside = measureDiagram(sheetBounds, besideFrame);
  const below = measureDiagram(sheetBounds, belowFrame);

  if (below.width * below.height > beside.width * beside.height) {
    return {
      figureFormat: "row",
      diagram: { width: belowFrame.w, height: belowFrame.h },
      figures: { width, height: height - belowFrame.h },
    };
  }
  // The legend ends level with the sheet unless the figures need more height.
  const figureFormat = selectBesideFormat(size, clampedFontScale);
  const figureHeight =
    figureFormat === "column" ? COLUMN_PREFERRED_HEIGHT : TABLE_MIN_HEIGHT;
  const rowHeight = Math.min(
    besideFrame.h,
    Math.ceil(Math.max(beside.height, figureHeight * clampedFontScale)),
  );
  return {
    figureFormat,
    diagram: { width: besideFrame.w, height: rowHeight },
    figures: { width: width - besideFrame.w, height: rowHeight },
  };
}
