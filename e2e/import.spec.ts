import { expect, type Page, test } from "@playwright/test";
import {
  getField,
  getPartRow,
  selectTab,
  tapButton,
} from "./support/editorSteps";
import { chooseFile } from "./support/importSteps";
import { createProject, startAsGuest } from "./support/projectSteps";

const FIXTURES_DIRECTORY = "packages/core/src/import/fixtures";

async function copyRows(page: Page) {
  await page.evaluate(
    'navigator.clipboard.writeText("Door\\t28\\t15 1/2\\t3\\nRail\\t22\\t3 1/2\\t6")',
  );
}

async function importLongList(page: Page) {
  const text = `Name,Length,Width,Qty${"\nDoor,716,396,1".repeat(5_000)}`;
  await tapButton(page, "Import a part list");
  await chooseFile(page, {
    name: "Hotel.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
  await tapButton(page, "Add 5,000 parts");
  await expect(getPartRow(page, "A")).toBeVisible();
}

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(({ page }) => startAsGuest(page));

test("a workbook becomes a project that calculates", async ({ page }) => {
  await tapButton(page, "Import a part list");
  await chooseFile(page, `${FIXTURES_DIRECTORY}/22-title-formulas-total.xlsx`);
  await tapButton(page, "Match");
  await tapButton(page, /^Chipboard/);
  await tapButton(page, "Add 9 parts");

  await tapButton(page, /^Calculate/);

  await expect(page).toHaveURL(/\/runs\//, { timeout: 30_000 });
});

test("Paste rows previews the clipboard", async ({ page }) => {
  await copyRows(page);
  await tapButton(page, "Import a part list");

  await tapButton(page, "Paste rows");

  await expect(page.getByRole("button", { name: "Add 9 parts" })).toBeEnabled();
});

test("Reload recovers from a missing reader bundle", async ({ page }) => {
  const bundlePattern = "**/readWorkbook-*.js";
  await page.route(bundlePattern, (route) => route.fulfill({ status: 404 }));
  await copyRows(page);
  await tapButton(page, "Import a part list");
  await tapButton(page, "Paste rows");
  await page.getByText("Reload to import").waitFor();
  await page.unroute(bundlePattern);

  await Promise.all([page.waitForEvent("load"), tapButton(page, "Reload")]);
  await tapButton(page, "Paste rows");

  await expect(page.getByRole("button", { name: "Add 9 parts" })).toBeEnabled();
});

test("rows pasted into the part form open Import", async ({ page }) => {
  await copyRows(page);
  await createProject(page);
  await selectTab(page, "Parts");
  await tapButton(page, "Add part");

  await getField(page, "Length").press("ControlOrMeta+v");

  await expect(page.getByRole("button", { name: "Add 9 parts" })).toBeEnabled();
});

test("the Parts tab renders only the visible rows of 5,000", async ({
  page,
}) => {
  await importLongList(page);

  expect(await getPartRow(page, "[A-Z]+").count()).toBeLessThan(100);
});

test("a covered Parts tab renders no further rows", async ({ page }) => {
  await importLongList(page);

  await tapButton(page, "Import");

  // A trial tap waits until the covering screen has settled.
  await page
    .getByRole("button", { name: "Choose a file" })
    .tap({ trial: true });
  expect(await page.getByLabel(/^Part [A-Z]+,/).count()).toBeLessThan(100);
});
