import type { Rectangle } from "@sheetwright/solver/model/layout";
import { formatRectangle } from "../paths";
import type { PathPrimitive } from "../primitives";
import type { DiagramView } from "../scene";
import { transformRectangle } from "../transform";

const STROKE_WIDTH = 2;
const CORNER_RADIUS = 3;
const DIMMING_OPACITY = 0.62;

/** Outlines `bounds`, in mm. It needs no scene, so a new selection rebuilds no other layer. */
export function drawSelection(
  { transform, palette }: DiagramView,
  bounds: Rectangle,
): PathPrimitive {
  return {
    kind: "path",
    data: formatRectangle(transformRectangle(transform, bounds), CORNER_RADIUS),
    stroke: palette.gray[12],
    strokeWidth: STROKE_WIDTH,
  };
}

/** Outlines every instance of the part `partId` and dims the other parts. */
export function drawPartHighlight(
  view: DiagramView,
  partId: string,
): PathPrimitive[] {
  const { layout, transform, palette } = view;
  const instances = layout.placedParts.filter(({ part }) => part.id === partId);
  const otherParts = layout.placedParts.filter(
    ({ part }) => part.id !== partId,
  );
  const dimming: PathPrimitive = {
    kind: "path",
    data: otherParts
      .map(({ bounds }) =>
        formatRectangle(transformRectangle(transform, bounds)),
      )
      .join(""),
    fill: palette.card,
    fillOpacity: DIMMING_OPACITY,
  };
  return [
    dimming,
    ...instances.map(({ bounds }) => drawSelection(view, bounds)),
  ];
}
