import { readFileSync } from "node:fs";
import * as XLSX from "xlsx";
import { runToCompletion } from "../../documents/resumable";
import type { LengthUnit } from "../../units/lengthUnit";
import { describeRowIssue } from "../describeRow";
import { detectSettings } from "../detectSettings";
import { listImportedParts } from "../importedParts";
import type { ImportSettings } from "../importSettings";
import { listNotices } from "../listNotices";
import { parseRows } from "../parseRows";
import { readWorkbook } from "../readWorkbook";

export const FIXTURES_URL = new URL("../fixtures/", import.meta.url);

export function readFixture(name: string) {
  return readFileSync(new URL(name, FIXTURES_URL));
}

/** Imports `content` with the detected settings, apart from `overrides`. */
export function importContent(
  content: string | Uint8Array,
  projectUnit: LengthUnit = "mm",
  overrides: Partial<ImportSettings> = {},
) {
  const workbook = runToCompletion(readWorkbook(content));
  const settings = { ...detectSettings(workbook, projectUnit), ...overrides };
  const rows = parseRows(workbook, settings);
  const parts = listImportedParts(rows);
  return {
    workbook,
    settings,
    rows,
    parts,
    sizes: parts.map((part) => [part.lengthMm, part.widthMm, part.qty]),
    issues: rows.flatMap(({ rowNumber, issue }) =>
      issue ? describeRowIssue(rowNumber, issue) : [],
    ),
    noticeKinds: listNotices(rows, settings).map((notice) => notice.kind),
  };
}

/** `mergedRanges`, such as "A2:A3", apply to every worksheet. */
export function createXlsx(
  rowsBySheetName: Record<string, unknown[][]>,
  mergedRanges: string[] = [],
) {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const sheet = XLSX.utils.aoa_to_sheet(rows);
    sheet["!merges"] = mergedRanges.map(XLSX.utils.decode_range);
    XLSX.utils.book_append_sheet(workbook, sheet, name);
  }
  return new Uint8Array(
    XLSX.write(workbook, { type: "array", compression: true }),
  );
}
