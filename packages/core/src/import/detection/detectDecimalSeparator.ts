import {
  type ColumnMapping,
  type DecimalSeparator,
  SIZE_FIELDS,
} from "../importSettings";
import { isAmbiguousNumber } from "../rows/parseNumberCell";
import { getCell, type WorksheetRow } from "../workbook";

const SEPARATED_NUMBER_PATTERN = /\d*(?:[.,]\d+)+/g;
/** Captures a last separator that occurs only once. A repeated one groups digits or belongs to a date. */
const DECIMAL_PATTERN = /^[\d,]*(\.)\d+$|^[\d.]*(,)\d+$/;

/** Returns the separator of the unambiguous sizes; null when there are none or they disagree. */
export function detectDecimalSeparator(
  dataRows: readonly WorksheetRow[],
  columns: ColumnMapping,
): DecimalSeparator | null {
  const sizeText = SIZE_FIELDS.flatMap((field) =>
    dataRows.map((row) => getCell(row, columns[field])),
  )
    .filter((cell) => typeof cell === "string")
    .join("\n");

  const separators = new Set<DecimalSeparator>();
  for (const numberText of new Set(sizeText.match(SEPARATED_NUMBER_PATTERN))) {
    const match = DECIMAL_PATTERN.exec(numberText);
    if (match && !isAmbiguousNumber(numberText))
      separators.add(match[1] ? "." : ",");
  }
  return separators.size === 1 ? [...separators][0] : null;
}
