import type { CellObject, WorkSheet } from "xlsx";
// The mini build omits the legacy formats and their code pages: 280 KB instead of 1 MB.
import XLSX from "xlsx/dist/xlsx.mini.min";
import { type Resumable, scaleProgress } from "../../documents/resumable";
import { ImportError } from "../importError";
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from "../limits";
import {
  type Cell,
  cleanCellText,
  exceedsRowLimit,
  hasContent,
  type Worksheet,
  type WorksheetRow,
} from "../workbook";
import { inflateArchive } from "./inflateArchive";

/** Enough to see that a worksheet is over the row limit without parsing all of it. */
const FIRST_PASS_ROW_COUNT = MAX_ROW_COUNT + 4 * HEADER_SEARCH_ROW_COUNT;
/** The share of the reading time that inflating the archive takes. */
const INFLATE_PROGRESS = 0.4;

/** Takes a number's stored value: a fraction format displays 12.4375 as `12 4/9`. */
function convertCell(cell: CellObject | undefined): Cell {
  if (cell?.v === undefined) return "";
  if (cell.t === "e") return XLSX.utils.format_cell(cell);
  if (typeof cell.v !== "number") return cleanCellText(String(cell.v));

  const isDate = cell.z && cell.z !== "General" && XLSX.SSF.is_date(cell.z);
  return isDate ? { dateText: XLSX.utils.format_cell(cell) } : cell.v;
}

function convertRows(sheet: WorkSheet): WorksheetRow[] {
  // Both levels of the array are sparse.
  const grid: CellObject[][] = sheet["!data"] ?? [];

  // A cell merged down several rows, such as a material, applies to each of them.
  for (const { s: start, e: end } of sheet["!merges"] ?? []) {
    grid.slice(start.r + 1, end.r + 1).forEach((row) => {
      row[start.c] = grid[start.r]?.[start.c];
    });
  }

  return grid.flatMap((row, rowIndex) => {
    const cells = Array.from(row.slice(0, MAX_COLUMN_COUNT), convertCell);
    return hasContent(cells) ? [{ rowNumber: rowIndex + 1, cells }] : [];
  });
}

/** Parses the first `sheetRows` rows of each visible worksheet, or all rows without it. */
function parseWorksheets(
  bytes: Uint8Array,
  sheetRows?: number,
): (Worksheet & { isTruncated: boolean })[] {
  const workbook = XLSX.read(bytes, {
    type: "array",
    dense: true,
    sheetRows,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  return workbook.SheetNames.filter(
    (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  ).map((name) => ({
    name,
    rows: convertRows(workbook.Sheets[name]),
    isTruncated: "!fullref" in workbook.Sheets[name],
  }));
}

/** `XLSX.read` cannot pause, so it receives an inflated archive and only parses. */
export function* readXlsx(bytes: Uint8Array): Resumable<Worksheet[]> {
  try {
    const archive = yield* scaleProgress(
      inflateArchive(bytes),
      0,
      INFLATE_PROGRESS,
    );
    const worksheets = parseWorksheets(archive, FIRST_PASS_ROW_COUNT);
    // Blank rows can push a list that is within the limit past the first pass.
    const isIncomplete = worksheets.some(
      ({ rows, isTruncated }) => isTruncated && !exceedsRowLimit(rows),
    );
    return isIncomplete ? parseWorksheets(archive) : worksheets;
  } catch (cause) {
    throw cause instanceof ImportError
      ? cause
      : new ImportError("damaged", { cause });
  }
}

/** A compound file holds either an encrypted XLSX workbook or an Office 97–2003 document. */
export function createCompoundFileError(bytes: Uint8Array): ImportError {
  try {
    const container = XLSX.CFB.read(bytes, { type: "array" });
    return new ImportError(
      XLSX.CFB.find(container, "EncryptedPackage")
        ? "encrypted"
        : "legacyFormat",
    );
  } catch (cause) {
    return new ImportError("damaged", { cause });
  }
}
