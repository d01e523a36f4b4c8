import { createProjectInputs } from "@sheetwright/core/test/factories";
import { createStripContent } from "@sheetwright/core/test/workshopFactories";
import { createKitchen } from "../../dev/server/teamProjects";
import {
  createEmail,
  inviteMember,
  joinWorkspace,
  signIn,
} from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { openDrawerEntry, openSampleKitchen } from "../support/projectSteps";
import { finishSheet, markCut } from "../support/workshopSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { createLargeProject } from "./support/projects";
import { openResult } from "./support/seedSteps";

test("the steps of a sheet", async ({ page }) => {
  await openResult(page, createKitchen());
  await tapButton(page, "Workshop");
  await captureState(page, "workshop-trim", "Edge trim");
  for (let index = 0; index < 4; index++) await markCut(page);
  await captureState(page, "workshop-strip", "Move the fence");
  for (let index = 0; index < 4; index++) await markCut(page);
  await captureMainScreen(page, "workshop");
  await page
    .getByRole("img", { name: "Sheet 1 at cut 9" })
    .dblclick({ position: { x: 190, y: 400 } });
  await captureState(page, "workshop-zoomed");
  await tapButton(page, /^Sheet 1 of/);
  await captureState(page, "workshop-cut-list");
  await page.keyboard.press("Escape");
  await tapButton(page, "Recut");
  await captureState(page, "workshop-spoiled-part");
  await page
    .getByRole("button", { name: /^A Base side/ })
    .first()
    .tap();
  await captureState(page, "workshop-recut", "New sheet");
});

test("long names and inch fractions", async ({ page }) => {
  await openResult(page, createLargeProject());
  await tapButton(page, "Workshop");
  for (let index = 0; index < 6; index++) await markCut(page);
  await captureMainScreen(page, "workshop-long");
});

test("the end of a sheet and of the job", async ({ page }) => {
  await openResult(page, createProjectInputs(), {
    content: createStripContent({ sheetCount: 2 }),
  });
  await tapButton(page, "Workshop");
  for (let index = 0; index < 6; index++) await markCut(page);
  await captureState(page, "workshop-same-fence", "Same as last cut");
  await markCut(page);
  await captureState(page, "workshop-sheet-finished", "Next sheet");
  await tapButton(page, "Next sheet");
  await captureState(page, "workshop-next-sheet");
  await finishSheet(page);
  await captureState(page, "workshop-job-finished", "Job finished");
  await tapButton(page, "Close");
  await captureState(page, "result-completed", "Completed");
});

test("with a teammate", async ({ page, secondPage }) => {
  const [, memberEmail] = await Promise.all([
    signIn(page),
    signIn(secondPage, createEmail("tom")),
  ]);
  await joinWorkspace(secondPage, await inviteMember(page, memberEmail));
  await openDrawerEntry(page, "Projects");
  await openSampleKitchen(page);
  await page.getByText("Run 1 · guillotine").waitFor();
  await tapButton(page, "Workshop");
  await page.waitForURL(/workshop$/);
  await secondPage.goto(page.url());
  await markCut(secondPage);
  await captureState(page, "workshop-teammate", "marked by Tom");
  await page.context().setOffline(true);
  await markCut(page);
  await captureState(page, "workshop-offline", "Offline");
});
