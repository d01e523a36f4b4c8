import { runInSlices } from "@sheetwright/core/documents/resumable";
import { detectSettings } from "@sheetwright/core/import/detectSettings";
import type { ImportSettings } from "@sheetwright/core/import/importSettings";
import type { Workbook } from "@sheetwright/core/import/workbook";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { loadWorkbookReader } from "./loadWorkbookReader";

export interface ImportSource {
  /** Null for pasted rows. */
  fileName: string | null;
  readContent(): Promise<Uint8Array | string>;
  /** Overrides the detected text encoding. */
  encoding?: string;
}

export interface LoadedPartList {
  fileName: string | null;
  content: Uint8Array | string;
  workbook: Workbook;
  detectedSettings: ImportSettings;
}

/** Reads `source` and detects its settings. Rejects with an `ImportError` for a refused file. */
export async function loadPartList(
  source: ImportSource,
  projectUnit: LengthUnit,
): Promise<LoadedPartList> {
  const content = await source.readContent();
  const readWorkbook = await loadWorkbookReader();
  const workbook = await runInSlices(readWorkbook(content, source.encoding));
  return {
    fileName: source.fileName,
    content,
    workbook,
    detectedSettings: detectSettings(workbook, projectUnit),
  };
}
