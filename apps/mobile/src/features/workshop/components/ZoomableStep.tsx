import { findTargetIndex } from "@sheetwright/core/diagram/findTarget";
import { insetRectangle } from "@sheetwright/core/diagram/rectangles";
import {
  applyZoom,
  fitSheet,
  type SheetTransform,
  type Zoom,
} from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import { buildStepDiagram } from "@sheetwright/core/workshop/buildStepDiagram";
import type {
  CutSheet,
  PartInstance,
} from "@sheetwright/core/workshop/cutSheets";
import { FENCE_TAB_THICKNESS } from "@sheetwright/core/workshop/drawFence";
import { type ReactElement, useMemo } from "react";
import { Drawing } from "@/components/Drawing";
import type { Size } from "@/components/MeasuredView";
import { CrossFade } from "@/features/diagram/components/CrossFade";
import { ZoomViewport } from "@/features/diagram/components/ZoomViewport";
import { useZoom } from "@/features/diagram/hooks/useZoom";
import { useZoomGestures } from "@/features/diagram/hooks/useZoomGestures";
import { useThemeColors } from "@/lib/theme";
import type { StepProps } from "./types";

const CROSS_FADE_MS = 220;

interface ZoomableStepProps extends StepProps, Size {
  label: string;
  onSelect: (instance: PartInstance) => void;
}

function getStepTransform(
  { layout }: CutSheet,
  { width, height }: Size,
  zoom: Zoom,
): SheetTransform {
  const frame = insetRectangle(
    { x: 0, y: 0, w: width, h: height },
    FENCE_TAB_THICKNESS,
  );
  return applyZoom(fitSheet(layout.stock.bounds, frame), zoom);
}

function StepDrawing({
  workshop: { sheet, doneFlags },
  stepIndex,
  unit,
  width,
  height,
  zoom,
  hasText,
}: StepProps & Size & { zoom: Zoom; hasText: boolean }): ReactElement {
  const palette = useThemeColors();
  const primitives = useMemo(() => {
    const viewport = { x: 0, y: 0, w: width, h: height };
    const transform = getStepTransform(sheet, { width, height }, zoom);
    return buildStepDiagram(
      { layout: sheet.layout, transform, viewport, palette },
      { sheet, stepIndex, doneFlags, unit },
    );
  }, [sheet, stepIndex, doneFlags, unit, width, height, zoom, palette]);

  const visiblePrimitives = hasText
    ? primitives
    : primitives.filter(({ kind }) => kind !== "text");

  return (
    <Drawing primitives={visiblePrimitives} width={width} height={height} />
  );
}

/** One step's drawing with Result's zoom gestures. A tap selects a part that is already cut. */
export function ZoomableStep({
  label,
  onSelect,
  ...props
}: ZoomableStepProps): ReactElement {
  const { sheet, doneFlags } = props.workshop;
  const controls = useZoom(sheet.layout.stock.bounds, props, label);

  function selectInstance(point: Point, zoom: Zoom): void {
    const instances = sheet.instances.filter(
      ({ stepIndex, isOutdated }) => doneFlags[stepIndex] && !isOutdated,
    );
    const index = findTargetIndex(
      instances.map(({ bounds }) => bounds),
      getStepTransform(sheet, props, zoom),
      point,
    );
    if (index !== null) onSelect(instances[index]);
  }

  const gesture = useZoomGestures(controls, selectInstance);
  return (
    <ZoomViewport
      controls={controls}
      gesture={gesture}
      aria-label={label}
      renderDrawing={(zoom, labels) => (
        <CrossFade contentKey={label} durationMs={CROSS_FADE_MS}>
          <StepDrawing {...props} zoom={zoom} hasText={labels !== "none"} />
        </CrossFade>
      )}
    />
  );
}
