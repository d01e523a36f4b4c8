import { sumBy } from "@sheetwright/solver/collections";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { buildCutOutline } from "../bands/cutOutline";
import { describeFinishedSize } from "../bands/describeSizes";
import { formatDoubleArrow } from "../diagram/paths";
import type { Primitive } from "../diagram/primitives";
import { fitRectangle, getCenter, insetRectangle } from "../diagram/rectangles";
import { CAP_HEIGHT_EM } from "../diagram/textBlock";
import {
  drawBox,
  drawCenteredText,
  getCenteredBaseline,
} from "../documents/graphics";
import type { Block } from "../documents/pageFlow";
import {
  drawFittedText,
  drawText,
  measureText,
  type TextStyle,
  truncateText,
  wrapText,
} from "../documents/text";
import { WATERMARK_TEXT } from "../documents/watermark";
import type { ExportSource } from "../exports/exportSource";
import type { SnapshotPart } from "../records/runContent";
import { getBandedEdges } from "../shapes/edgeLengths";
import { placeOutline } from "../shapes/placeOutline";
import { formatEdgesPath, formatOutlinePath } from "../shapes/svgPath";
import { getShortCode } from "../text/shortCode";
import { formatLength, formatSizeValue } from "../units/formatLength";
import { formatMaterialName } from "../units/formatMaterial";
import {
  arrangeLabel,
  LABEL_INK,
  LABEL_PAPER,
  type LabelLayout,
} from "./labelLayout";
import type { Label, PartLabel } from "./listLabels";

const BADGE_SIZE = 18;
const DETAIL_FONT_SIZE = 7.8;
const MAX_DETAIL_HEIGHT_RATIO = 0.54;
/** The most that a one-inch label holds. */
const MAX_DETAIL_LINE_COUNT = 5;
const MIN_FONT_SIZE = 5.5;
const NOTICE_LINE_HEIGHT = 12;

function createStyle(
  fontSize: number,
  fontWeight: TextStyle["fontWeight"],
): TextStyle {
  return {
    fontSize: Math.round(fontSize * 10) / 10,
    fontWeight,
    fill: LABEL_INK,
  };
}

/** Draws the true outline, with heavy banded edges and an arrow when the grain is locked. */
function drawGlyph(
  part: SnapshotPart,
  { glyphBox, scale }: LabelLayout,
): Primitive[] {
  const bounds = fitRectangle(part, insetRectangle(glyphBox, scale), 9 * scale);
  const outline = placeOutline(buildCutOutline(part), {
    ...bounds,
    x: glyphBox.x + glyphBox.w - scale - bounds.w,
  });
  const arrow = formatDoubleArrow(
    getCenter(outline.bounds),
    Math.min(13 * scale, bounds.w - 2),
    false,
  );
  return [
    { data: formatOutlinePath(outline), strokeWidth: 0.4 },
    {
      data: formatEdgesPath(outline, getBandedEdges(part.bandEdges)),
      strokeWidth: 2 * scale,
    },
    { data: part.grainLocked ? arrow : "", strokeWidth: 0.8 },
  ]
    .filter(({ data }) => data !== "")
    .map((path) => ({ ...path, kind: "path", stroke: LABEL_INK }));
}

function createTitleBlock(
  { code, name }: SnapshotPart,
  { scale, titleWidth }: LabelLayout,
): Block {
  const codeStyle = { ...createStyle(10.5 * scale, "bold"), fill: LABEL_PAPER };
  const nameStyle = createStyle(11 * scale, "semibold");
  const badgeWidth = Math.max(
    BADGE_SIZE * scale,
    measureText(code, codeStyle) + 8 * scale,
  );
  const indent = badgeWidth + 6 * scale;
  return {
    height: BADGE_SIZE * scale,
    draw: (box) => {
      const badge = { ...box, w: badgeWidth };
      const namePosition = {
        x: box.x + indent,
        y: getCenteredBaseline(box, nameStyle.fontSize),
      };
      return [
        drawBox(badge, 5 * scale, { fill: LABEL_INK }),
        drawCenteredText(code, badge, codeStyle),
        drawFittedText(
          name || `Part ${code}`,
          namePosition,
          nameStyle,
          titleWidth - indent,
          7,
        ),
      ];
    },
  };
}

