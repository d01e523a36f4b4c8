import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Primitive } from "../../diagram/primitives";
import { drawBox, getCenteredBaseline } from "../../documents/graphics";
import type { Block } from "../../documents/pageFlow";
import {
  buildTableBlocks,
  type TableColumn,
  type TableDensity,
} from "../../documents/table";
import {
  collapseWhitespace,
  drawFittedText,
  TEXT_STYLES,
  type TextStyle,
} from "../../documents/text";
import { LIGHT_PALETTE } from "../../theme/palette";
import { formatMinorUnits } from "../../units/money";
import type { CustomerQuote } from "../customerQuote";
import { formatQuantity } from "../quantities";

const DENSITY: TableDensity = { fontSize: 10.5, rowPadding: 8, columnGap: 30 };
const COLUMNS: TableColumn[] = [
  { heading: "Item", width: "fill", isBold: true },
  { heading: "Quantity", isNumeric: true },
  { heading: "Unit price", isNumeric: true },
  { heading: "Amount", isNumeric: true, isBold: true },
];

const TOTALS_WIDTH = 252;
const TOTALS_PADDING = 16;
const SUBTOTAL_HEIGHT = 20;
const TOTAL_HEIGHT = 48;
const TOTAL_MARGIN = 8;

interface SumStyle {
  label: TextStyle;
  amount: TextStyle;
  /** The share of the row's width that the label can take. */
  labelShare: number;
}

const BODY_STYLE: TextStyle = {
  ...TEXT_STYLES.body,
  fontSize: DENSITY.fontSize,
};
const SUBTOTAL_STYLE: SumStyle = {
  label: BODY_STYLE,
  amount: BODY_STYLE,
  labelShare: 0.6,
};
const TOTAL_STYLE: SumStyle = {
  label: { ...TEXT_STYLES.heading, fill: LIGHT_PALETTE.accent[11] },
  amount: TEXT_STYLES.title,
  labelShare: 0.2,
};

function drawSum(
  label: string,
  amount: string,
  box: Rectangle,
  style: SumStyle,
): Primitive[] {
  const x = box.x + TOTALS_PADDING;
  const width = box.w - 2 * TOTALS_PADDING;
  return [
    drawFittedText(
      label,
      { x, y: getCenteredBaseline(box, style.label.fontSize) },
      style.label,
      width * style.labelShare,
      5,
    ),
    drawFittedText(
      amount,
      { x: x + width, y: getCenteredBaseline(box, style.amount.fontSize) },
      { ...style.amount, anchor: "end" },
      width * (1 - style.labelShare),
      5,
    ),
  ];
}

function buildTotalsBlock({
  subtotalMinor,
  tax,
  totalMinor,
  currency,
}: CustomerQuote): Block {
  const subtotals = tax
    ? [{ label: "Subtotal", amountMinor: subtotalMinor }, tax]
    : [];
  return {
    marginTop: TOTAL_MARGIN,
    height: subtotals.length * SUBTOTAL_HEIGHT + TOTAL_MARGIN + TOTAL_HEIGHT,
    draw: ({ x, y, w, h }) => {
      const totalBox = {
        x: x + w - TOTALS_WIDTH,
        y: y + h - TOTAL_HEIGHT,
        w: TOTALS_WIDTH,
        h: TOTAL_HEIGHT,
      };
      return [
        ...subtotals.flatMap(({ label, amountMinor }, index) =>
          drawSum(
            label,
            formatMinorUnits(amountMinor, currency),
            { ...totalBox, y: y + index * SUBTOTAL_HEIGHT, h: SUBTOTAL_HEIGHT },
            SUBTOTAL_STYLE,
          ),
        ),
        drawBox(totalBox, 8, { fill: LIGHT_PALETTE.accent[2] }),
        ...drawSum(
          "Total",
          formatMinorUnits(totalMinor, currency),
          totalBox,
          TOTAL_STYLE,
        ),
      ];
    },
  };
}

/** Builds the table of lines and the totals under it. */
export function buildPriceBlocks(quote: CustomerQuote, width: number): Block[] {
  const rows = quote.lines.map((line) => [
    {
      text: collapseWhitespace(line.label),
      detail: collapseWhitespace(line.detail),
    },
    formatQuantity(line),
    formatMinorUnits(line.unitPriceMinor, quote.currency),
    formatMinorUnits(line.amountMinor, quote.currency),
  ]);
  return [
    ...buildTableBlocks({ columns: COLUMNS, rows }, width, DENSITY),
    buildTotalsBlock(quote),
  ];
}
