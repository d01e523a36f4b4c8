import { maxBy } from "es-toolkit/array/maxBy";
import { uniq } from "es-toolkit/array/uniq";
import { HEADER_SEARCH_ROW_COUNT } from "../limits";
import { isNumericCell } from "../rows/parseNumberCell";
import type { HeadingTopic } from "../vocabulary/headingWords";
import { parseKeyword } from "../vocabulary/valueWords";
import {
  countColumns,
  formatCell,
  getCell,
  type WorksheetRow,
} from "../workbook";
import { parseHeading } from "./parseHeading";

const SIZE_TOPICS: HeadingTopic[] = [
  "length",
  "width",
  "height",
  "depth",
  "size",
];
/** Two size headings outrank a title block that mentions a name, a material and a room. */
const SIZE_TOPIC_WEIGHT = 5;

function isDataRow({ cells }: WorksheetRow): boolean {
  return cells.filter(isNumericCell).length >= 2;
}

/** Returns the distinct topics that the cells of `row` name. */
function listTopics(row: WorksheetRow): HeadingTopic[] {
  if (isDataRow(row)) return [];
  return uniq(
    row.cells.flatMap((cell) => parseHeading(formatCell(cell)).topic ?? []),
  );
}

function countSizeTopics(topics: HeadingTopic[]): number {
  return topics.filter((topic) => SIZE_TOPICS.includes(topic)).length;
}

/** Returns whether `row` is the title of a list of sheets, which has sizes and quantities too. */
export function isStockTitle(row: WorksheetRow | undefined): boolean {
  return (
    row !== undefined &&
    parseKeyword(row.cells.map(formatCell).join(" ")) === "stockList"
  );
}

export function hasSizeHeadings(row: WorksheetRow): boolean {
  return countSizeTopics(listTopics(row)) >= 2;
}

/** Returns the row above the first numbers when it has text over each of them. */
function findUnknownHeaderRow(rows: WorksheetRow[]): number | null {
  const dataRowIndex = rows.findIndex(isDataRow);
  if (dataRowIndex < 1) return null;

  const candidate = rows[dataRowIndex - 1];
  const coversNumbers = rows[dataRowIndex].cells.every(
    (cell, index) => !isNumericCell(cell) || getCell(candidate, index) !== "",
  );
  return coversNumbers && !candidate.cells.some(isNumericCell)
    ? dataRowIndex - 1
    : null;
}

/** Returns the index of the row with the most known headings; null for a list without a header. */
export function findHeaderRow(rows: readonly WorksheetRow[]): number | null {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = leadingRows
    .map((row, index) => ({ index, topics: listTopics(row) }))
    .filter(({ topics }) => topics.length >= 2);
  const best = maxBy(candidates, ({ index, topics }) =>
    isStockTitle(rows[index - 1])
      ? topics.length
      : topics.length + SIZE_TOPIC_WEIGHT * countSizeTopics(topics),
  );
  return best?.index ?? findUnknownHeaderRow(leadingRows);
}

/** An upper header row has a heading with nothing else below it, and above other headings only a group title. */
function isUpperHeaderRow(row: WorksheetRow, headerRow: WorksheetRow): boolean {
  const headings = row.cells.flatMap((cell, index) => {
    const { topic } = parseHeading(formatCell(cell));
    return topic
      ? { topic, isAlone: ["", cell].includes(getCell(headerRow, index)) }
      : [];
  });
  return (
    !row.cells.some(isNumericCell) &&
    headings.length >= 2 &&
    headings.some(({ isAlone }) => isAlone) &&
    headings.every(
      ({ topic, isAlone }) => isAlone || topic === "size" || topic === "band",
    )
  );
}

/**
 * Returns each column's heading. In a header of two rows, where "Size (cm)" spans "L" and "W"
 * and "Qty" has an empty or merged cell below it, both rows are joined.
 */
export function getHeadingTexts(
  rows: readonly WorksheetRow[],
  headerRowIndex: number | null,
): string[] {
  if (headerRowIndex === null) return [];

  const headerRow = rows[headerRowIndex];
  const upperRow = rows[headerRowIndex - 1];
  if (!upperRow || !isUpperHeaderRow(upperRow, headerRow))
    return headerRow.cells.map(formatCell);

  let spanningText = "";
  return Array.from(
    { length: countColumns([upperRow, headerRow]) },
    (_, index) => {
      const upperText = formatCell(getCell(upperRow, index));
      const lowerText = formatCell(getCell(headerRow, index));
      const isSingleHeading = lowerText === "" || lowerText === upperText;
      spanningText = isSingleHeading ? "" : upperText || spanningText;
      return isSingleHeading
        ? upperText
        : `${lowerText} ${spanningText}`.trim();
    },
  );
}