function createTextBlock(
  lines: readonly string[],
  style: TextStyle,
  lineHeight = 0,
): Block {
  const capHeight = CAP_HEIGHT_EM * style.fontSize;
  return {
    height: capHeight + (lines.length - 1) * lineHeight,
    draw: ({ x, y, w }) =>
      lines.map((line, index) =>
        drawFittedText(
          line,
          { x, y: y + capHeight + index * lineHeight },
          style,
          w,
          MIN_FONT_SIZE,
        ),
      ),
  };
}

function listDetails(
  { runId, partInstance, stock }: PartLabel,
  source: ExportSource,
  { textBox }: LabelLayout,
): string[] {
  const { part, instance, sheetIndex, setLabel } = partInstance;
  const smallStyle = createStyle(MIN_FONT_SIZE + 0.5, "regular");

  function truncateBeforeSuffix(name: string, suffix: string): string {
    return (
      truncateText(
        name,
        smallStyle,
        textBox.w - measureText(suffix, smallStyle),
      ) + suffix
    );
  }

  const thickness =
    stock.thicknessMm === null
      ? ""
      : ` ${formatLength(stock.thicknessMm, source.unit)}`;
  const lines = [
    describeFinishedSize(part, source.unit) ?? "",
    [setLabel, part.groupName].filter(Boolean).join(" · "),
    truncateBeforeSuffix(formatMaterialName(stock), thickness),
    truncateBeforeSuffix(source.projectName, ` · ${getShortCode(runId)}`),
    `Sheet ${sheetIndex + 1} · ${instance + 1} of ${part.qty}`,
    source.hasWatermark ? WATERMARK_TEXT : "",
  ].filter(Boolean);
  const lastIndex = MAX_DETAIL_LINE_COUNT - 1;
  return [
    ...lines.slice(0, lastIndex),
    lines.slice(lastIndex).join(" · "),
  ].filter(Boolean);
}

/** Spreads `blocks` over the height of `box`. */
function drawJustified(blocks: readonly Block[], box: Rectangle): Primitive[] {
  const gap =
    (box.h - sumBy(blocks, ({ height }) => height)) / (blocks.length - 1);
  let nextY = box.y;
  return blocks.flatMap(({ height, draw }) => {
    const y = nextY;
    nextY += height + gap;
    return draw({ ...box, y, h: height });
  });
}

function drawPartLabel(
  label: PartLabel,
  source: ExportSource,
  box: Rectangle,
): Primitive[] {
  const { part } = label.partInstance;
  const layout = arrangeLabel(box);
  const { scale } = layout;
  const detailStyle = createStyle(DETAIL_FONT_SIZE * scale, "regular");
  const details = listDetails(label, source, layout);
  const detailLineHeight = Math.min(
    1.5 * detailStyle.fontSize,
    (MAX_DETAIL_HEIGHT_RATIO * layout.textBox.h) / details.length,
  );
  const sizeStyle = {
    ...createStyle(16 * scale, "bold"),
    hasWideSpaces: source.unit === "in",
  };
  const blocks = [
    createTitleBlock(part, layout),
    createTextBlock(
      [formatSizeValue(part.lengthMm, part.widthMm, source.unit)],
      sizeStyle,
    ),
    createTextBlock(details, detailStyle, detailLineHeight),
  ];
  return [...drawJustified(blocks, layout.textBox), ...drawGlyph(part, layout)];
}

function drawNotice(text: string, box: Rectangle): Primitive[] {
  const { x, y, w, h } = insetRectangle(box, 9);
  const style = createStyle(9, "semibold");
  const lastIndex = Math.floor(h / NOTICE_LINE_HEIGHT) - 1;
  const lines = wrapText(text, style, w);
  return [
    ...lines.slice(0, lastIndex),
    truncateText(lines.slice(lastIndex).join(" "), style, w),
  ]
    .filter(Boolean)
    .map((line, index) =>
      drawText(
        line,
        { x, y: y + style.fontSize + index * NOTICE_LINE_HEIGHT },
        style,
      ),
    );
}

/** Draws everything on a label except its QR code, which belongs in the `qrBox` of `arrangeLabel`. */
export function drawLabel(
  label: Label,
  source: ExportSource,
  box: Rectangle,
): Primitive[] {
  return label.kind === "part"
    ? drawPartLabel(label, source, box)
    : drawNotice(label.text, box);
}
