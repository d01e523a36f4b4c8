import {
  type ColumnMapping,
  type DecimalSeparator,
  SIZE_FIELDS,
  type SourceUnit,
} from "../importSettings";
import { isAmbiguousNumber } from "../rows/parseNumberCell";
import { getCell, type WorksheetRow } from "../workbook";

const SEPARATED_NUMBER_PATTERN = /\d*(?:[.,]\d+)+/g;
/** Captures a last separator that occurs only once. A repeated one groups digits or belongs to a date. */
const DECIMAL_PATTERN = /^[\d,]*(\.)\d+$|^[\d.]*(,)\d+$/;

function listSeparatedNumbers(
  dataRows: readonly WorksheetRow[],
  columnIndex: number | undefined,
): string[] {
  const texts = dataRows
    .map((row) => getCell(row, columnIndex))
    .filter((cell) => typeof cell === "string");
  return [...new Set(texts.join("\n").match(SEPARATED_NUMBER_PATTERN))];
}

/**
 * Returns the separator of the unambiguous sizes. Returns null when there are none, when they
 * disagree, or when their separator would make a side of `1.234` less than 10 mm long.
 */
export function detectDecimalSeparator(
  dataRows: readonly WorksheetRow[],
  columns: ColumnMapping,
  sideUnit: SourceUnit,
): DecimalSeparator | null {
  const [lengths, widths, thicknesses] = SIZE_FIELDS.map((field) =>
    listSeparatedNumbers(dataRows, columns[field]),
  );
  const separators = new Set<DecimalSeparator>();
  for (const numberText of [...lengths, ...widths, ...thicknesses]) {
    const match = DECIMAL_PATTERN.exec(numberText);
    if (match && !isAmbiguousNumber(numberText))
      separators.add(match[1] ? "." : ",");
  }
  if (separators.size !== 1) return null;

  const [separator] = separators;
  const hasImplausibleSide =
    sideUnit === "mm" &&
    [...lengths, ...widths].some(
      (text) => isAmbiguousNumber(text) && text[1] === separator,
    );
  return hasImplausibleSide ? null : separator;
}
