import type { Rectangle } from "@sheetwright/solver/model/layout";
import { insetRectangle } from "../diagram/rectangles";
import { POINTS_PER_MM } from "./labelStocks";

/** Labels are black only, because thermal printers dither every other color. */
export const LABEL_INK = "#000000";
export const LABEL_PAPER = "#FFFFFF";

/** The label size at which `scale` is 1. */
const REFERENCE_SIZE = { w: 180, h: 108 };
const MIN_SCALE = 0.8;
const PADDING = 9.5;
const MIN_QR_SIZE = 20 * POINTS_PER_MM;
/** Four modules of the smallest code that holds a link, which has 33. */
const QUIET_ZONE_RATIO = 4 / 33;
const GLYPH_SIZE = { w: 32, h: 20 };

export interface LabelLayout {
  /** Multiplies font sizes and gaps. */
  scale: number;
  textBox: Rectangle;
  /** The width of the first line, which ends at the glyph. */
  titleWidth: number;
  glyphBox: Rectangle;
  qrBox: Rectangle;
}

/** Puts the QR code in the bottom right corner, and the glyph above it or, on a low label, beside it. */
export function arrangeLabel(box: Rectangle): LabelLayout {
  const scale = Math.max(
    MIN_SCALE,
    Math.min(box.w / REFERENCE_SIZE.w, box.h / REFERENCE_SIZE.h),
  );
  const { x, y, w, h } = insetRectangle(box, PADDING * scale);
  const qrSize = MIN_QR_SIZE * Math.max(1, scale);
  const qrExtent = qrSize * (1 + QUIET_ZONE_RATIO);
  const textBox = { x, y, w: w - qrExtent, h };

  const isGlyphAbove = h - qrExtent >= GLYPH_SIZE.h * scale;
  const glyphScale = isGlyphAbove ? scale : 0.85 * scale;
  const glyphWidth = GLYPH_SIZE.w * glyphScale;
  const glyphOffsetX = (isGlyphAbove ? w : textBox.w) - glyphWidth;
  return {
    scale,
    textBox,
    titleWidth: glyphOffsetX - 4 * scale,
    glyphBox: {
      x: x + glyphOffsetX,
      y,
      w: glyphWidth,
      h: GLYPH_SIZE.h * glyphScale,
    },
    qrBox: {
      x: x + w - qrSize,
      y: y + (isGlyphAbove ? h - qrSize : (h - qrSize) / 2),
      w: qrSize,
      h: qrSize,
    },
  };
}
