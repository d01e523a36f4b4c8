import { sumBy } from "@sheetwright/solver/collections";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Primitive } from "../diagram/primitives";
import { LIGHT_PALETTE } from "../theme/palette";
import { drawRule, getCenteredBaseline } from "./graphics";
import type { Block } from "./pageFlow";
import {
  drawText,
  measureText,
  TEXT_STYLES,
  type TextStyle,
  wrapText,
} from "./text";

const LINE_HEIGHT_EM = 1.3;
const MAX_HEADER_PADDING = 6;
const TITLE_HEIGHT = 14;
const TABLE_MARGIN = 20;

export interface TableColumn {
  heading: string;
  /** `fill` takes the remaining width and wraps its text. The default is the width of the widest text. */
  width?: number | "fill";
  /** Aligns right, with wide spaces. */
  isNumeric?: boolean;
  isBold?: boolean;
}

/** Text, text above a secondary line, or a drawing in the box of the row's first line. */
export type TableCell =
  string | { text: string; detail: string } | ((box: Rectangle) => Primitive[]);

export interface TableDensity {
  fontSize: number;
  /** Above and below a row's text. */
  rowPadding: number;
  columnGap: number;
}

export interface Table {
  title?: string;
  /** Exactly one has the width `fill`. */
  columns: TableColumn[];
  rows: TableCell[][];
}

interface PlacedColumn {
  /** Negative when it counts from the right edge, so that the `fill` column absorbs a wider frame. */
  offsetX: number;
  width: number;
  wrapsText: boolean;
  style: TextStyle;
}

interface CellLine {
  text: string;
  style: TextStyle;
}

function getColumnStyle(
  { isNumeric, isBold }: TableColumn,
  fontSize: number,
): TextStyle {
  return {
    fontSize,
    fontWeight: isBold ? "semibold" : "regular",
    fill: TEXT_STYLES.body.fill,
    anchor: isNumeric ? "end" : "start",
    hasWideSpaces: isNumeric,
  };
}

function measureCell(cell: TableCell, style: TextStyle): number {
  if (typeof cell === "function") return 0;
  return typeof cell === "string"
    ? measureText(cell, style)
    : Math.max(measureText(cell.text, style), measureText(cell.detail, style));
}

function placeColumns(
  { columns, rows }: Table,
  tableWidth: number,
  { fontSize, columnGap }: TableDensity,
): PlacedColumn[] {
  const styles = columns.map((column) => getColumnStyle(column, fontSize));
  const fixedWidths = columns.map(({ heading, width }, index) => {
    if (width !== undefined) return width === "fill" ? 0 : width;
    const cells = new Set([heading, ...rows.map((row) => row[index])]);
    return Math.max(
      ...[...cells].map((cell) => measureCell(cell, styles[index])),
    );
  });
  const fillWidth =
    tableWidth + columnGap - sumBy(fixedWidths, (width) => width + columnGap);

  const fillIndex = columns.findIndex(({ width }) => width === "fill");
  let nextOffsetX = 0;
  return styles.map((style, index) => {
    const wrapsText = index === fillIndex;
    const width = wrapsText ? fillWidth : fixedWidths[index];
    const offsetX = index > fillIndex ? nextOffsetX - tableWidth : nextOffsetX;
    nextOffsetX += width + columnGap;
    return { offsetX, width, wrapsText, style };
  });
}

function getSecondaryStyle(style: TextStyle): TextStyle {
  const { caption } = TEXT_STYLES;
  return {
    ...caption,
    anchor: style.anchor,
    fontSize: Math.min(caption.fontSize, style.fontSize),
  };
}

function listCellLines(cell: TableCell, column: PlacedColumn): CellLine[] {
  if (typeof cell === "function" || cell === "") return [];
  const { style, width, wrapsText } = column;
  if (typeof cell === "string") {
    return (wrapsText ? wrapText(cell, style, width) : [cell]).map((text) => ({
      text,
      style,
    }));
  }
  return [
    ...listCellLines(cell.text, column),
    ...listCellLines(cell.detail, {
      ...column,
      style: getSecondaryStyle(style),
    }),
  ];
}

export function getRowHeight(
  lineCount: number,
  { fontSize, rowPadding }: TableDensity,
): number {
  return lineCount * fontSize * LINE_HEIGHT_EM + 2 * rowPadding;
}

function buildRowBlock(
  cells: TableCell[],
  columns: PlacedColumn[],
  density: TableDensity,
  ruleColor: string,
): Block {
  const { fontSize, rowPadding } = density;
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const cellLines = cells.map((cell, index) =>
    listCellLines(cell, columns[index]),
  );
  const lineCount = Math.max(1, ...cellLines.map((lines) => lines.length));

  function drawCell(rowBox: Rectangle, index: number): Primitive[] {
    const { offsetX, width } = columns[index];
    const edgeX = offsetX < 0 ? rowBox.x + rowBox.w : rowBox.x;
    const box = {
      x: edgeX + offsetX,
      y: rowBox.y + rowPadding,
      w: width,
      h: lineHeight,
    };
    const cell = cells[index];
    if (typeof cell === "function") return cell(box);
    return cellLines[index].map(({ text, style }, lineIndex) => {
      const x = style.anchor === "end" ? box.x + width : box.x;
      const y = getCenteredBaseline(box, fontSize) + lineIndex * lineHeight;
      return drawText(text, { x, y }, style);
    });
  }

  return {
    height: getRowHeight(lineCount, density),
    draw: (box) => [
      ...cells.flatMap((_, index) => drawCell(box, index)),
      drawRule({ x: box.x, y: box.y + box.h }, box.w, ruleColor),
    ],
  };
}

function prependTitle(block: Block, title: string | undefined): Block {
  if (!title) return block;
  return {
    height: TITLE_HEIGHT + block.height,
    draw: (box) => [
      drawText(title, { x: box.x, y: box.y + 9 }, TEXT_STYLES.heading),
      ...block.draw({ ...box, y: box.y + TITLE_HEIGHT, h: block.height }),
    ],
  };
}

/** Returns the header and one block per row, for frames of at least `width`. A table without rows has no blocks. */
export function buildTableBlocks(
  table: Table,
  width: number,
  density: TableDensity,
): Block[] {
  const { title, rows } = table;
  if (rows.length === 0) return [];

  const { gray } = LIGHT_PALETTE;
  const columns = placeColumns(table, width, density);
  const header = buildRowBlock(
    table.columns.map(({ heading }) => heading),
    columns.map((column) => ({
      ...column,
      style: getSecondaryStyle(column.style),
    })),
    {
      ...density,
      rowPadding: Math.min(density.rowPadding, MAX_HEADER_PADDING),
    },
    gray[12],
  );
  const continuationHeader = prependTitle(
    header,
    title && `${title} (continued)`,
  );
  const rowBlocks = rows.map((row) => ({
    ...buildRowBlock(row, columns, density, gray[5]),
    continuationHeader,
  }));
  return [
    {
      ...prependTitle(header, title),
      marginTop: TABLE_MARGIN,
      minHeightBelow: rowBlocks[0].height,
    },
    ...rowBlocks,
  ];
}
