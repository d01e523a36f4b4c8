import type { Page } from "@playwright/test";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { buildCreateChange } from "@sheetwright/core/records/changes";
import { REMNANTS } from "@sheetwright/core/records/collections";
import { createShelfInputs } from "@sheetwright/core/test/recutFactories";
import {
  createRunContent,
  createUnsavedRun,
} from "@sheetwright/core/test/runFactories";
import { createRemnant } from "@sheetwright/core/test/workshopFactories";
import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { markCut } from "../support/workshopSteps";
import { captureMainScreen } from "./support/capture";
import { getEditorUrl, getResultUrl, seedGuest } from "./support/seedSteps";

/** Starts a run that claims two remnants, then calculates the whole project again. */
async function recalculateEverything(
  page: Page,
  inputs: ProjectInputs,
): Promise<void> {
  const remnants = [createRemnant(), createRemnant()];
  const run = createUnsavedRun(inputs, {
    content: createRunContent(inputs, { remnants }),
  });
  await seedGuest(page, {
    projects: [inputs],
    runs: [run],
    changes: remnants.map((remnant) =>
      buildCreateChange(REMNANTS, remnant.id, remnant),
    ),
  });
  await page.goto(`${getResultUrl(run)}/workshop`);
  await tapButton(page, "Start cutting");
  await markCut(page);
  await signIn(page);
  await page.getByText("In workshop").waitFor();
  await page.goto(getEditorUrl(inputs));
  await tapButton(page, "Calculate");
  await tapButton(page, "Recalculate everything");
}

test("a part that fits only a claimed remnant", async ({ page }) => {
  await recalculateEverything(
    page,
    createShelfInputs({ qty: 2 }, { lengthMm: 500 }),
  );
  await captureMainScreen(page, "calculating-remnant-claimed", "does not fit");
});

test("a shortage without the claimed remnants", async ({ page }) => {
  await recalculateEverything(page, createShelfInputs({ qty: 4 }, { qty: 1 }));
  await captureMainScreen(page, "calculating-shortage", "Not enough sheets");
});
