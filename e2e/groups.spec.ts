import { expect, test } from "@playwright/test";
import { getField, getPartRow, tapButton } from "./support/editorSteps";
import {
  navigateBack,
  openSampleKitchen,
  startAsGuest,
} from "./support/projectSteps";

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await openSampleKitchen(page);
  await navigateBack(page);
  await tapButton(page, "Project options");
  await tapButton(page, /^Select parts/);
  await page.getByRole("checkbox", { name: /^Part A,/ }).tap();
  await page.getByRole("checkbox", { name: /^Part B,/ }).tap();
});

test("selected parts become a group that can be duplicated", async ({
  page,
}) => {
  await tapButton(page, "Group");
  await getField(page, "Cabinet or room").fill("Base 1");
  await tapButton(page, "Save");
  await tapButton(page, "Done");
  await tapButton(page, "By group");

  await page.getByRole("button", { name: "Options for Base 1" }).last().tap();
  await tapButton(page, /^Duplicate Copies/);
  await tapButton(page, "Duplicate");

  await expect(page.getByRole("heading", { name: "Base 2" })).toBeVisible();
  await expect(getPartRow(page, "M")).toContainText("Base side");
});

test("Undo restores deleted parts", async ({ page }) => {
  await tapButton(page, "Delete");
  await expect(page.getByText(/^36 parts/)).toBeVisible();

  await tapButton(page, "Undo");

  await expect(page.getByText("45 parts · 2 materials").last()).toBeVisible();
});
