import { buildCreateChange } from "@sheetwright/core/records/changes";
import { REMNANTS } from "@sheetwright/core/records/collections";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import {
  createRemnant,
  createRemnantContent,
} from "@sheetwright/core/test/workshopFactories";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { openDrawerEntry, startAsGuest } from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { getResultUrl, seedGuest } from "./support/seedSteps";

test("an empty library", async ({ page }) => {
  await startAsGuest(page);
  await openDrawerEntry(page, "Remnants");
  await captureState(page, "remnants-empty", "No remnants");
  await tapButton(page, "Add remnant");
  await captureState(page, "remnants-add");
});

test("available, reserved and used pieces", async ({ page }) => {
  const inputs = createProjectInputs();
  const projectId = inputs.project.id;
  const plannedRemnant = createRemnant({ location: "Rack B" });
  const run = createUnsavedRun(inputs, {
    content: createRemnantContent(plannedRemnant),
  });
  const remnants = [
    plannedRemnant,
    createRemnant({
      lengthMm: 1220,
      widthMm: 610,
      reservedProjectId: projectId,
    }),
    createRemnant({
      material: "Clear acrylic",
      thicknessMm: 4,
      lengthMm: 900,
      widthMm: 450,
    }),
    createRemnant({
      usedByProjectId: projectId,
      usedByRunId: run.id,
      usedSheetIndex: 0,
    }),
  ];
  await seedGuest(page, {
    projects: [inputs],
    runs: [run],
    changes: remnants.map((remnant) =>
      buildCreateChange(REMNANTS, remnant.id, remnant),
    ),
  });
  await page.goto("/remnants");
  await captureMainScreen(page, "remnants", "Reserved");
  await tapButton(page, /^1220 × 610/);
  await captureState(page, "remnants-edit", "Rack location");
  await tapButton(page, "Cancel");
  await tapButton(page, "Filter remnants");
  await page.getByRole("radio", { name: "Used" }).tap();
  await captureState(page, "remnants-used", "Used by Kitchen");
  await page.getByRole("searchbox").fill("2000 x 900");
  await captureState(page, "remnants-no-matches", "No matching remnants");
  await page.goto(getResultUrl(run));
  await captureState(page, "result-remnant", "Rack B");
});
