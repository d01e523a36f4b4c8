import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import {
  LABEL_STOCKS,
  listLabelBoxes,
} from "@sheetwright/core/labels/labelStocks";
import jsQR from "jsqr";
import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { continueWithEmail, signIn } from "./support/accountSteps";
import { tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { buyPlan } from "./support/planSteps";
import { printToPdf, readPageTexts } from "./support/printSteps";
import { openSampleKitchen, startAsGuest } from "./support/projectSteps";

/** 203 dpi, the resolution of the coarsest label printers. */
const RASTER_SCALE = 203 / 72;

interface CanvasFactory {
  create: (
    width: number,
    height: number,
  ) => { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

/** Rasterizes the first label of an Avery L7160 page and returns the text of its QR code. */
async function decodeFirstLabel(pdf: PDFDocumentProxy): Promise<string> {
  const { x, y, w, h } = listLabelBoxes(LABEL_STOCKS.averyL7160, {
    x: 0,
    y: 0,
  })[0];
  const [width, height] = [w, h].map((side) => Math.round(side * RASTER_SCALE));
  const { canvas, context } = (pdf.canvasFactory as CanvasFactory).create(
    width,
    height,
  );
  const pdfPage = await pdf.getPage(1);
  const viewport = pdfPage.getViewport({
    scale: RASTER_SCALE,
    offsetX: -x * RASTER_SCALE,
    offsetY: -y * RASTER_SCALE,
  });
  await pdfPage.render({ canvas, viewport }).promise;
  return (
    jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ??
    ""
  );
}

function getFirstLabel(page: Page): Locator {
  return page.getByRole("img", { name: /^Label: / }).first();
}

/** Returns the title that Result gives the part of the first previewed label. */
async function readFirstPartTitle(page: Page): Promise<string> {
  const labelText = await getFirstLabel(page).getAttribute("aria-label");
  const [, partCode, partName] = labelText?.split(/[:,] /) ?? [];
  return `${partCode} · ${partName}`;
}

// The stand-in camera shows a screenshot, whose QR code needs a phone's resolution.
test.use({ deviceScaleFactor: 3 });

test("a PDF has the watermark on Free and none on Pro", async ({ page }) => {
  await signIn(page);
  await openSampleKitchen(page);
  await tapButton(page, "Export");

  const freeTexts = await readPageTexts(
    await printToPdf(page, /^Cutting report/),
  );
  await tapButton(page, "See plans");
  await buyPlan(page);
  const proTexts = await readPageTexts(
    await printToPdf(page, /^Cutting report/),
  );

  expect(freeTexts).toEqual(
    Array(5).fill(expect.stringContaining("Sheetwright Free")),
  );
  expect(proTexts.at(-1)).toMatch(/Sample kitchen.*Sheet 4 of 4.*Page 5 of 5/);
  expect(proTexts.join()).not.toContain("Sheetwright Free");
  // A private-use character cannot be searched or copied.
  expect(proTexts.join()).not.toMatch(/\p{Co}/u);
});

test("a printed QR code opens its part on another device after sign-in", async ({
  page,
  secondPage,
}) => {
  const email = await signIn(page);
  await openSampleKitchen(page);
  await expect(page.getByText(/^Run 1 · /)).toBeVisible();
  await tapButton(page, "Export");
  await tapButton(page, /^Part labels/);
  await tapButton(page, "Sheet 3");
  await tapButton(page, /^Label type/);
  await page.getByRole("radio", { name: "Avery L7160" }).tap();
  const partTitle = await readFirstPartTitle(page);

  await secondPage.goto(
    await decodeFirstLabel(await printToPdf(page, "Print")),
  );
  await continueWithEmail(secondPage, email);

  await expect(
    secondPage.getByRole("dialog", { name: partTitle }),
  ).toBeVisible();
  await tapButton(secondPage, "Done");
  await expect(
    secondPage.getByRole("tab", { name: /^Sheet 3/, selected: true }),
  ).toBeVisible();
});

test("the website downloads the part list", async ({ page }) => {
  await startAsGuest(page);
  await openSampleKitchen(page);
  await tapButton(page, "Export");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, /^Part list/),
  ]);

  expect(download.suggestedFilename()).toMatch(
    /^Sample kitchen \w{4} parts\.csv$/,
  );
  expect(await readFile(await download.path(), "utf8")).toContain(
    "A,Base side,",
  );
});

/** Runs in the page. Replaces the camera with a stream that shows `imageUrl`. */
function installCamera(imageUrl: string): void {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = Object.assign(new Image(), { src: imageUrl });
    await image.decode();
    const canvas = Object.assign(document.createElement("canvas"), {
      width: image.width,
      height: image.height,
    });
    setInterval(() => canvas.getContext("2d")?.drawImage(image, 0, 0), 100);
    return canvas.captureStream();
  };
}

test("Scan label opens the part in front of the camera", async ({ page }) => {
  await startAsGuest(page);
  await openSampleKitchen(page);
  await tapButton(page, "Export");
  await tapButton(page, /^Part labels/);
  await expect(page.getByRole("dialog")).toBeHidden();
  const partTitle = await readFirstPartTitle(page);
  const picture = await getFirstLabel(page).screenshot();
  await page.addInitScript(
    installCamera,
    `data:image/png;base64,${picture.toString("base64")}`,
  );

  await page.goto("/scan");

  await expect(page.getByRole("dialog", { name: partTitle })).toBeVisible();
});

test("the Export sheet stays open on rotation", async ({ page }) => {
  await startAsGuest(page);
  await openSampleKitchen(page);
  await tapButton(page, "Export");

  await page.setViewportSize({ width: 844, height: 390 });
  // Result has no Share button in landscape.
  await page.getByText("Share", { exact: true }).waitFor({ state: "detached" });

  await expect(page.getByRole("dialog")).toBeVisible();
});
