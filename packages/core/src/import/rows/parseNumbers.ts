import { sortDescending } from "@sheetwright/solver/collections";
import { weakMapMemoize } from "reselect";
import { formatNumberText } from "../../editor/fieldText";
import { partValuesSchema } from "../../records/part";
import {
  type ImportSettings,
  SIZE_FIELDS,
  type SizeField,
  type SourceUnit,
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

/** Returns a parser of a row's numbers, memoized by cell because a long list repeats its sizes. */
export function createNumbersParser(
  settings: ImportSettings,
): (row: WorksheetRow) => RowNumbers {
  const { columns, units, decimalSeparator } = settings;
  const parseSize = weakMapMemoize(
    (field: SizeField, unit: SourceUnit, cell: Cell): ParsedNumber =>
      validateNumber(field, cell, parseSizeCell(cell, unit, decimalSeparator)),
  );
  const parseQty = weakMapMemoize(
    (cell: Cell): ParsedNumber =>
      validateNumber("qty", cell, parseQtyCell(cell, decimalSeparator)),
  );

  return (row) => {
    const listedCells = getSizeCells(row, settings);
    const { length, width, thickness } =
      settings.hasBoxSizes && units.thickness === units.length
        ? orientBox(listedCells, settings)
        : listedCells;
    const rowUnit = UNITS_BY_WORD.get(
      formatCell(getCell(row, columns.unit)).toLowerCase(),
    );
    // A metric list gives its thickness in mm whatever the unit of its sides.
    const thicknessUnit = rowUnit === "in" ? rowUnit : units.thickness;

    return {
      length: parseSize("length", rowUnit ?? units.length, length),
      width: parseSize("width", rowUnit ?? units.width, width),
      // Without a quantity column, each row is one part.
      qty: parseQty(columns.qty === undefined ? 1 : getCell(row, columns.qty)),
      thickness: NO_THICKNESS_PATTERN.test(formatCell(thickness))
        ? createParsedNumber(null)
        : parseSize("thickness", thicknessUnit, thickness),
    };
  };
}

export function findNumberIssue(numbers: RowNumbers): NumberIssue | null {
  for (const field of NUMBER_FIELDS) {
    const { problem } = numbers[field];
    if (problem) return { field, problem };
  }
  return null;
}
