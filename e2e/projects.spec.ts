import { expect, test } from "@playwright/test";
import { tapButton } from "./support/editorSteps";
import {
  createProject,
  getProjectRow,
  navigateBack,
  openDrawerEntry,
  openSampleKitchen,
  selectProjectOption,
  startAsGuest,
} from "./support/projectSteps";

test.beforeEach(({ page }) => startAsGuest(page));

test("the part list pins its first header after Back from Result", async ({
  page,
}) => {
  await openSampleKitchen(page);

  await navigateBack(page);

  // The header in the list, and its pinned copy.
  await expect(
    page.getByRole("heading", { name: /^Oak veneer ply/ }),
  ).toHaveCount(2);
});

test("a project renamed through a long press survives a reload", async ({
  page,
}) => {
  await createProject(page);
  await navigateBack(page);

  await getProjectRow(page, "Project 1").click({ delay: 800 });
  await tapButton(page, "Rename");
  await page
    .getByRole("textbox", { name: "Project name" })
    .fill("Café counter");
  await page.keyboard.press("Enter");
  await expect(getProjectRow(page, "Café counter")).toBeVisible();
  await page.reload();

  await expect(getProjectRow(page, "Café counter")).toContainText(
    "Not calculated",
  );
});

test("a deleted project is restored from Recently deleted", async ({
  page,
}) => {
  await createProject(page, "Wardrobe");
  await navigateBack(page);
  await selectProjectOption(page, "Wardrobe", "Delete");

  await openDrawerEntry(page, "Recently deleted");
  await expect(page.getByText("30 days left")).toBeVisible();
  await tapButton(page, "Restore Wardrobe");
  await openDrawerEntry(page, "Projects");

  await expect(getProjectRow(page, "Wardrobe")).toBeVisible();
});

test("the calculated sample reopens on its Result", async ({ page }) => {
  await openSampleKitchen(page);
  const resultUrl = page.url();
  await navigateBack(page);
  await expect(page).toHaveURL(/\/projects\/[^/]+$/);
  await navigateBack(page);

  await expect(getProjectRow(page, "Sample kitchen")).toContainText(
    /Today · 4 sheets/,
  );
  await getProjectRow(page, "Sample kitchen").tap();

  await expect(page).toHaveURL(resultUrl);
});

test("a tap beside a toast reaches what lies under it", async ({ page }) => {
  await createProject(page, "Wardrobe");
  await navigateBack(page);
  await selectProjectOption(page, "Wardrobe", "Delete");
  await tapButton(page, "Open menu");
  const menu = page.getByRole("dialog", { name: "Menu" });
  await expect(menu).toBeVisible();
  const toast = page.getByRole("status").filter({ hasText: "Project deleted" });
  // A trial tap waits until the toast has moved to the top.
  await toast.tap({ trial: true });
  const { x, y } = await toast.evaluate((element) => ({
    x: window.innerWidth - 10,
    y: element.getBoundingClientRect().top + element.clientHeight / 2,
  }));

  await page.touchscreen.tap(x, y);

  await expect(menu).toBeHidden();
});
