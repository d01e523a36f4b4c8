import { expect, test } from "@playwright/test";
import { startAsGuest } from "./support/projectSteps";

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await page.getByRole("button", { name: "New project" }).tap();
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("a tap on the backdrop closes a bottom sheet", async ({ page }) => {
  await page.getByRole("button", { name: "Dismiss" }).tap();

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("Escape closes a bottom sheet while its field has focus", async ({
  page,
}) => {
  await page.getByRole("textbox").press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
});
