import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { createKitchen } from "../../dev/server/teamProjects";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { getDiagram } from "../support/resultSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { createLargeProject } from "./support/projects";
import { openResult } from "./support/seedSteps";

test("the kitchen", async ({ page }) => {
  await openResult(page, createKitchen());
  await captureMainScreen(page, "result", "Total yield");
  await getDiagram(page).tap({ position: { x: 80, y: 80 } });
  await captureState(page, "result-part-details", "Mark as spoiled");
  await page.keyboard.press("Escape");
  await tapButton(page, "Shopping list");
  await captureState(page, "result-shopping-list");
  await page.keyboard.press("Escape");
  await getDiagram(page).dblclick({ position: { x: 130, y: 60 } });
  await captureState(page, "result-zoomed");
  await page.getByRole("tab", { name: /^Sheet 3/ }).tap();
  await captureState(page, "result-third-sheet");
  await tapButton(page, "Keep offcuts");
  await page
    .getByRole("button", { name: /^Keep \d/ })
    .first()
    .tap();
  await tapButton(page, "Keep anyway");
  await captureState(page, "result-offcut-kept", "Kept as");
});

test("200 sheets at the time limit", async ({ page }) => {
  await openResult(page, createLargeProject(), { stopReason: "timeout" });
  await captureMainScreen(page, "result-time-limit", "20 s limit");
});

test("out of date", async ({ page }) => {
  await openResult(page, createKitchen(), { inputsHash: "outdated" });
  await captureState(page, "result-out-of-date", "Changed since run 1");
});

test("no prices and unplaced parts", async ({ page }) => {
  await openResult(
    page,
    createProjectInputs({
      sheets: [createSheet({ qty: 1, pricePerSheet: null })],
      parts: [createPart({ qty: 20 })],
    }),
  );
  await captureMainScreen(page, "result-no-prices", "No prices");
});
