import type { ColumnProfile } from "@sheetwright/core/import/detection/columnProfile";
import type { ImportField } from "@sheetwright/core/import/importSettings";
import { formatCell } from "@sheetwright/core/import/workbook";
import type { ImportDraft } from "./hooks/useImportDraft";

const SAMPLE_CELL_COUNT = 3;
const MAX_TEXT_LENGTH = 40;

function truncateCellText(text: string): string {
  return text.length > MAX_TEXT_LENGTH
    ? `${text.slice(0, MAX_TEXT_LENGTH)}…`
    : text;
}

export function formatColumnName({
  headingText,
  index,
}: ColumnProfile): string {
  return headingText
    ? `“${truncateCellText(headingText)}”`
    : `Column ${index + 1}`;
}

export function formatColumnSample({ cells }: ColumnProfile): string {
  return (
    cells
      .slice(0, SAMPLE_CELL_COUNT)
      .map((cell) => truncateCellText(formatCell(cell)))
      .join(" · ") || "Empty"
  );
}

/** Returns the name of the column that `field` is read from. */
export function formatMappedColumn(
  { columnProfiles, settings }: ImportDraft,
  field: ImportField,
): string {
  const columnIndex = settings.columns[field];
  return columnIndex === undefined
    ? "None"
    : formatColumnName(columnProfiles[columnIndex]);
}
