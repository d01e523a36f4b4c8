import { expect, type Page } from "@playwright/test";
import { signIn } from "./support/accountSteps";
import { tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { printToPdf, readPageTexts } from "./support/printSteps";
import { openSampleKitchen } from "./support/projectSteps";

const CUSTOMER = `<script>"Анна" & Tom`;

async function openQuote(page: Page): Promise<void> {
  await openSampleKitchen(page);
  await tapButton(page, "Quote");
  await page.getByRole("textbox", { name: "Customer" }).fill(CUSTOMER);
}

test("the quote PDF has the selling prices, and neither cost nor margin", async ({
  page,
}) => {
  const privateFigures = /86\.00|572\.93|143\.23|25%/;
  await signIn(page);
  await openQuote(page);
  await tapButton(page, /^Labour/);
  await page.getByRole("textbox", { name: "Quantity" }).fill("6");
  await tapButton(page, "Save");
  await expect(
    page.getByText(privateFigures).filter({ visible: true }),
  ).toHaveCount(4);

  await tapButton(page, "Preview PDF");
  await expect(page.getByTitle("Quote PDF")).toBeVisible();
  const [text] = await readPageTexts(await printToPdf(page, "Share PDF"));

  expect(text).toContain(CUSTOMER);
  expect(text).toMatch(/107\.50.*322\.50.*Total.*716\.16/);
  expect(text).not.toMatch(privateFigures);
});

test("a saved quote opens beside its PDF on a desktop", async ({
  page,
  secondPage,
}) => {
  const email = await signIn(page);
  await openQuote(page);
  const upload = page.waitForResponse("/quotes");
  await tapButton(page, "Preview PDF");
  await upload;

  await signIn(secondPage, email);
  await secondPage.setViewportSize({ width: 1100, height: 800 });
  await secondPage.goto(page.url());

  await expect(
    secondPage.getByRole("textbox", { name: "Customer" }),
  ).toHaveValue(CUSTOMER);
  await expect(
    secondPage.getByTitle("Quote PDF").contentFrame().getByText(CUSTOMER),
  ).toBeVisible();
});
