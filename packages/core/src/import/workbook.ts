import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from "./limits";

/** A number that the workbook formats as a date, as happens to a typed `3/4`. */
interface DateCell {
  dateText: string;
}

/** Text is trimmed, and an empty cell is the empty string. */
export type Cell = string | number | DateCell;

export interface WorksheetRow {
  /** The 1-based number that a spreadsheet app shows. */
  rowNumber: number;
  cells: Cell[];
}

export interface Worksheet {
  name: string;
  /** The non-blank rows. */
  rows: WorksheetRow[];
}

export interface Workbook {
  format: "xlsx" | "text";
  /** The WHATWG encoding name of a text file; null for XLSX and pasted text. */
  encoding: string | null;
  /** At least one, each with at least one row. */
  worksheets: Worksheet[];
}

export function getCell(
  row: WorksheetRow,
  columnIndex: number | undefined,
): Cell {
  return columnIndex === undefined ? "" : (row.cells[columnIndex] ?? "");
}

export function formatCell(cell: Cell): string {
  return typeof cell === "object" ? cell.dateText : String(cell);
}

/** Removes zero-width characters and collapses whitespace, line breaks included. */
export function cleanCellText(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

export function hasContent(cells: readonly Cell[]): boolean {
  return cells.some((cell) => cell !== "");
}

export function countColumns(rows: readonly WorksheetRow[]): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}

/** Returns whether `rows` is over the limit wherever its header is. A reader can stop there. */
export function exceedsRowLimit(rows: readonly WorksheetRow[]): boolean {
  return rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
}
