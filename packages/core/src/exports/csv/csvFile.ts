import { memoize } from "es-toolkit/function/memoize";
import { strToU8 } from "fflate";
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
import { escapeText } from "./formulaEscape";

const TABLE_FACTORIES = {
  parts: createPartsTable,
  placements: createPlacementsTable,
  cuts: createCutsTable,
};
export type CsvKind = keyof typeof TABLE_FACTORIES;

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

/** Returns a function that formats a row as a line of `columnCount` cells, followed by `extraCells`. */
function createLineFormatter(
  columnCount: number,
): (row: CsvRow, extraCells: CsvRow) => string {
  // Escaping is slow without a JIT. Numbers need none, and most texts repeat.
  const escapeTextOnce = memoize(escapeText);
  const emptyRow: CsvRow = new Array(columnCount).fill(null);
  return (row, extraCells) => {
    const cells = row
      .concat(emptyRow.slice(row.length), extraCells)
      .map((cell) => (typeof cell === "string" ? escapeTextOnce(cell) : cell));
    return `${cells.join(",")}\r\n`;
  };
}

export function* buildCsvFile(
  source: ExportSource,
  kind: CsvKind,
): Resumable<ExportFile> {
  const { hasWatermark } = source;
  const { headings, rowGroups } = TABLE_FACTORIES[kind](source);
  const formatLine = createLineFormatter(headings.length);
  const header = formatLine(headings, hasWatermark ? ["Made with"] : []);
  const watermarkCells = hasWatermark ? [WATERMARK_TEXT] : [];
  const lines = yield* mapResumably(rowGroups, (listRows) =>
    listRows()
      .map((row) => formatLine(row, watermarkCells))
      .join(""),
  );
  return {
    name: formatFileName(formatExportTitle(source, kind), "csv"),
    format: "csv",
    bytes: strToU8(BYTE_ORDER_MARK + header + lines.join("")),
  };
}
