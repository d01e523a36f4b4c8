import type { Page } from "@playwright/test";
import {
  createShelfInputs,
  createShelfRun,
} from "@sheetwright/core/test/recutFactories";
import { createKitchen } from "../../dev/server/teamProjects";
import { addPart, tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { signInAsPro } from "../support/planSteps";
import { navigateBack } from "../support/projectSteps";
import { waitForResult } from "../support/resultSteps";
import { markCut, startCuttingShelves } from "../support/workshopSteps";
import { captureMainScreen, captureWithLargeText } from "./support/capture";
import { openResult } from "./support/seedSteps";

/** Marks the first cut of a run of `sheetCount` sheets and taps Edit on its Result. */
async function editStartedRun(page: Page, sheetCount: number): Promise<void> {
  const inputs = createShelfInputs({ qty: sheetCount });
  await openResult(page, inputs, createShelfRun(inputs));
  await tapButton(page, "Workshop");
  await markCut(page);
  await tapButton(page, "Close");
  await tapButton(page, "Edit");
}

test("editing the unstarted sheets", async ({ page }) => {
  await editStartedRun(page, 3);
  await captureMainScreen(page, "layout-editor-unstarted", "Uncut sheet 1");
  await tapButton(page, "Move");
  await tapButton(page, /Shelf/);
  await tapButton(page, "Move further along the sheet");
  await tapButton(page, "Done");
  await captureMainScreen(
    page,
    "layout-editor-unstarted-changed",
    "Ready to save",
  );
  await tapButton(page, "Save");
  await captureMainScreen(page, "result-continuation", "The rest of run 1");
  await tapButton(page, "Open run 1");
  await captureMainScreen(page, "result-continued", "Continues in run");
  await page.goto("/");
  await captureMainScreen(page, "projects-continuation", "+2 sheets");
});

test("the editor after recalculating the rest", async ({ page }) => {
  await signInAsPro(page);
  await startCuttingShelves(page);
  await addPart(page, { length: "2000", width: "900", qty: "12" });
  await tapButton(page, "Calculate");
  await tapButton(page, "Recalculate the rest");
  await waitForResult(page);
  await navigateBack(page);
  await captureMainScreen(page, "editor-continuation", "+12 sheets ·");
});

test("editing when every sheet is started", async ({ page }) => {
  await editStartedRun(page, 1);
  await captureWithLargeText(page, "result-edit-copy", "Edit a copy");
});

test("a quote with a recut", async ({ page }) => {
  await openResult(page, createKitchen());
  await tapButton(page, "Workshop");
  await markCut(page);
  await tapButton(page, "Recut");
  await page
    .getByRole("button", { name: /^A Base side/ })
    .first()
    .tap();
  await page.getByRole("radio", { name: /^New sheet/ }).tap();
  await tapButton(page, "Start recut");
  await tapButton(page, "Close");
  await page.getByRole("heading", { name: "Cut 2" }).waitFor();
  await tapButton(page, "Close");
  await captureMainScreen(page, "result-with-recut", "1 recut");
  await tapButton(page, "Quote");
  await page
    .getByText("Labour", { exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureMainScreen(page, "quote-recuts", "Recuts not charged");
});
