import type { Rectangle } from "@sheetwright/solver/model/layout";
import { drawCenteredText } from "../../documents/graphics";
import { listPlacedSets } from "../../grainSets/placedSets";
import { formatRectangle } from "../paths";
import type { Primitive } from "../primitives";
import { getShortSide, overlapsRectangle } from "../rectangles";
import type { DiagramView } from "../scene";
import { transformRectangle } from "../transform";

const STROKE_WIDTH = 1.5;
const CORNER_RADIUS = 3;
const TAG_SIZE = 13;
const TAG_FONT_SIZE = 10;
/** In a shorter part the tag would cover the label. */
const MIN_TAGGED_LENGTH = 40;

function canHoldTag(box: Rectangle): boolean {
  return (
    getShortSide(box) >= TAG_SIZE && Math.max(box.w, box.h) >= MIN_TAGGED_LENGTH
  );
}

/** Outlines each grain-matched set and numbers its parts in their top right corners. */
export function drawGrainSets({
  layout,
  transform,
  viewport,
  palette,
}: DiagramView): Primitive[] {
  const placedSets = listPlacedSets(layout)
    .map(({ placementIndices, bounds }) => ({
      placementIndices,
      box: transformRectangle(transform, bounds),
    }))
    .filter(({ box }) => overlapsRectangle(box, viewport));
  if (placedSets.length === 0) return [];

  const tags = placedSets.flatMap(({ placementIndices }) =>
    placementIndices.flatMap((placementIndex, memberIndex) => {
      const partBox = transformRectangle(
        transform,
        layout.placedParts[placementIndex].bounds,
      );
      if (!canHoldTag(partBox)) return [];
      const box = {
        x: partBox.x + partBox.w - TAG_SIZE,
        y: partBox.y,
        w: TAG_SIZE,
        h: TAG_SIZE,
      };
      return { box, text: String(memberIndex + 1) };
    }),
  );
  const formatBoxes = (items: { box: Rectangle }[]): string =>
    items.map(({ box }) => formatRectangle(box, CORNER_RADIUS)).join("");

  return [
    {
      kind: "path",
      data: formatBoxes(placedSets),
      stroke: palette.gray[12],
      strokeWidth: STROKE_WIDTH,
    },
    { kind: "path", data: formatBoxes(tags), fill: palette.gray[12] },
    ...tags.map(({ box, text }) =>
      drawCenteredText(text, box, {
        fontSize: TAG_FONT_SIZE,
        fontWeight: "bold",
        fill: palette.card,
      }),
    ),
  ];
}
