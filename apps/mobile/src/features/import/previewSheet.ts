import type { ImportField } from "@sheetwright/core/import/importSettings";
import type { ImportRow } from "@sheetwright/core/import/parseRows";

/** A sheet that opens over the preview. */
export type PreviewSheet =
  | { type: "source" | "fileSettings" | "columns" | "materials" | "bands" }
  | { type: "column"; field: ImportField }
  | { type: "row"; row: ImportRow };
