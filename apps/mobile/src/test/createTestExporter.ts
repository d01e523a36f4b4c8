import { renderDocumentHtml } from "@sheetwright/core/documents/printDocument";
import type { Exporter } from "@/platform/exporter/exporter";

/** Returns an exporter that records its calls and opens no dialog. */
export function createTestExporter(): jest.Mocked<Exporter> {
  return {
    renderHtml: jest.fn(async (document) => renderDocumentHtml(document, [])),
    printDocument: jest.fn(),
    sharePdf: jest.fn(),
    shareFile: jest.fn(),
  };
}
