import { createKitchen } from "../../dev/server/teamProjects";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { captureMainScreen, captureState } from "./support/capture";
import { createSlowProject } from "./support/projects";
import { getEditorUrl, openEditor, seedGuest } from "./support/seedSteps";
import { stubEmptySearch, throttleSearch } from "./support/solverSteps";

test("no layout yet, then cancelled", async ({ page }) => {
  await openEditor(page, createKitchen());
  await stubEmptySearch(page);
  await tapButton(page, "Calculate");
  await captureState(page, "calculating-no-layout", "Placing the parts");
  await tapButton(page, "Close");
  await captureState(page, "calculating-cancelled");
});

test("improving, then stopped", async ({ page }) => {
  await openEditor(page, createSlowProject());
  await tapButton(page, "Calculate");
  await page.getByText("Best so far").waitFor();
  await throttleSearch(page);
  await captureMainScreen(page, "calculating-improving", "Best so far");
  await tapButton(page, "Stop and use this");
  await captureState(page, "result-stopped-early", "Stopped early");
});

test("not enough stock", async ({ page }) => {
  const inputs = createSlowProject(20);
  await seedGuest(page, { projects: [inputs] });
  await page.goto(`${getEditorUrl(inputs)}/calculating`);
  await page.getByText("Best so far").waitFor();
  await throttleSearch(page);
  await captureState(page, "calculating-not-enough-stock", "Not enough stock");
});
