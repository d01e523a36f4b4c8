import {
  type DiagramTarget,
  findTarget,
} from "@sheetwright/core/diagram/findTarget";
import { applyZoom, type Zoom } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import type { ReactElement } from "react";
import { describeDiagram } from "../describeDiagram";
import { useHighlightStore } from "../highlightStore";
import { useZoom } from "../hooks/useZoom";
import { useZoomGestures } from "../hooks/useZoomGestures";
import { type DiagramProps, StaticDiagram } from "./StaticDiagram";
import { ZoomViewport } from "./ZoomViewport";

interface ZoomableDiagramProps extends DiagramProps {
  onSelect: (target: DiagramTarget) => void;
}

export function ZoomableDiagram({
  onSelect,
  ...diagramProps
}: ZoomableDiagramProps): ReactElement {
  const { layout, unit } = diagramProps;
  const highlightedPartId = useHighlightStore((state) => state.partId);
  const controls = useZoom(
    layout.stock.bounds,
    diagramProps,
    layout.firstSheetIndex,
  );

  function selectTarget(point: Point, zoom: Zoom): void {
    const target = findTarget(
      layout,
      applyZoom(controls.fitTransform, zoom),
      point,
    );
    if (target) onSelect(target);
  }

  const gesture = useZoomGestures(controls, selectTarget);

  return (
    <ZoomViewport
      controls={controls}
      gesture={gesture}
      aria-label={describeDiagram(layout, unit)}
      renderDrawing={(zoom, labels) => (
        <StaticDiagram
          {...diagramProps}
          hasRulers
          highlightedPartId={highlightedPartId}
          zoom={zoom}
          labels={labels}
        />
      )}
    />
  );
}
