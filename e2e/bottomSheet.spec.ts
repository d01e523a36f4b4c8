import { expect, test } from "@playwright/test";
import {
  addPart,
  addSheet,
  getPartRow,
  tapButton,
} from "./support/editorSteps";
import { startAsGuest } from "./support/projectSteps";
import { getCenter } from "./support/touchSteps";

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

test("a double tap on Save does not press Calculate below the sheet", async ({
  page,
}) => {
  await page.clock.install();
  await tapButton(page, "Create project");
  await addSheet(page);
  await addPart(page, { length: "600", width: "400" });
  const editorUrl = page.url();
  await getPartRow(page, "A").tap();
  const saveKey = page.getByRole("button", { name: "Save" });
  await saveKey.tap({ trial: true });
  const { x, y } = await getCenter(saveKey);
  // The paused clock keeps the second tap within the double-tap interval.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x, y);
  await expect(page.getByRole("button", { name: "Calculate" })).toBeVisible();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await expect(page.getByLabel("Keypad")).toHaveCount(0);
  await expect(page).toHaveURL(editorUrl);
});
