import type { Page } from "@playwright/test";
import { createKitchen } from "../../dev/server/teamProjects";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { chooseFile } from "../support/importSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { openEditor } from "./support/seedSteps";

const HEADER = "Item;L;W;No.;Material";
const PART_ROWS = `
Base side;720;560;6;Oak veneer ply
Door;716;396;3;Oak veneer ply
Filler;tbc;60;2;Oak veneer ply
Rail;564;90;6;Oak veneer ply
Cornice;1200;80;0;Oak veneer ply
Base back;716;596;3;White MDF`;

function chooseCsvFile(page: Page, text: string): Promise<void> {
  return chooseFile(page, {
    name: "harlow-cutlist.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}

test.beforeEach(async ({ page }) => {
  await openEditor(page, createKitchen());
  await tapButton(page, "Import");
});

test("the preview", async ({ page }) => {
  await captureState(page, "import-start", "Choose a file");
  await chooseCsvFile(page, HEADER + PART_ROWS);
  await captureMainScreen(page, "import-red-rows", "will be skipped");
});

test("files with a problem", async ({ page }) => {
  for (const [stateName, text, expectedText] of [
    ["unreadable", "%PDF-1.7", "not a spreadsheet"],
    [
      "unmatched-column",
      "Name;Length;Span;Qty\nDoor;716;396;3",
      "Which column",
    ],
    [
      "no-valid-rows",
      "Name;Length;Width;Qty\nFiller;tbc;60;2",
      "No row can be imported",
    ],
    ["too-many-rows", HEADER + PART_ROWS.repeat(1000), "More than 5,000 rows"],
  ]) {
    await chooseCsvFile(page, text);
    await captureState(page, `import-${stateName}`, expectedText);
    await page.reload();
  }
});

test("a missing reader bundle", async ({ page }) => {
  await page.route("**/readWorkbook-*.js", (route) =>
    route.fulfill({ status: 404 }),
  );
  await page.reload();
  await chooseCsvFile(page, HEADER + PART_ROWS);
  await captureMainScreen(page, "import-reload", "Reload to import");
});

test("reading", async ({ page }) => {
  await page.evaluate(
    "Blob.prototype.arrayBuffer = () => new Promise(() => {}); null",
  );
  await chooseCsvFile(page, HEADER + PART_ROWS);
  await captureState(page, "import-reading", "Reading");
});
