import {
  type ExportFile,
  type FileFormat,
  formatFileName,
  MIME_TYPES,
} from "@sheetwright/core/documents/exportFile";
import {
  type DocumentFont,
  type RenderedDocument,
  renderDocumentHtml,
} from "@sheetwright/core/documents/printDocument";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import {
  type FilePrintOptions,
  Orientation,
  printAsync,
  printToFileAsync,
} from "expo-print";
import { shareAsync } from "expo-sharing";
import { z } from "zod";
import { FONT_ASSETS } from "@/lib/fontAssets";
import type { Exporter } from "./exporter";

/** iOS rejects with this error when the user closes the print dialog. */
const printCancellationSchema = z.object({
  code: z.literal("ERR_PRINT_INCOMPLETE"),
});

function loadFonts(): Promise<DocumentFont[]> {
  return Promise.all(
    FONT_ASSETS.map(async ({ weight, source }) => {
      const { localUri, uri } = await Asset.fromModule(source).downloadAsync();
      const base64 = await new File(localUri ?? uri).base64();
      return { weight, url: `data:font/ttf;base64,${base64}` };
    }),
  );
}

async function renderHtml(document: RenderedDocument): Promise<string> {
  return renderDocumentHtml(document, await loadFonts());
}

async function buildPrintOptions(
  document: RenderedDocument,
): Promise<FilePrintOptions> {
  return {
    html: await renderHtml(document),
    ...document.pageSize,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  };
}

async function printDocument(
  document: RenderedDocument,
  signal: AbortSignal,
): Promise<void> {
  const { width, height } = document.pageSize;
  const orientation =
    width > height ? Orientation.landscape : Orientation.portrait;
  const options = await buildPrintOptions(document);
  if (signal.aborted) return;
  try {
    await printAsync({ ...options, orientation });
  } catch (error) {
    if (!printCancellationSchema.safeParse(error).success) throw error;
  }
}

function openShareSheet(file: File, format: FileFormat): Promise<void> {
  return shareAsync(file.uri, {
    mimeType: MIME_TYPES[format],
    dialogTitle: file.name,
  });
}

async function sharePdf(
  document: RenderedDocument,
  signal: AbortSignal,
): Promise<void> {
  const { uri } = await printToFileAsync(await buildPrintOptions(document));
  const file = new File(Paths.cache, formatFileName(document.title, "pdf"));
  await new File(uri).move(file, { overwrite: true });
  if (!signal.aborted) await openShareSheet(file, "pdf");
}

async function shareFile({ name, format, bytes }: ExportFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await openShareSheet(file, format);
}

export const deviceExporter: Exporter = {
  renderHtml,
  printDocument,
  sharePdf,
  shareFile,
};
