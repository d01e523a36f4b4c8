import type { readWorkbook } from "@sheetwright/core/import/readWorkbook";
import { ReaderLoadError } from "../readerLoadError";

/** The dynamic import keeps the parsing libraries out of the app's start-up. */
export async function loadWorkbookReader(): Promise<typeof readWorkbook> {
  try {
    const reader = await import("@sheetwright/core/import/readWorkbook");
    return reader.readWorkbook;
  } catch (error) {
    throw new ReaderLoadError(error);
  }
}
