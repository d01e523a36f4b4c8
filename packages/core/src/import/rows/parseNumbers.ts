import { sortDescending } from "@sheetwright/solver/collections";
import { formatNumberText } from "../../editor/fieldText";
import { partValuesSchema } from "../../records/part";
import {
  type ImportSettings,
  SIZE_FIELDS,
  type SizeField,
} from "../importSettings";
import { UNITS_BY_WORD } from "../vocabulary/qualifierWords";
import { type Cell, formatCell, getCell, type WorksheetRow } from "../workbook";
import {
  type NumberProblem,
  parseQtyCell,
  parseSizeCell,
  splitSizeCell,
} from "./parseNumberCell";

export const NUMBER_FIELDS = ["length", "width", "qty", "thickness"] as const;
type NumberField = (typeof NUMBER_FIELDS)[number];
export type ValueProblem =
  NumberProblem | "zero" | "negative" | "tooLarge" | "notInteger";

export interface ParsedNumber {
  /** The cell as the file has it. */
  text: string;
  /** In mm for a size. Null with a problem, and for a row without a thickness. */
  value: number | null;
  problem: ValueProblem | null;
}

export type RowNumbers = Record<NumberField, ParsedNumber>;

export interface NumberIssue {
  field: NumberField;
  problem: ValueProblem;
}

const { lengthMm, widthMm, qty, thicknessMm } = partValuesSchema.shape;
const SCHEMAS = {
  length: lengthMm,
  width: widthMm,
  qty,
  thickness: thicknessMm,
};
const NO_THICKNESS_PATTERN = /^([-–—?]*|0|n\/?a)$/i;

export function createParsedNumber(value: number | null): ParsedNumber {
  return { text: formatNumberText(value), value, problem: null };
}

function findRangeProblem(
  field: NumberField,
  value: number,
): ValueProblem | null {
  const issueCode = SCHEMAS[field].safeParse(value).error?.issues[0].code;
  if (issueCode === undefined) return null;
  if (value < 0) return "negative";
  if (field === "qty" && !Number.isInteger(value)) return "notInteger";
  return issueCode === "too_small" ? "zero" : "tooLarge";
}

function validateNumber(
  field: NumberField,
  cell: Cell,
  result: number | NumberProblem,
): ParsedNumber {
  const text = formatCell(cell);
  if (typeof result !== "number") return { text, value: null, problem: result };

  const problem = findRangeProblem(field, result);
  return { text, value: problem ? null : result, problem };
}

/** Joins a side that the file splits over two columns. */
function getSideCell(
  row: WorksheetRow,
  field: "length" | "width",
  { columns, units }: ImportSettings,
): Cell {
  const cell = getCell(row, columns[field]);
  const remainder = formatCell(getCell(row, columns[`${field}Remainder`]));
  if (remainder === "") return cell;
  return `${formatCell(cell) || 0}${units[field] === "ft" ? " ft" : ""} ${remainder}`;
}

function getSizeCells(
  row: WorksheetRow,
  settings: ImportSettings,
): Record<SizeField, Cell> {
  const { columns } = settings;
  const length = getSideCell(row, "length", settings);
  const thickness = getCell(row, columns.thickness);
  if (columns.length !== columns.width)
    return { length, width: getSideCell(row, "width", settings), thickness };

  const sizes = splitSizeCell(length) ?? [length];
  return {
    length: sizes[0],
    width: sizes[1] ?? "",
    thickness: thickness || (sizes[2] ?? ""),
  };
}

/** Swaps the smallest of the three sizes with the thickness. */
function orientBox(
  cells: Record<SizeField, Cell>,
  { units, decimalSeparator }: ImportSettings,
): Record<SizeField, Cell> {
  if (cells.thickness === "") return cells;

  const [smallestField] = sortDescending(SIZE_FIELDS, (field) => {
    const sizeMm = parseSizeCell(cells[field], units[field], decimalSeparator);
    return typeof sizeMm === "number" ? -sizeMm : -Number.MAX_VALUE;
  });
  return {
    ...cells,
    [smallestField]: cells.thickness,
    thickness: cells[smallestField],
  };
}

/** Without a quantity column, each row is one part. */
export function parseNumbers(
  row: WorksheetRow,
  settings: ImportSettings,
): RowNumbers {
  const { columns, units, decimalSeparator } = settings;
  const listedCells = getSizeCells(row, settings);
  const sizeCells =
    settings.hasBoxSizes && units.thickness === units.length
      ? orientBox(listedCells, settings)
      : listedCells;
  const qtyCell = columns.qty === undefined ? 1 : getCell(row, columns.qty);
  const rowUnit = UNITS_BY_WORD.get(
    formatCell(getCell(row, columns.unit)).toLowerCase(),
  );
  const parseSize = (field: SizeField, unit = units[field]): ParsedNumber =>
    validateNumber(
      field,
      sizeCells[field],
      parseSizeCell(sizeCells[field], unit, decimalSeparator),
    );

  return {
    length: parseSize("length", rowUnit),
    width: parseSize("width", rowUnit),
    qty: validateNumber(
      "qty",
      qtyCell,
      parseQtyCell(qtyCell, decimalSeparator),
    ),
    // A metric list gives its thickness in mm whatever the unit of its sides.
    thickness: NO_THICKNESS_PATTERN.test(formatCell(sizeCells.thickness))
      ? createParsedNumber(null)
      : parseSize("thickness", rowUnit === "in" ? rowUnit : undefined),
  };
}

export function findNumberIssue(numbers: RowNumbers): NumberIssue | null {
  for (const field of NUMBER_FIELDS) {
    const { problem } = numbers[field];
    if (problem) return { field, problem };
  }
  return null;
}
