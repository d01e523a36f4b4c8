import type { readWorkbook } from "@sheetwright/core/import/readWorkbook";

/** The dynamic import keeps the parsing libraries out of the app's start-up. */
export async function loadWorkbookReader(): Promise<typeof readWorkbook> {
  const reader = await import("@sheetwright/core/import/readWorkbook");
  return reader.readWorkbook;
}
