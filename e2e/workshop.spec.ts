import { expect, type Locator, type Page } from "@playwright/test";
import {
  createEmail,
  inviteMember,
  joinWorkspace,
  signIn,
} from "./support/accountSteps";
import { addPart, addSheet, tapButton, tapKeys } from "./support/editorSteps";
import { test } from "./support/fixtures";
import {
  createProject,
  openDrawerEntry,
  startAsGuest,
} from "./support/projectSteps";
import { calculateLayout, getDiagram } from "./support/resultSteps";

/** Workshop ignores a second press within this time. */
const MIN_PRESS_INTERVAL_MS = 400;

/** Starts on Projects and ends on Result. */
async function calculateShelves(page: Page): Promise<void> {
  await createProject(page, "Shelves");
  await addSheet(page, { material: "Birch ply", thickness: "18" });
  await addPart(page, { length: "600", width: "400", qty: "4" });
  await calculateLayout(page);
}

function getProgress(page: Page, doneCutCount: number): Locator {
  return page.getByRole("progressbar", {
    name: new RegExp(`^${doneCutCount} of \\d+ cuts done`),
  });
}

async function markCut(page: Page): Promise<void> {
  await tapButton(page, "Cut");
  await page.waitForTimeout(MIN_PRESS_INTERVAL_MS);
}

test("sheet 1 is an available remnant of the same material and thickness", async ({
  page,
}) => {
  await startAsGuest(page);
  await openDrawerEntry(page, "Remnants");
  await tapButton(page, "Add remnant");
  await page.getByRole("textbox", { name: "Material" }).fill("Birch ply");
  await page.getByRole("textbox", { name: "Length" }).tap();
  await tapKeys(page, [..."700", "Next", ..."500", "Next", ..."18", "Add"]);
  await expect(page.getByText("Available")).toBeVisible();
  await openDrawerEntry(page, "Projects");

  await calculateShelves(page);

  await expect(getDiagram(page)).toHaveAccessibleName(
    "Cutting layout, Remnant: 1 part on 700 × 500 mm",
  );
});

test("three cuts marked offline survive a restart and reach a teammate's open Workshop", async ({
  page,
  secondPage,
}) => {
  const [, tomEmail] = await Promise.all([
    signIn(page),
    signIn(secondPage, createEmail("tom")),
  ]);
  await calculateShelves(page);
  const workshopUrl = `${page.url()}/workshop`;
  await page.goto("/");
  await joinWorkspace(secondPage, await inviteMember(page, tomEmail));
  await expect(secondPage.getByText("Draft")).toBeVisible();
  await Promise.all([page.goto(workshopUrl), secondPage.goto(workshopUrl)]);

  // A phone has the app installed, so the page's own files stay reachable and only the API fails.
  await page.route("**", (route) =>
    route.request().resourceType() === "xhr"
      ? route.abort("internetdisconnected")
      : route.continue(),
  );
  await markCut(page);
  await markCut(page);
  await markCut(page);
  await page.reload();
  await expect(getProgress(page, 3)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(getProgress(secondPage, 0)).toBeVisible();

  await page.context().setOffline(true);
  await page.unroute("**");
  await page.context().setOffline(false);
  await expect(getProgress(secondPage, 3)).toBeVisible({ timeout: 15_000 });
  await expect(secondPage.getByText("Cut 3 marked by Maya")).toBeVisible();
});

test("Space marks a cut even while Undo has the focus", async ({ page }) => {
  await startAsGuest(page);
  await calculateShelves(page);
  await tapButton(page, "Workshop");
  await markCut(page);

  await page.getByRole("button", { name: "Undo" }).press("Space");

  await expect(getProgress(page, 2)).toBeVisible();
});
