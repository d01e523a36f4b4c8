import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createKitchen } from "../../dev/server/teamProjects";
import { signIn } from "../support/accountSteps";
import {
  getPartRow,
  selectTab,
  tapButton,
  tapKeys,
} from "../support/editorSteps";
import { test } from "../support/fixtures";
import {
  createProject,
  getProjectRow,
  startAsGuest,
} from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { overrideEntitlement } from "./support/networkSteps";
import { createLargeProject } from "./support/projects";
import { getEditorUrl, openEditor, seedGuest } from "./support/seedSteps";

test("the tabs and their forms", async ({ page }) => {
  await openEditor(page, createKitchen());
  await captureMainScreen(page, "editor-parts", "Base side");
  await selectTab(page, "Settings");
  await captureMainScreen(page, "editor-settings");
  await selectTab(page, "Sheets");
  await captureMainScreen(page, "editor-sheets");
  await tapButton(page, /^Oak veneer ply/);
  await captureMainScreen(page, "editor-sheet-form");
  await page.reload();
  await getPartRow(page, "C").tap();
  await captureMainScreen(page, "editor-edit-part");
  await page.reload();
  await tapButton(page, "Project options");
  await captureState(page, "editor-menu");
  await tapButton(page, /^Select parts/);
  await page.getByRole("checkbox", { name: /^Part D,/ }).tap();
  await captureState(page, "editor-selection");
  await tapButton(page, "Match grain");
  await captureState(page, "editor-match-grain");
});

test("long names and inch fractions", async ({ page }) => {
  await openEditor(page, createLargeProject());
  await captureMainScreen(page, "editor-long-parts", "Drawer front");
  await selectTab(page, "Sheets");
  await captureState(page, "editor-long-sheets");
  await selectTab(page, "Parts");
  await tapButton(page, "Add part");
  await tapKeys(page, ["3", "5", "1/4", "Next", "1", "2", "3/8"]);
  await captureMainScreen(page, "editor-add-part");
});

test("an empty project", async ({ page }) => {
  await startAsGuest(page);
  await createProject(page);
  await captureState(page, "editor-no-sheets");
  await selectTab(page, "Parts");
  await captureState(page, "editor-no-parts", "List your parts");
  await tapButton(page, "Add part");
  await tapKeys(page, ["0", "Add"]);
  await captureState(page, "editor-invalid-field");
});

test("parts that cannot be cut", async ({ page }) => {
  const inputs = createKitchen();
  const run = createUnsavedRun(inputs);
  inputs.parts[0].lengthMm = 2450;
  inputs.parts[1].material = "Walnut";
  await seedGuest(page, { projects: [inputs], runs: [run] });
  await page.goto(getEditorUrl(inputs));
  await captureState(page, "editor-does-not-fit", "changed since run 1");
  await page.getByText("Add its sheet").scrollIntoViewIfNeeded();
  await captureState(page, "editor-material-without-sheet");
});

for (const [stateName, entitlement, expectedText] of [
  ["no-quota", { monthlyCalcCount: 3 }, "3 free calculations"],
  ["fair-use", { dailyCalcCount: 500 }, "Starting in"],
] as const) {
  test(stateName, async ({ page }) => {
    await seedGuest(page, { projects: [createKitchen()] });
    await signIn(page);
    await overrideEntitlement(page, entitlement);
    await page.reload();
    await getProjectRow(page, "Harlow kitchen").tap();
    await captureState(page, `editor-${stateName}`, expectedText);
  });
}
