import type { Zoom } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import type { Size } from "@/components/MeasuredView";

export const MAX_ZOOM_SCALE = 8;

/** The whole sheet is visible. */
export const FIT_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ZoomLimits {
  viewport: Size;
  /** The size of the diagram at `FIT_ZOOM`, where it is centered in the viewport. */
  content: Size;
}

/** Keeps content that is smaller than the viewport centered, and larger content covering it. */
function clampOffset(
  offset: number,
  scale: number,
  viewportLength: number,
  contentLength: number,
): number {
  "worklet";
  const centeredOffset = (viewportLength * (1 - scale)) / 2;
  const maxDeviation = Math.max(
    0,
    (contentLength * scale - viewportLength) / 2,
  );
  return Math.min(
    Math.max(offset, centeredOffset - maxDeviation),
    centeredOffset + maxDeviation,
  );
}

export function translateZoom(
  { scale, x, y }: Zoom,
  delta: Point,
  { viewport, content }: ZoomLimits,
): Zoom {
  "worklet";
  return {
    scale,
    x: clampOffset(x + delta.x, scale, viewport.width, content.width),
    y: clampOffset(y + delta.y, scale, viewport.height, content.height),
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focalPoint` in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  limits: ZoomLimits,
): Zoom {
  "worklet";
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x - focalPoint.x) * growth,
    y: (zoom.y - focalPoint.y) * growth,
  };
  return translateZoom({ ...zoom, scale }, delta, limits);
}
