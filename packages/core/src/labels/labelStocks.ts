import type { Rectangle } from "@sheetwright/solver/model/layout";
import {
  PAGE_SIZES,
  PAPER_SIZE_NAMES,
  type PageSize,
  type PaperSize,
} from "../documents/paperSize";
import type { Point } from "../shapes/outline";
import { formatSize } from "../units/formatLength";
import { MM_PER_UNIT } from "../units/lengthUnit";

export const POINTS_PER_MM = 72 / MM_PER_UNIT.in;

/** A grid of labels that is centered on its page and has no gap between rows. */
export interface LabelStock {
  name: string;
  /** Null for a roll, on which each label is a page. */
  paperSize: PaperSize | null;
  widthMm: number;
  heightMm: number;
  columnCount: number;
  rowCount: number;
  columnGapMm: number;
}

const ROLL = { paperSize: null, columnCount: 1, rowCount: 1, columnGapMm: 0 };

export const LABEL_STOCK_IDS = [
  "averyL7160",
  "averyL7163",
  "zweckform3474",
  "avery5160",
  "avery5163",
  "dymo30252",
  "dymo99012",
  "dymo30334",
  "brotherDk1202",
] as const;
export type LabelStockId = (typeof LABEL_STOCK_IDS)[number];

export const LABEL_STOCKS: Record<LabelStockId, LabelStock> = {
  averyL7160: {
    name: "Avery L7160",
    paperSize: "a4",
    widthMm: 63.5,
    heightMm: 38.1,
    columnCount: 3,
    rowCount: 7,
    columnGapMm: 2.54,
  },
  averyL7163: {
    name: "Avery L7163",
    paperSize: "a4",
    widthMm: 99.1,
    heightMm: 38.1,
    columnCount: 2,
    rowCount: 7,
    columnGapMm: 2.5,
  },
  zweckform3474: {
    name: "Zweckform 3474",
    paperSize: "a4",
    widthMm: 70,
    heightMm: 37,
    columnCount: 3,
    rowCount: 8,
    columnGapMm: 0,
  },
  avery5160: {
    name: "Avery 5160",
    paperSize: "letter",
    widthMm: 66.675,
    heightMm: 25.4,
    columnCount: 3,
    rowCount: 10,
    columnGapMm: 3.175,
  },
  avery5163: {
    name: "Avery 5163",
    paperSize: "letter",
    widthMm: 101.6,
    heightMm: 50.8,
    columnCount: 2,
    rowCount: 5,
    columnGapMm: 4.7625,
  },
  dymo30252: { ...ROLL, name: "Dymo 30252", widthMm: 89, heightMm: 28 },
  dymo99012: { ...ROLL, name: "Dymo 99012", widthMm: 89, heightMm: 36 },
  dymo30334: { ...ROLL, name: "Dymo 30334", widthMm: 57, heightMm: 32 },
  brotherDk1202: {
    ...ROLL,
    name: "Brother DK-1202",
    widthMm: 100,
    heightMm: 62,
  },
};

export function countLabelsPerPage({
  columnCount,
  rowCount,
}: LabelStock): number {
  return columnCount * rowCount;
}

/** Returns `A4 · 63.5 × 38.1 mm · 21 a page` or `Roll · 89 × 28 mm`. */
export function describeLabelStock(stock: LabelStock): string {
  const { paperSize, widthMm, heightMm } = stock;
  const size = formatSize(
    widthMm,
    heightMm,
    paperSize === "letter" ? "in" : "mm",
  );
  return paperSize === null
    ? `Roll · ${size}`
    : `${PAPER_SIZE_NAMES[paperSize]} · ${size} · ${countLabelsPerPage(stock)} a page`;
}

/** Returns one label's box in points, at the origin. */
export function getLabelBounds({ widthMm, heightMm }: LabelStock): Rectangle {
  return {
    x: 0,
    y: 0,
    w: widthMm * POINTS_PER_MM,
    h: heightMm * POINTS_PER_MM,
  };
}

export function getLabelPageSize(stock: LabelStock): PageSize {
  const { w, h } = getLabelBounds(stock);
  return stock.paperSize
    ? PAGE_SIZES[stock.paperSize]
    : { width: Math.round(w), height: Math.round(h) };
}

/** Returns the boxes of one page's labels in points, row by row. */
export function listLabelBoxes(
  stock: LabelStock,
  offsetMm: Point,
): Rectangle[] {
  const { columnCount, rowCount } = stock;
  const { w, h } = getLabelBounds(stock);
  const { width, height } = getLabelPageSize(stock);
  const gap = stock.columnGapMm * POINTS_PER_MM;
  const left =
    (width - columnCount * (w + gap) + gap) / 2 + offsetMm.x * POINTS_PER_MM;
  const top = (height - rowCount * h) / 2 + offsetMm.y * POINTS_PER_MM;
  return Array.from({ length: countLabelsPerPage(stock) }, (_, index) => ({
    x: left + (index % columnCount) * (w + gap),
    y: top + Math.floor(index / columnCount) * h,
    w,
    h,
  }));
}
