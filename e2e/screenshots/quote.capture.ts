import { createKitchen } from "../../dev/server/teamProjects";
import { getField, tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { captureMainScreen, captureState } from "./support/capture";
import { createLargeProject } from "./support/projects";
import { openResult } from "./support/seedSteps";

test("the form and its PDF", async ({ page }) => {
  await openResult(page, createKitchen());
  await tapButton(page, "Quote");
  await getField(page, "Customer").fill("Anna and Tom Harlow");
  await getField(page, "Customer").blur();
  await captureMainScreen(page, "quote");
  await tapButton(page, "Preview PDF");
  await captureState(page, "quote-preview", "Share PDF");
  // The browser's exporter prints from a frame that it appends to the body.
  await page.evaluate(
    "document.body.append = () => { throw new Error('Printing failed') }; null",
  );
  await tapButton(page, "Share PDF");
  await captureState(page, "quote-failed", "Try again");
  await page.evaluate("document.body.append = () => {}; null");
  await tapButton(page, "Try again");
  await captureState(page, "quote-creating-pdf");
});

test("after a change of currency", async ({ page }) => {
  await openResult(page, createKitchen());
  const quoteUrl = `${page.url()}/quote`;
  await page.goto("/account");
  await tapButton(page, /^Currency/);
  await page.getByText("Euro", { exact: true }).tap();
  await captureState(page, "currency-changed", "Prices are now in EUR");
  await tapButton(page, "OK");
  await page.getByRole("button", { name: /^Currency.*EUR/ }).waitFor();
  await page.goto(quoteUrl);
  await captureState(page, "quote-other-currency", "Priced in GBP");
});

test("missing prices", async ({ page }) => {
  const inputs = createLargeProject();
  inputs.sheets[0].pricePerSheet = null;
  await openResult(page, inputs);
  await tapButton(page, "Quote");
  await captureState(page, "quote-missing-prices", "Add price");
  await tapButton(page, "Add price");
  await captureState(page, "quote-line-form");
});
