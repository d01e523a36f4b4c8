import type { ExportFile } from "@sheetwright/core/documents/exportFile";
import type { PrintDocument } from "@sheetwright/core/documents/printDocument";

/** Hands documents and files to the system. It needs no network, and a cancelled dialog resolves normally. */
export interface Exporter {
  /** Resolves to the HTML that is printed, with its fonts. */
  renderHtml(document: PrintDocument): Promise<string>;
  printDocument(document: PrintDocument): Promise<void>;
  /** Opens the share sheet. The website opens the print dialog, which can save a PDF. */
  sharePdf(document: PrintDocument): Promise<void>;
  /** Opens the share sheet. The website downloads the file. */
  shareFile(file: ExportFile): Promise<void>;
}
