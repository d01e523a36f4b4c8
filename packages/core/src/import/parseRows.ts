import { unescapeFormula } from "../exports/csv/formulaEscape";
import { MAX_NAME_LENGTH } from "../records/fields";
import { hasSizeHeadings, isStockTitle } from "./detection/findHeaderRow";
import {
  getDataRows,
  getHeaderRow,
  type ImportSettings,
  type SizeKind,
} from "./importSettings";
import {
  createNumbersParser,
  createParsedNumber,
  findNumberIssue,
  type NumberIssue,
  type RowNumbers,
} from "./rows/parseNumbers";
import { createOptionsParser, type RowOptions } from "./rows/parseOptions";
import { createSetParser, type RowSet } from "./rows/parseSet";
import { QUALIFIERS_BY_WORD } from "./vocabulary/qualifierWords";
import {
  type Cell,
  formatCell,
  getCell,
  hasContent,
  type Workbook,
  type WorksheetRow,
} from "./workbook";

export type RowProblem = "total" | "disabled" | "extraCells" | "otherTable";
export type RowIssue = NumberIssue | { field: null; problem: RowProblem };

export interface ImportRow extends RowOptions, RowSet {
  rowNumber: number;
  name: string;
  groupName: string;
  material: string;
  numbers: RowNumbers;
  sizeKind: SizeKind;
  /** Why the row is skipped; null for a row that is imported. */
  issue: RowIssue | null;
}

/** Truncates a name to the limit and removes control characters and unpaired surrogates. */
function parseName(cell: Cell): string {
  return unescapeFormula(formatCell(cell))
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, "")
    .trim();
}

function isTotalRow({ cells }: WorksheetRow): boolean {
  const label = formatCell(cells.find((cell) => cell !== "") ?? "");
  return (
    QUALIFIERS_BY_WORD.get(label.toLowerCase().replace(/^grand | ?:$/g, "")) ===
    "total"
  );
}

function repeatsHeader(
  row: WorksheetRow,
  headerRow: WorksheetRow | null,
): boolean {
  return (
    headerRow !== null &&
    row.cells.every((cell, index) => cell === getCell(headerRow, index))
  );
}

function startsOtherTable(
  row: WorksheetRow,
  { length, width }: RowNumbers,
): boolean {
  return (
    length.value === null &&
    width.value === null &&
    !/^\d/m.test(row.cells.map(formatCell).join("\n")) &&
    hasSizeHeadings(row)
  );
}

/** A shape's cut outline follows from its finished one, so the finished size in its cell replaces the row's. */
function applyShapeSize(row: ImportRow): ImportRow {
  const size = row.shape?.finishedSize;
  const { length, width } = row.numbers;
  if (!size || length.problem || width.problem) return row;
  const numbers = {
    ...row.numbers,
    length: createParsedNumber(size.lengthMm),
    width: createParsedNumber(size.widthMm),
  };
  return { ...row, numbers, sizeKind: "finished" };
}

/** Parses each non-blank row below the header, except repetitions of the header. */
export function parseRows(
  workbook: Workbook,
  settings: ImportSettings,
): ImportRow[] {
  const { columns, sizeKind } = settings;
  const headerRow = getHeaderRow(workbook, settings);
  const parseNumbers = createNumbersParser(settings);
  const parseOptions = createOptionsParser(columns);
  const parseSet = createSetParser();
  // In text, a cell beyond the header means that an unquoted delimiter shifted the columns.
  const maxCellCount =
    workbook.format === "text" && headerRow ? headerRow.cells.length : Infinity;
  let isInOtherTable = false;

  function findRowProblem(
    row: WorksheetRow,
    options: RowOptions,
  ): RowProblem | null {
    if (isInOtherTable) return "otherTable";
    if (isTotalRow(row)) return "total";
    if (hasContent(row.cells.slice(maxCellCount))) return "extraCells";
    return options.isEnabled ? null : "disabled";
  }

  const rows: ImportRow[] = [];
  const dataRows = getDataRows(workbook, settings);
  for (const [index, row] of dataRows.entries()) {
    if (repeatsHeader(row, headerRow)) {
      isInOtherTable = isStockTitle(dataRows[index - 1]);
      continue;
    }
    const numbers = parseNumbers(row);
    const options = parseOptions(row);
    isInOtherTable ||=
      rows.length > 0 && headerRow !== null && startsOtherTable(row, numbers);
    const problem = findRowProblem(row, options);
    rows.push({
      rowNumber: row.rowNumber,
      name: parseName(getCell(row, columns.name)),
      groupName: parseName(getCell(row, columns.group)),
      material: parseName(getCell(row, columns.material)),
      numbers,
      sizeKind,
      issue: problem ? { field: null, problem } : findNumberIssue(numbers),
      ...options,
      ...parseSet(formatCell(getCell(row, columns.grainSet))),
    });
  }
  return rows.map(applyShapeSize);
}
