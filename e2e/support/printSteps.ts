import type { Page } from "@playwright/test";
import {
  getDocument,
  type PDFDocumentProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { tapButton } from "./editorSteps";

/** Taps the button that prints a document, and renders the HTML that the app prints to a PDF. */
export async function printToPdf(
  page: Page,
  buttonName: string | RegExp,
): Promise<PDFDocumentProxy> {
  const frameAttachment = page.waitForEvent("frameattached");
  await tapButton(page, buttonName);
  await frameAttachment;
  const html = await page.locator("#print-frame").getAttribute("srcdoc");

  const printPage = await page.context().newPage();
  // The fonts load only on the app's origin.
  await printPage.route("/printed", (route) =>
    route.fulfill({ contentType: "text/html", body: html ?? "" }),
  );
  await printPage.goto("/printed");
  const bytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return getDocument({ data: new Uint8Array(bytes) }).promise;
}

export function readPageTexts(pdf: PDFDocumentProxy): Promise<string[]> {
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, pageIndex) => {
      const { items } = await (
        await pdf.getPage(pageIndex + 1)
      ).getTextContent();
      return items.map((item) => ("str" in item ? item.str : "")).join("");
    }),
  );
}
