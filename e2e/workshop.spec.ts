import { expect } from "@playwright/test";
import {
  createEmail,
  inviteMember,
  joinWorkspace,
  signIn,
} from "./support/accountSteps";
import { tapButton, tapKeys } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { openDrawerEntry, startAsGuest } from "./support/projectSteps";
import { getDiagram } from "./support/resultSteps";
import { getCenter } from "./support/touchSteps";
import {
  calculateShelves,
  getProgress,
  markCut,
} from "./support/workshopSteps";

test("sheet 1 is an available remnant of the same material and thickness", async ({
  page,
}) => {
  await startAsGuest(page);
  await openDrawerEntry(page, "Remnants");
  await tapButton(page, "Add remnant");
  await page.getByRole("textbox", { name: "Material" }).fill("Birch ply");
  await page.getByRole("textbox", { name: "Length" }).tap();
  await tapKeys(page, [..."700", "Next", ..."500", "Next", ..."18", "Add"]);
  await expect(
    page.getByRole("button", { name: "700 × 500 mm Available" }),
  ).toBeVisible();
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

test("a double tap on Workshop marks no cut", async ({ page }) => {
  await page.clock.install();
  await startAsGuest(page);
  await calculateShelves(page);
  const workshopButton = page.getByRole("button", { name: "Workshop" });
  await workshopButton.tap({ trial: true });
  const { x, y } = await getCenter(workshopButton);
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x, y);
  await expect(getProgress(page, 0)).toBeVisible();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await page.reload();

  await expect(getProgress(page, 0)).toBeVisible();
});

test("the toast of a failed mark appears below Workshop's header", async ({
  page,
}) => {
  await startAsGuest(page);
  await calculateShelves(page);
  await tapButton(page, "Workshop");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The storage is full", "QuotaExceededError");
    };
  });

  await tapButton(page, "Cut");

  const toast = page.getByRole("status").filter({ hasText: "not saved" });
  const toastBox = await toast.boundingBox();
  const closeBox = await page
    .getByRole("button", { name: "Close" })
    .boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(closeBox.y + closeBox.height);
});
