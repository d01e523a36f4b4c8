import { strToU8 } from "fflate";
import Papa from "papaparse";
import { type ExportFile, formatFileName } from "../../documents/exportFile";
import { WATERMARK_TEXT } from "../../documents/watermark";
import { type ExportSource, formatExportTitle } from "../exportSource";
import {
  type CsvTable,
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

function appendWatermarkColumn({ headings, rows }: CsvTable): CsvTable {
  return {
    headings: [...headings, "Made with"],
    rows: rows.map((row) => [
      ...headings.map((_, index) => row[index] ?? null),
      WATERMARK_TEXT,
    ]),
  };
}

export function buildCsvFile(source: ExportSource, kind: CsvKind): ExportFile {
  const table = TABLE_FACTORIES[kind](source);
  const { headings, rows } = source.hasWatermark
    ? appendWatermarkColumn(table)
    : table;
  const text = Papa.unparse(
    { fields: headings, data: rows },
    { escapeFormulae: FORMULA_PATTERN },
  );
  return {
    name: formatFileName(formatExportTitle(source, kind), "csv"),
    format: "csv",
    bytes: strToU8(`${BYTE_ORDER_MARK}${text}\r\n`),
  };
}
