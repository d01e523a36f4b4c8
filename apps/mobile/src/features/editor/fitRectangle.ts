import type { Rectangle } from "@sheetwright/solver/model/layout";

/** Scales a size to fit `frame` and centers it there. No side gets shorter than `minSide`. */
export function fitRectangle(
  size: { lengthMm: number; widthMm: number },
  frame: Rectangle,
  minSide: number,
): Rectangle {
  const scale = Math.min(frame.w / size.lengthMm, frame.h / size.widthMm);
  const w = Math.max(minSide, size.lengthMm * scale);
  const h = Math.max(minSide, size.widthMm * scale);
  return {
    x: frame.x + (frame.w - w) / 2,
    y: frame.y + (frame.h - h) / 2,
    w,
    h,
  };
}
