import { roundToResolution } from "../../units/lengthUnit";
import { parseLength } from "../../units/parseLength";
import { parseDecimal } from "../../units/parseNumber";
import {
  type DecimalSeparator,
  MM_PER_SOURCE_UNIT,
  type SourceUnit,
} from "../importSettings";
import { UNITS_BY_WORD } from "../vocabulary/qualifierWords";
import type { Cell } from "../workbook";

export type NumberProblem = "missing" | "date" | "notNumber" | "ambiguous";

const INTEGER_PATTERN = /^\d+$/;
const FULL_WIDTH_PATTERN = /[！-～]+/g;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]\d+$|^\d[.,]\d+e\d+$/i;
const NUMBER_PATTERN = /[\d.,]*\d/;
/** `1.234` and `12,345` read both ways. `720.000` does not: no size or quantity is that large. */
const AMBIGUOUS_PATTERN = /^[1-9]\d?[.,]\d{3}$/;
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}(\.\d{3},|,\d{3}\.)\d+$/;
/** Matches `1 184` and `1'184`, but not the whole number and numerator of a fraction. */
const SPACED_THOUSANDS_PATTERN = /^(\d{1,2})[ '’](\d{3})(?![\d/])/;
/** CAD marks a rounded size with a tilde, and spreadsheets mark text with an apostrophe or `="…"`. */
const DECORATION_PATTERN = /^[~≈'+] ?(.*)$|^="(.*)"$/;
/** Matches `x2`, `2x` and `2 pcs`. */
const COUNT_PATTERN = /^[x×]? ?([\d.,]*\d)(?: ?[x×]| ?\p{L}{2,}\.?)?$/iu;
const IMPERIAL_PATTERN = /["”″′]|\d ?['’](?!\d{3})|ft|feet/i;
const SUFFIX_PATTERN = /\p{L}+(?=\.?$)/u;
const SIZE_SEPARATOR_PATTERN = / ?[x×х*] ?/i;

export function isAmbiguousNumber(numberText: string): boolean {
  return AMBIGUOUS_PATTERN.test(numberText);
}

/** Removes decoration and the thousands separator. Returns null when `text` reads both ways. */
function normalizeNumberText(
  text: string,
  decimalSeparator: DecimalSeparator | null,
): string | null {
  const plainText = text
    .replace(FULL_WIDTH_PATTERN, (characters) => characters.normalize("NFKC"))
    .replace(DECORATION_PATTERN, "$1$2")
    .replace(SPACED_THOUSANDS_PATTERN, "$1$2");
  if (EXPONENT_PATTERN.test(plainText))
    return String(Number(plainText.replace(",", ".")));

  const numberText = NUMBER_PATTERN.exec(plainText)?.[0] ?? "";
  if (GROUPED_DECIMAL_PATTERN.test(numberText))
    return plainText.replace(/[.,]/, "");
  if (!isAmbiguousNumber(numberText)) return plainText;
  if (decimalSeparator === null) return null;
  return numberText.includes(decimalSeparator)
    ? plainText
    : plainText.replace(/[.,]/, "");
}

/** Returns the unit that a size such as `60 cm` names. Feet and inches count as inches. */
export function findCellUnit(cell: Cell): SourceUnit | undefined {
  if (typeof cell !== "string") return undefined;
  if (IMPERIAL_PATTERN.test(cell.replace(DECORATION_PATTERN, "$1$2")))
    return "in";
  return UNITS_BY_WORD.get(SUFFIX_PATTERN.exec(cell)?.[0].toLowerCase() ?? "");
}

/** Returns the size in mm. `columnUnit` applies unless the cell names its own. */
export function parseSizeCell(
  cell: Cell,
  columnUnit: SourceUnit,
  decimalSeparator: DecimalSeparator | null,
): number | NumberProblem {
  if (cell === "") return "missing";
  if (typeof cell === "object") return "date";
  if (typeof cell === "number" || INTEGER_PATTERN.test(cell)) {
    return roundToResolution(Number(cell) * MM_PER_SOURCE_UNIT[columnUnit]);
  }

  const cellUnit = findCellUnit(cell);
  // Eighths have three decimals, as in 12.375, and no part is 1,000 inches long.
  const isDecimalInches =
    (cellUnit ?? columnUnit) === "in" && cell.includes(".");
  const text = normalizeNumberText(
    cell,
    isDecimalInches ? "." : decimalSeparator,
  );
  if (text === null) return "ambiguous";
  return (
    parseLength(cellUnit ? text : `${text} ${columnUnit}`, "mm") ?? "notNumber"
  );
}

export function parseQtyCell(
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
): number | NumberProblem {
  if (cell === "") return "missing";
  if (typeof cell === "object") return "date";
  if (typeof cell === "number" || INTEGER_PATTERN.test(cell))
    return Number(cell);

  const text = normalizeNumberText(cell, decimalSeparator);
  if (text === null) return "ambiguous";
  return parseDecimal(COUNT_PATTERN.exec(text)?.[1] ?? "") ?? "notNumber";
}

/** Returns a cell's approximate number for detection, before its unit and separator are known. */
export function estimateMagnitude(cell: Cell): number | null {
  const value = parseSizeCell(cell, "mm", ".");
  return typeof value === "number" ? value : null;
}

export function isNumericCell(cell: Cell): boolean {
  return estimateMagnitude(cell) !== null;
}

/** Splits `60 x 40 cm` into `60 cm` and `40 cm`. Returns null unless `cell` holds two or three sizes. */
export function splitSizeCell(cell: Cell): string[] | null {
  if (typeof cell !== "string") return null;

  const sizes = cell.split(SIZE_SEPARATOR_PATTERN);
  if (sizes.length < 2 || sizes.length > 3 || !sizes.every(isNumericCell))
    return null;

  const sharedUnit = findCellUnit(sizes[sizes.length - 1]);
  return sizes.map((size) =>
    sharedUnit && !findCellUnit(size) ? `${size} ${sharedUnit}` : size,
  );
}
