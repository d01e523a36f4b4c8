import type { Rectangle } from "@sheetwright/solver/model/layout";
import { fitCodeLabel, fitPartLabel } from "../diagram/labelForms";
import { drawBands } from "../diagram/layers/bands";
import { drawGrainSets } from "../diagram/layers/grainSets";
import { drawPartLabels } from "../diagram/layers/partLabels";
import { drawParts } from "../diagram/layers/parts";
import { drawSelection } from "../diagram/layers/selection";
import { formatLine } from "../diagram/paths";
import type { Primitive } from "../diagram/primitives";
import { centerRectangle, getCenter, moveInside } from "../diagram/rectangles";
import { createPartScene, type DiagramView } from "../diagram/scene";
import { createSpan, drawTextBlock } from "../diagram/textBlock";
import { transformRectangle } from "../diagram/transform";
import type { LengthUnit } from "../units/lengthUnit";
import type { PlacementGroup } from "./placementGroup";

export const ERROR_DISC_SIZE = 22;
const ERROR_DISC_BORDER_WIDTH = 1.5;
const ERROR_MARK_FONT_SIZE = 13;

/** Draws the parts of `group` as the diagram does. */
export function drawGroup(
  view: DiagramView,
  group: PlacementGroup,
  unit: LengthUnit,
): Primitive[] {
  const scene = createPartScene(view, group.placedParts);
  return [
    ...drawParts(scene),
    ...drawBands(scene),
    ...drawGrainSets(scene),
    ...drawPartLabels(scene, unit, fitPartLabel),
  ];
}

function drawErrorDisc(
  { transform, viewport, palette }: DiagramView,
  bounds: Rectangle,
): Primitive[] {
  const { x, y, w } = transformRectangle(transform, bounds);
  const center = getCenter(
    moveInside(
      centerRectangle({ x: x + w, y }, ERROR_DISC_SIZE, ERROR_DISC_SIZE),
      viewport,
    ),
  );
  // Round caps turn a short line into a disc.
  const data = formatLine(center, 0.1, 0);
  return [
    { kind: "path", data, stroke: palette.card, strokeWidth: ERROR_DISC_SIZE },
    {
      kind: "path",
      data,
      stroke: palette.error,
      strokeWidth: ERROR_DISC_SIZE - 2 * ERROR_DISC_BORDER_WIDTH,
    },
    ...drawTextBlock(
      [[createSpan("!", ERROR_MARK_FONT_SIZE, "bold")]],
      center,
      false,
      palette.card,
    ),
  ];
}

/** Draws `group` in the error color, with a "!" disc. It draws nothing for a group outside the viewport. */
export function drawInvalidGroup(
  view: DiagramView,
  group: PlacementGroup,
  unit: LengthUnit,
): Primitive[] {
  const { error, errorSurface, card } = view.palette;
  const scene = createPartScene(view, group.placedParts);
  if (scene.partGroups.length === 0) return [];
  return [
    { ...drawSelection(view, group.bounds), fill: errorSurface, stroke: error },
    ...drawParts(scene).map((path) => ({
      ...path,
      fill: error,
      stroke: error,
    })),
    ...drawPartLabels(scene, unit, fitCodeLabel).map((label) => ({
      ...label,
      fill: card,
    })),
    ...drawErrorDisc(view, group.bounds),
  ];
}
