import { measureDiagram } from "@sheetwright/core/diagram/buildDiagram";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { clamp } from "es-toolkit/math/clamp";
import type { Size } from "@/components/MeasuredView";

const FIGURE_COLUMN_WIDTH = 106;
/** From this width on, figures beside the sheet get two columns. */
const TWO_COLUMN_MIN_WIDTH = 640;
const FIGURES_BESIDE_MIN_HEIGHT = 490;
const FIGURES_BELOW_HEIGHT = 126;
const MAX_FONT_SCALE = 1.5;
/** In less room the diagram is clipped, not shrunk. */
const MIN_DIAGRAM_SIDE = 80;

interface SheetViewArrangement {
  figurePosition: "beside" | "below";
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

/** Divides `available` between a sheet's diagram and its figures, in the way that draws the sheet larger. */
export function arrangeSheetView(
  sheetBounds: Rectangle,
  { width, height }: Size,
  fontScale: number,
): SheetViewArrangement {
  const clampedFontScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const columnCount = width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
  const besideFrame = getFrame(
    width - columnCount * FIGURE_COLUMN_WIDTH * clampedFontScale,
    height,
  );
  const belowFrame = getFrame(
    width,
    height - FIGURES_BELOW_HEIGHT * clampedFontScale,
  );
  const beside = measureDiagram(sheetBounds, besideFrame);
  const below = measureDiagram(sheetBounds, belowFrame);

  if (below.width * below.height > beside.width * beside.height) {
    return {
      figurePosition: "below",
      diagram: { width: belowFrame.w, height: belowFrame.h },
      figures: { width, height: height - belowFrame.h },
    };
  }
  // The legend ends level with the sheet unless the figures need more height.
  const rowHeight = Math.min(
    besideFrame.h,
    Math.ceil(
      Math.max(beside.height, FIGURES_BESIDE_MIN_HEIGHT * clampedFontScale),
    ),
  );
  return {
    figurePosition: "beside",
    diagram: { width: besideFrame.w, height: rowHeight },
    figures: { width: width - besideFrame.w, height: rowHeight },
  };
}
