import type { Rectangle } from "@sheetwright/solver/model/layout";
import { chunk } from "es-toolkit/array/chunk";
import { buildCutOutline } from "../../bands/cutOutline";
import type { Primitive } from "../../diagram/primitives";
import { fitRectangle } from "../../diagram/rectangles";
import { drawRule, getCenteredBaseline } from "../../documents/graphics";
import { type Block, splitColumns } from "../../documents/pageFlow";
import {
  drawFittedText,
  drawText,
  measureText,
  TEXT_STYLES,
  type TextStyle,
} from "../../documents/text";
import { countInstances } from "../../projects/countInstances";
import { getPartCodeIndex } from "../../projects/partCode";
import type { SnapshotPart } from "../../records/runContent";
import { placeOutline } from "../../shapes/placeOutline";
import { formatOutlinePath } from "../../shapes/svgPath";
import { getPartTint, LIGHT_PALETTE } from "../../theme/palette";
import { formatSize } from "../../units/formatLength";
import { formatCount } from "../../units/formatQuantities";
import type { LengthUnit } from "../../units/lengthUnit";
import type { CustomerQuote } from "../customerQuote";

export const COLUMN_GAP = 32;
const COLUMN_COUNT = 2;
const ROW_HEIGHT = 22;
const GLYPH = { w: 24, h: 14 };
const NAME_OFFSET = 34;
const QUANTITY_WIDTH = 36;

const SIZE_STYLE: TextStyle = {
  ...TEXT_STYLES.secondary,
  anchor: "end",
};
const QUANTITY_STYLE: TextStyle = {
  ...TEXT_STYLES.body,
  fontWeight: "semibold",
  anchor: "end",
};

function drawGlyph(part: SnapshotPart, rowBox: Rectangle): Primitive {
  const frame = {
    ...GLYPH,
    x: rowBox.x + 1,
    y: rowBox.y + (rowBox.h - GLYPH.h) / 2,
  };
  return {
    kind: "path",
    data: formatOutlinePath(
      placeOutline(buildCutOutline(part), fitRectangle(part, frame, 6)),
    ),
    ...getPartTint(LIGHT_PALETTE, getPartCodeIndex(part.code)),
    strokeWidth: 0.5,
  };
}

function drawPart(
  part: SnapshotPart,
  box: Rectangle,
  unit: LengthUnit,
): Primitive[] {
  const { x, w } = box;
  const y = getCenteredBaseline(box, TEXT_STYLES.body.fontSize);
  const size = formatSize(
    part.finishedSize.lengthMm,
    part.finishedSize.widthMm,
    unit,
  );
  const nameWidth =
    w - NAME_OFFSET - QUANTITY_WIDTH - measureText(` ${size}`, SIZE_STYLE);
  return [
    drawGlyph(part, box),
    drawFittedText(
      [part.groupName, part.name || `Part ${part.code}`]
        .filter(Boolean)
        .join(" · "),
      { x: x + NAME_OFFSET, y },
      TEXT_STYLES.body,
      nameWidth,
      7,
    ),
    drawText(size, { x: x + w - QUANTITY_WIDTH, y }, SIZE_STYLE),
    drawText(`×${part.qty}`, { x: x + w, y }, QUANTITY_STYLE),
    drawRule({ x, y: box.y + box.h }, w),
  ];
}

function buildTitleBlock(title: string): Block {
  return {
    marginTop: 26,
    height: 18,
    minHeightBelow: ROW_HEIGHT,
    draw: ({ x, y, w, h }) => [
      drawText(title, { x, y: y + 9 }, TEXT_STYLES.heading),
      drawRule({ x, y: y + h }, w, LIGHT_PALETTE.gray[12]),
    ],
  };
}

/** Lists the parts with their finished sizes, in two columns. */
export function buildPartBlocks({ parts, unit }: CustomerQuote): Block[] {
  const continuationHeader = buildTitleBlock("What you get (continued)");
  const rows = chunk(parts, COLUMN_COUNT).map(
    (rowParts): Block => ({
      height: ROW_HEIGHT,
      continuationHeader,
      draw: (box) => {
        const columns = splitColumns(box, COLUMN_COUNT, COLUMN_GAP);
        return rowParts.flatMap((part, index) =>
          drawPart(part, columns[index], unit),
        );
      },
    }),
  );
  const partCount = countInstances(parts);
  return [
    buildTitleBlock(
      `What you get: ${formatCount(partCount, "part")}, cut to size`,
    ),
    ...rows,
  ];
}
