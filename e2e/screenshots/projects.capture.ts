import { createProjectInputs } from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createTeamProjects } from "../../dev/server/teamProjects";
import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import {
  navigateBack,
  openDrawerEntry,
  openSampleKitchen,
  selectProjectOption,
  startAsGuest,
} from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { createLargeProject } from "./support/projects";
import { seedGuest } from "./support/seedSteps";

test("no projects", async ({ page }) => {
  await startAsGuest(page);
  await captureMainScreen(page, "projects-empty");
  await tapButton(page, "New project");
  await captureState(page, "projects-new", "Create project");
  await page.goto("/unknown");
  await captureState(page, "not-found", /projects/i);
});

test("the list", async ({ page }) => {
  const calculatedProjects = [createLargeProject(), ...createTeamProjects()];
  await seedGuest(page, {
    projects: [createProjectInputs(), ...calculatedProjects],
    runs: calculatedProjects.map((inputs) => createUnsavedRun(inputs)),
  });
  await page.reload();
  await captureMainScreen(page, "projects", "Not calculated");
  await page.getByLabel("Search projects").fill("Staircase");
  await captureState(page, "projects-no-matches", "Show all projects");
  await tapButton(page, "Show all projects");
  await selectProjectOption(page, "Kitchen", "Delete");
  await captureState(page, "projects-deleted", "Undo");
  await openDrawerEntry(page, "Recently deleted");
  await captureState(page, "projects-recently-deleted", "30 days left");
  await tapButton(page, "Restore Kitchen");
  await captureState(page, "projects-limit", "holds 3 projects");
});

test("waiting to sync", async ({ page, context }) => {
  await signIn(page);
  await page.getByText("Create your first project").waitFor();
  await context.setOffline(true);
  await openSampleKitchen(page);
  await navigateBack(page);
  await navigateBack(page);
  await tapButton(page, /^Offline/);
  await captureState(page, "projects-waiting-to-sync", "Try now");
});
