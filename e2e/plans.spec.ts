import { expect, type Page } from "@playwright/test";
import { continueWithEmail, createEmail, signIn } from "./support/accountSteps";
import { addPart, addSheet, selectTab, tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { buyPlan, getPlansScreen, signInAsPro } from "./support/planSteps";
import {
  createProject,
  navigateBack,
  openDrawerEntry,
  openSampleKitchen,
  startAsGuest,
} from "./support/projectSteps";
import { calculateLayout } from "./support/resultSteps";

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

function getNestedOption(page: Page) {
  return page.getByRole("radio", { name: /^Nested/ });
}

async function openProjectSettings(page: Page) {
  await createProject(page);
  await selectTab(page, "Settings");
}

test("the month's third calculation leaves no quota, and the fourth opens Plans", async ({
  page,
}) => {
  await signIn(page);
  await createProject(page);
  await addSheet(page);
  await addPart(page, { length: "600", width: "400", qty: "4" });
  for (const remainingCount of [2, 1, 0]) {
    await calculateLayout(page);
    await navigateBack(page);
    await expect(
      page.getByText(`${remainingCount} of 3 left this month`),
    ).toBeVisible();
  }

  await tapButton(page, "Calculate");

  await expect(getPlansScreen(page)).toContainText(
    "You’ve used this month’s 3 free calculations.",
  );
});

test("the server counts an offline calculation once", async ({
  page,
  context,
  secondPage,
}) => {
  const email = await signIn(page);
  await createProject(page);
  await context.setOffline(true);
  await addSheet(page);
  await addPart(page, { length: "600", width: "400", qty: "4" });
  await calculateLayout(page);

  await Promise.all([
    page.waitForResponse("**/runs"),
    context.setOffline(false),
  ]);

  await signIn(secondPage, email);
  await tapButton(secondPage, "Open menu");
  await expect(secondPage.getByText("2 of 3 calculations left")).toBeVisible();
});

test("with the clock eight days ahead, a pass reads Free and nested is locked", async ({
  page,
}) => {
  await signIn(page);
  await openDrawerEntry(page, "See plans");
  await buyPlan(page, "7-day pass");

  await page.clock.install({ time: Date.now() + EIGHT_DAYS_MS });
  await page.goto("/account");

  await expect(page.getByText("Free plan")).toBeVisible();
  await openDrawerEntry(page, "Projects");
  await openProjectSettings(page);
  await expect(getNestedOption(page)).toContainText("Pro");
  await getNestedOption(page).tap();
  await expect(getPlansScreen(page)).toContainText("Your 7-day pass ended");
});

test("Pro bought on one device is Pro on a second", async ({
  page,
  secondPage,
}) => {
  await signIn(secondPage, await signInAsPro(page));
  await openProjectSettings(secondPage);

  await getNestedOption(secondPage).tap();

  await expect(getNestedOption(secondPage)).toBeChecked();
});

test("a guest signs in from Plans, buys and gets the option that they chose", async ({
  page,
}) => {
  await startAsGuest(page);
  await openProjectSettings(page);
  await getNestedOption(page).tap();

  await tapButton(page, "Sign in to get Pro");
  await continueWithEmail(page, createEmail());
  await buyPlan(page);

  await expect(getNestedOption(page)).toBeChecked();
});

test("Plans stays above the Export sheet after a guest signs in", async ({
  page,
}) => {
  await startAsGuest(page);
  await openSampleKitchen(page);
  await tapButton(page, "Export");
  await tapButton(page, "See plans");

  await tapButton(page, "Sign in to get Pro");
  await continueWithEmail(page, createEmail());
  await buyPlan(page);

  await expect(
    page.getByRole("dialog", { name: "Export and share" }),
  ).toBeVisible();
});
