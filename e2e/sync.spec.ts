import { expect, type Page } from "@playwright/test";
import {
  createEmail,
  inviteMember,
  joinWorkspace,
  signIn,
} from "./support/accountSteps";
import {
  addPart,
  addSheet,
  getField,
  getPartRow,
  tapButton,
  tapKeys,
} from "./support/editorSteps";
import { test } from "./support/fixtures";
import {
  createProject,
  getProjectRow,
  navigateBack,
} from "./support/projectSteps";
import { calculateLayout, getDiagram } from "./support/resultSteps";

/** Starts on Projects and ends on the Parts tab. */
async function createKitchen(page: Page): Promise<void> {
  await createProject(page, "Kitchen");
  await addSheet(page);
  await addPart(page, { name: "Side", length: "720", width: "560" });
  await addPart(page, { name: "Door", length: "716", width: "396" });
}

async function changeLength(
  page: Page,
  code: string,
  length: string,
): Promise<void> {
  await getPartRow(page, code).tap();
  await getField(page, "Length").tap();
  await tapKeys(page, [...length, "Save"]);
  await expect(getPartRow(page, code)).toContainText(length);
}

async function disconnectDevice(page: Page): Promise<void> {
  await page.context().setOffline(true);
  // Not `waitForFunction`: it polls a string with `eval`, which the content security policy forbids.
  await expect.poll(() => page.evaluate("navigator.onLine")).toBe(false);
}

/** Resolves when the server has answered a request to `urlPattern`, by default a pull. */
async function reconnectDevice(
  page: Page,
  urlPattern = /\/changes\?/,
): Promise<void> {
  await disconnectDevice(page);
  await Promise.all([
    page.waitForResponse(urlPattern),
    page.context().setOffline(false),
  ]);
}

/** Waits for the push itself, because the first answered pull can be the retry of one that started before the edit. */
function pushOfflineEdit(page: Page): Promise<void> {
  return reconnectDevice(page, /\/projects$/);
}

/** Ends with Maya on `page` and Tom on `secondPage`, both offline in the same project. */
async function shareKitchen(page: Page, secondPage: Page): Promise<void> {
  const [, tomEmail] = await Promise.all([
    signIn(page),
    signIn(secondPage, createEmail("tom")),
  ]);
  await createKitchen(page);
  const projectUrl = page.url();
  await navigateBack(page);
  await joinWorkspace(secondPage, await inviteMember(page, tomEmail));
  for (const device of [page, secondPage]) {
    await device.goto(projectUrl);
    await expect(getPartRow(device, "B")).toBeVisible();
    await disconnectDevice(device);
  }
}

test("a project made offline appears on another device and opens there offline", async ({
  page,
  secondPage,
}) => {
  const email = await signIn(page);
  await expect(page.getByText("Create your first project")).toBeVisible();
  await disconnectDevice(page);
  await createKitchen(page);
  await calculateLayout(page);
  await expect(page.getByText("Run 1 (not synced)")).toBeVisible();

  await reconnectDevice(page);
  const download = secondPage.waitForEvent("requestfinished", (request) =>
    request.url().includes("/content"),
  );
  await signIn(secondPage, email);
  await download;
  await expect(getProjectRow(secondPage, "Kitchen")).toContainText("Draft");
  await disconnectDevice(secondPage);
  await getProjectRow(secondPage, "Kitchen").tap();

  await expect(getDiagram(secondPage)).toBeVisible();
});

test("teammates' edits to different parts both survive", async ({
  page,
  secondPage,
}) => {
  await shareKitchen(page, secondPage);
  await changeLength(page, "A", "701");
  await changeLength(secondPage, "B", "702");

  for (const device of [page, secondPage]) await pushOfflineEdit(device);
  await reconnectDevice(page);

  for (const device of [page, secondPage]) {
    await expect(getPartRow(device, "A")).toContainText("701");
    await expect(getPartRow(device, "B")).toContainText("702");
  }
});

test("a conflict on one field shows both values and can be restored", async ({
  page,
  secondPage,
}) => {
  await shareKitchen(page, secondPage);
  await changeLength(page, "A", "701");
  await changeLength(secondPage, "A", "702");
  for (const device of [page, secondPage]) await pushOfflineEdit(device);

  await tapButton(secondPage, "Review");
  await expect(
    secondPage.getByRole("group", { name: "A Side, Length" }),
  ).toContainText(/702 mm.*Tom \(you\).*701 mm.*Maya/i);
  await tapButton(secondPage, "Restore 701 mm");

  await expect(getPartRow(secondPage, "A")).toContainText("701");
});

test("two open tabs lose no edit", async ({ page, context }) => {
  await signIn(page);
  await createKitchen(page);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(getPartRow(secondTab, "B")).toBeVisible();
  await disconnectDevice(page);

  await Promise.all([
    changeLength(page, "A", "701"),
    changeLength(secondTab, "B", "702"),
  ]);
  await expect(getPartRow(page, "B")).toContainText("702");
  await expect(getPartRow(secondTab, "A")).toContainText("701");
  await reconnectDevice(page);
  await page.reload();

  await expect(getPartRow(page, "A")).toContainText("701");
  await expect(getPartRow(page, "B")).toContainText("702");
});
