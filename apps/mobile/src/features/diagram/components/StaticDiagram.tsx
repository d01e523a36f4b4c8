import {
  buildDiagram,
  type DiagramOptions,
  fitDiagram,
} from "@sheetwright/core/diagram/buildDiagram";
import {
  drawPartHighlight,
  drawSelection,
} from "@sheetwright/core/diagram/layers/selection";
import { applyZoom, type Zoom } from "@sheetwright/core/diagram/transform";
import type { ResolvedLayout } from "@sheetwright/core/runs/resolveLayouts";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { type ReactElement, useMemo } from "react";
import { Drawing } from "@/components/Drawing";
import type { Size } from "@/components/MeasuredView";
import { useThemeColors } from "@/lib/theme";
import { FIT_ZOOM } from "../zoom";

export interface DiagramProps extends Size {
  layout: ResolvedLayout;
  unit: LengthUnit;
  /** The bounds of the selected part or offcut, in mm. */
  selectedBounds?: Rectangle;
}

interface StaticDiagramProps extends DiagramProps {
  labels?: DiagramOptions["labels"];
  hasRulers?: boolean;
  zoom?: Zoom;
  highlightedPartId?: string | null;
}

/** One sheet, fitted to `width` × `height` and magnified by `zoom`. */
export function StaticDiagram({
  layout,
  unit,
  width,
  height,
  selectedBounds,
  labels = "detailed",
  hasRulers = false,
  zoom = FIT_ZOOM,
  highlightedPartId,
}: StaticDiagramProps): ReactElement {
  const palette = useThemeColors();
  const view = useMemo(() => {
    const viewport = { x: 0, y: 0, w: width, h: height };
    const transform = applyZoom(
      fitDiagram(layout.stock.bounds, viewport, hasRulers),
      zoom,
    );
    return { layout, transform, viewport, palette };
  }, [layout, width, height, hasRulers, zoom, palette]);
  const diagram = useMemo(
    () => buildDiagram(view, { unit, labels, hasRulers }),
    [view, unit, labels, hasRulers],
  );
  const primitives = [
    ...diagram,
    ...(highlightedPartId ? drawPartHighlight(view, highlightedPartId) : []),
    ...(selectedBounds ? [drawSelection(view, selectedBounds)] : []),
  ];

  return <Drawing primitives={primitives} width={width} height={height} />;
}
