import type { ExportFile } from "@sheetwright/core/documents/exportFile";
import type { RenderedDocument } from "@sheetwright/core/documents/printDocument";

/**
 * Hands documents and files to the system. It needs no network, a cancelled dialog
 * resolves normally, and no dialog opens once `signal` has aborted.
 */
export interface Exporter {
  /** Resolves to the HTML that is printed, with its fonts. */
  renderHtml(document: RenderedDocument): Promise<string>;
  printDocument(document: RenderedDocument, signal: AbortSignal): Promise<void>;
  /** Opens the share sheet. The website opens the print dialog, which can save a PDF. */
  sharePdf(document: RenderedDocument, signal: AbortSignal): Promise<void>;
  /** Opens the share sheet. The website downloads the file. */
  shareFile(file: ExportFile): Promise<void>;
}
