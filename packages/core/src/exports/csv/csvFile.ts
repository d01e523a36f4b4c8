import { strToU8 } from "fflate";
import Papa from "papaparse";
import { type ExportFile, formatFileName } from "../../documents/exportFile";
import { mapResumably, type Resumable } from "../../documents/resumable";
import { WATERMARK_TEXT } from "../../documents/watermark";
import { type ExportSource, formatExportTitle } from "../exportSource";
import {
  type CsvRow,
  createCutsTable,
  createPartsTable,
  createPlacementsTable,
} from "./csvTables";

const TABLE_FACTORIES = {
  parts: createPartsTable,
  placements: createPlacementsTable,
  cuts: createCutsTable,
};
export type CsvKind = keyof typeof TABLE_FACTORIES;

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
/** Papa Parse's own pattern misses multi-line formulas and the full-width signs. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;

/** Returns one line per row, with a cell for each of `headings` and then `extraCells`. */
function formatLines(
  rows: readonly CsvRow[],
  headings: readonly string[],
  extraCells: CsvRow,
): string {
  if (rows.length === 0) return "";
  const fullRows = rows.map((row) =>
    headings
      .map((_, index): CsvRow[number] => row[index] ?? null)
      .concat(extraCells),
  );
  return `${Papa.unparse(fullRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function* buildCsvFile(
  source: ExportSource,
  kind: CsvKind,
): Resumable<ExportFile> {
  const { hasWatermark } = source;
  const { headings, rowGroups } = TABLE_FACTORIES[kind](source);
  const header = formatLines(
    [headings],
    headings,
    hasWatermark ? ["Made with"] : [],
  );
  const lines = yield* mapResumably(rowGroups, (listRows) =>
    formatLines(listRows(), headings, hasWatermark ? [WATERMARK_TEXT] : []),
  );
  return {
    name: formatFileName(formatExportTitle(source, kind), "csv"),
    format: "csv",
    bytes: strToU8(BYTE_ORDER_MARK + header + lines.join("")),
  };
}
