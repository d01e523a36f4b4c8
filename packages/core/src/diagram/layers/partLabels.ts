import type { Rectangle } from "@sheetwright/solver/model/layout";
import { findLabelBox } from "../../shapes/findLabelBox";
import type { LengthUnit } from "../../units/lengthUnit";
import {
  CODE_MIN_SIDE,
  createPartTexts,
  type Label,
  type PartTexts,
} from "../labelForms";
import { formatDoubleArrow, mergePaths } from "../paths";
import type { PathPrimitive, Primitive, TextPrimitive } from "../primitives";
import { getCenter, getShortSide, intersectRectangles } from "../rectangles";
import { type PartGroup, placeGroupOutline, type Scene } from "../scene";
import { drawTextBlock, getBlockWidth } from "../textBlock";

/** From the part's edge to the middle of the size beside it. */
const EDGE_SIZE_INSET = 11;
/** From the left edge to the start of a name that nearly fills the part. */
const EDGE_SIZE_CLEARANCE = 20;
const GRAIN_ARROW_INSET = 13;
const GRAIN_ARROW_LENGTH = 12;
const GRAIN_ARROW_STROKE_WIDTH = 1.1;

type LabelFitter = (texts: PartTexts, box: Rectangle) => Label | null;

interface PlacedLabel extends Label {
  group: PartGroup;
  box: Rectangle;
}

/** A part that the viewport crops is labelled in its visible region. */
function placeLabels(
  group: PartGroup,
  viewport: Rectangle,
  unit: LengthUnit,
  fitLabel: LabelFitter,
): PlacedLabel[] {
  if (getShortSide(group.boxes[0]) < CODE_MIN_SIDE) return [];

  const texts = createPartTexts(group, unit);
  const labelBox = findLabelBox(placeGroupOutline(group, 0));
  return group.boxes.flatMap(({ x, y }) => {
    const box = intersectRectangles(
      { ...labelBox, x: x + labelBox.x, y: y + labelBox.y },
      viewport,
    );
    const label = fitLabel(texts, box);
    return label ? { ...label, group, box } : [];
  });
}

function drawLabel(
  { block, isUpward, edgeSizes, box }: PlacedLabel,
  fill: string,
): TextPrimitive[] {
  const center = getCenter(box);
  if (!edgeSizes) return drawTextBlock(block, center, isUpward, fill);

  const x = Math.max(
    center.x,
    box.x + EDGE_SIZE_CLEARANCE + getBlockWidth(block) / 2,
  );
  return [
    ...drawTextBlock(block, { x, y: center.y }, isUpward, fill),
    ...drawTextBlock(
      [[edgeSizes.top]],
      { x: center.x, y: box.y + EDGE_SIZE_INSET },
      false,
      fill,
    ),
    ...drawTextBlock(
      [[edgeSizes.left]],
      { x: box.x + EDGE_SIZE_INSET, y: center.y },
      true,
      fill,
    ),
  ];
}

function drawGrainArrow(
  { group, box }: PlacedLabel,
  isVertical: boolean,
): PathPrimitive {
  const center = {
    x: box.x + box.w - GRAIN_ARROW_INSET,
    y: box.y + box.h - GRAIN_ARROW_INSET,
  };
  return {
    kind: "path",
    data: formatDoubleArrow(center, GRAIN_ARROW_LENGTH, isVertical),
    stroke: group.tint.stroke,
    strokeWidth: GRAIN_ARROW_STROKE_WIDTH,
  };
}

/** Labels each part in the form that `fitLabel` selects. A fully labelled grain-locked part also gets an arrow. */
export function drawPartLabels(
  scene: Scene,
  unit: LengthUnit,
  fitLabel: LabelFitter,
): Primitive[] {
  const { layout, transform, viewport, palette, partGroups } = scene;
  const labels = partGroups.flatMap((group) =>
    placeLabels(group, viewport, unit, fitLabel),
  );
  const grainArrows = labels
    .filter(
      ({ group, edgeSizes }) =>
        layout.stock.hasGrain && group.part.grainLocked && edgeSizes,
    )
    .map((label) => drawGrainArrow(label, transform.isRotated));
  return [
    ...mergePaths(grainArrows),
    ...labels.flatMap((label) => drawLabel(label, palette.partText)),
  ];
}
