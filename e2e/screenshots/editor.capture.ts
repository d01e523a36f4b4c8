import type { Page } from "@playwright/test";
import type { Entitlement } from "@sheetwright/core/plans/entitlement";
import {
  createPart,
  createProjectInputs,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createKitchen } from "../../dev/server/teamProjects";
import { TEST_LOGINS } from "../../dev/server/testLogins";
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
  navigateBack,
  startAsGuest,
} from "../support/projectSteps";
import { calculateLayout } from "../support/resultSteps";
import { swipeLeft } from "../support/touchSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { overrideEntitlement, suspendRequests } from "./support/networkSteps";
import { createLargeProject } from "./support/projects";
import { getEditorUrl, openEditor, seedGuest } from "./support/seedSteps";

test("imported parts without sheets", async ({ page }) => {
  await openEditor(page, { ...createKitchen(), sheets: [] });
  await selectTab(page, "Sheets");
  await captureMainScreen(page, "editor-missing-sheets", "need a sheet");
});

test("a grain lock on a sheet without grain", async ({ page }) => {
  await openEditor(
    page,
    createProjectInputs({ parts: [createPart({ grainLocked: true })] }),
  );
  await captureMainScreen(page, "editor-no-grain", "has no grain");
});

test("the tabs and their forms", async ({ page }) => {
  await openEditor(page, createKitchen());
  await captureMainScreen(page, "editor-parts", "Base side");
  await swipeLeft(getPartRow(page, "C"));
  await captureState(page, "editor-row-swiped", "Duplicate");
  await selectTab(page, "Settings");
  await captureMainScreen(page, "editor-settings");
  await page.getByRole("radio", { name: /^Nested/ }).tap();
  await captureState(page, "editor-pro-lock", "Sign in to get Pro");
  await tapButton(page, "Close");
  await selectTab(page, "Sheets");
  await captureMainScreen(page, "editor-sheets");
  await tapButton(page, /^Oak veneer ply/);
  await captureState(page, "editor-sheet-form");
  await page.reload();
  await getPartRow(page, "C").tap();
  await captureState(page, "editor-edit-part");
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

test.describe("the plan's limits", () => {
  async function openKitchen(
    page: Page,
    entitlement: Partial<Entitlement>,
  ): Promise<void> {
    await overrideEntitlement(page, entitlement);
    await page.reload();
    await getProjectRow(page, "Harlow kitchen").tap();
  }

  test.beforeEach(({ page }) =>
    seedGuest(page, { projects: [createKitchen()] }),
  );

  test("no quota", async ({ page }) => {
    await signIn(page);
    await openKitchen(page, { monthlyCalcCount: 3 });
    await captureState(page, "editor-no-quota", "0 of 3 left");
  });

  test("an unverified quota", async ({ page }) => {
    await signIn(page);
    await openKitchen(page, { calcMonth: "2020-01" });
    await suspendRequests(page, "/quota/consume");
    await suspendRequests(page, "/runs");
    await calculateLayout(page);
    await navigateBack(page);
    await tapButton(page, "Calculate");
    await captureState(page, "editor-verify-plan", "Connect to verify");
  });

  test("fair use", async ({ page }) => {
    await signIn(page, TEST_LOGINS.proApi.email);
    await openKitchen(page, { dailyCalcCount: 500 });
    await tapButton(page, "Calculate");
    await captureState(page, "editor-fair-use", "Starting in");
  });
});
