import {
  type ExportFile,
  MIME_TYPES,
} from "@sheetwright/core/documents/exportFile";
import {
  type RenderedDocument,
  renderDocumentHtml,
} from "@sheetwright/core/documents/printDocument";
import { Asset } from "expo-asset";
import { FONT_ASSETS } from "@/lib/fontAssets";
import type { Exporter } from "./exporter";

const PRINT_FRAME_ID = "print-frame";
/** Browsers read a download's URL some time after the click. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function renderHtml(printedDocument: RenderedDocument): Promise<string> {
  const fonts = FONT_ASSETS.map(({ weight, source }) => ({
    weight,
    url: new URL(Asset.fromModule(source).uri, window.location.origin).href,
  }));
  return renderDocumentHtml(printedDocument, fonts);
}

/** The frame stays until the next print, because `print` can return while its dialog is open. */
async function printDocument(
  printedDocument: RenderedDocument,
  signal: AbortSignal,
): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = PRINT_FRAME_ID;
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  frame.srcdoc = await renderHtml(printedDocument);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const { contentWindow } = frame;
  if (!contentWindow) throw new Error("The print frame has no contentWindow");
  // A font that cannot be fetched offline leaves its text in the system font.
  await Promise.allSettled(
    [...contentWindow.document.fonts].map((font) => font.load()),
  );
  if (!signal.aborted) contentWindow.print();
}

async function downloadFile({
  name,
  format,
  bytes,
}: ExportFile): Promise<void> {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: MIME_TYPES[format] }),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const deviceExporter: Exporter = {
  renderHtml,
  printDocument,
  sharePdf: printDocument,
  shareFile: downloadFile,
};
