import { estimateMagnitude, splitSizeCell } from "../rows/parseNumberCell";
import {
  type Cell,
  countColumns,
  getCell,
  type WorksheetRow,
} from "../workbook";
import { type Heading, parseHeading } from "./parseHeading";

const SAMPLE_ROW_COUNT = 100;

/** A column's heading and a sample of its values. */
export interface ColumnProfile {
  index: number;
  headingText: string;
  heading: Heading;
  /** The non-empty cells. */
  cells: Cell[];
  /** The numbers in `cells`, without their units. */
  magnitudes: number[];
}

export function profileColumns(
  headingTexts: readonly string[],
  dataRows: readonly WorksheetRow[],
): ColumnProfile[] {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headingTexts.length, countColumns(sampleRows));
  return Array.from({ length: columnCount }, (_, index) => {
    const headingText = headingTexts[index] ?? "";
    const cells = sampleRows
      .map((row) => getCell(row, index))
      .filter((cell) => cell !== "");
    return {
      index,
      headingText,
      heading: parseHeading(headingText),
      cells,
      magnitudes: cells.flatMap((cell) => estimateMagnitude(cell) ?? []),
    };
  });
}

/** Returns the lower median, or 0 without values. */
export function getMedian(values: readonly number[]): number {
  return (
    [...values].sort((first, second) => first - second)[
      Math.floor((values.length - 1) / 2)
    ] ?? 0
  );
}

export function isNumericColumn({ cells, magnitudes }: ColumnProfile): boolean {
  return magnitudes.length > 0 && magnitudes.length >= cells.length / 2;
}

export function isTextColumn(column: ColumnProfile): boolean {
  return column.cells.length > 0 && !isNumericColumn(column);
}

/** Returns whether over a third of the cells read like `600 x 400`. */
export function isCombinedSizeColumn({ cells }: ColumnProfile): boolean {
  return (
    cells.filter((cell) => splitSizeCell(cell) !== null).length >
    cells.length / 3
  );
}

/** Returns whether the values count up from 1, or count up over at least three rows. */
export function isRowNumberColumn({ magnitudes }: ColumnProfile): boolean {
  const [first] = magnitudes;
  return (
    (first === 1 || magnitudes.length >= 3) &&
    magnitudes.every((value, index) => value === first + index)
  );
}
