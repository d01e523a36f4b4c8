import { expect, test } from "@playwright/test";
import {
  addPart,
  getField,
  getPartRow,
  selectTab,
  selectUnit,
  tapButton,
  tapKeys,
} from "./support/editorSteps";
import { createProject, startAsGuest } from "./support/projectSteps";
import { swipeLeft } from "./support/touchSteps";

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await createProject(page);
  await selectTab(page, "Parts");
});

test('a length of 12 3/8 inches is stored as 314.325 mm and shown as 12 3/8"', async ({
  page,
}) => {
  await selectUnit(page, "in");
  await tapButton(page, "Add part");
  await tapKeys(page, ["1", "2", "3/8", "Next", "1", "0", "Next", "Add"]);
  await tapButton(page, "Done");
  await expect(getPartRow(page, "A")).toContainText('12 3/8"');

  await page.reload();
  await selectTab(page, "Parts");
  await selectUnit(page, "mm");
  await expect(getPartRow(page, "A")).toContainText("314.325");
});

test("a hardware keyboard enters parts with Tab and Enter", async ({
  page,
}) => {
  await tapButton(page, "Add part");

  for (const [length, width] of [
    ["720", "560"],
    ["564", "90"],
  ]) {
    await expect(getField(page, "Length")).toBeFocused();
    for (const key of [...length, "Tab", ...width, "Tab", "2", "Enter"]) {
      await page.keyboard.press(key);
    }
    await expect(page.getByText(`Added ${length} × ${width} mm`)).toBeVisible();
  }
});

test("the keypad leaves the focus in the field", async ({ page }) => {
  await tapButton(page, "Add part");

  await tapKeys(page, ["6", "Next", "4"]);
  await page.keyboard.type("5");
  await tapKeys(page, "0");

  await expect(getField(page, "Width")).toHaveValue("450");
});

test("typing replaces the value of a tapped field", async ({ page }) => {
  await addPart(page, { length: "600", width: "400" });
  await getPartRow(page, "A").tap();

  await getField(page, "Width").tap();
  await page.keyboard.type("350");

  await expect(getField(page, "Width")).toHaveValue("350");
});

test("a swipe with the mouse does not open the part", async ({ page }) => {
  await addPart(page, { length: "600", width: "400" });

  await swipeLeft(getPartRow(page, "A"));
  await tapButton(page, "Hide actions");

  await expect(page.getByText("Edit part A")).toBeHidden();
});

test("a swipe reveals Delete", async ({ page }) => {
  await addPart(page, { length: "600", width: "400" });

  await swipeLeft(getPartRow(page, "A"));
  await tapButton(page, "Delete");

  await expect(page.getByText("List your parts")).toBeVisible();
});

test("a newly selected tab has the selected text color", async ({ page }) => {
  await selectTab(page, "Settings");

  await expect(
    page.getByRole("tab", { name: "Settings" }).getByText("Settings"),
  ).toHaveCSS("color", "rgb(245, 244, 239)");
});

test("parts that are entered while the workspace is locked survive a reload", async ({
  page,
}) => {
  await tapButton(page, "Add part");
  await page.evaluate(() => {
    void navigator.locks.request("guest", () => new Promise(() => undefined));
  });
  for (const length of "78") await tapKeys(page, [length, "Next", "5", "Add"]);

  await page.reload();

  await selectTab(page, "Parts");
  await expect(getPartRow(page, "B")).toBeVisible();
});

test("the browser asks before a reload discards a typed size", async ({
  page,
}) => {
  await tapButton(page, "Add part");
  await tapKeys(page, "720");
  const dialogPromise = page.waitForEvent("dialog");

  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await dialogPromise).dismiss();

  await expect(getField(page, "Length")).toHaveValue("720");
});
