import { expect, type Locator, type Page, test } from "@playwright/test";
import { getField, getPartRow } from "./support/editorSteps";
import { getDiagram, readLayouts, waitForResult } from "./support/resultSteps";

test.use({
  viewport: { width: 1440, height: 900 },
  deviceScaleFactor: 1,
  isMobile: false,
  hasTouch: false,
});

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

async function createProject(page: Page): Promise<void> {
  await getButton(page, "New project").click();
  await getButton(page, "Create project").click();
  await expect(page.getByRole("region", { name: "Editor" })).toBeVisible();
}

async function openPartForm(page: Page): Promise<void> {
  await getButton(page, "Add part").click();
  await expect(getField(page, "Length")).toBeFocused();
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await getButton(page, /^Try once/).click();
});

test.describe("the part form", () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await page.getByRole("tab", { name: "Parts" }).click();
    await openPartForm(page);
  });

  test("adds a part with Tab and Enter", async ({ page }) => {
    await page.keyboard.type("720");
    await page.keyboard.press("Tab");
    await page.keyboard.type("560");
    await page.keyboard.press("Tab");
    await page.keyboard.type("6");
    await page.keyboard.press("Enter");
    await expect(page.getByText(/^Added /)).toBeVisible();
    await page.keyboard.press("Escape");

    await expect(getPartRow(page, "A")).toHaveAccessibleName(
      /720 × 560.*quantity 6/,
    );
  });

  test("keeps the focus and returns it to its opener on Escape", async ({
    page,
  }) => {
    await getButton(page, "Add").press("Tab");
    await expect(getButton(page, "Done")).toBeFocused();

    await page.keyboard.press("Escape");

    await expect(getButton(page, "Add part")).toBeFocused();
  });

  test("opens Import for pasted rows without permission to read the clipboard", async ({
    page,
    context,
  }) => {
    await context.grantPermissions(["clipboard-write"]);
    await page.evaluate(() =>
      navigator.clipboard.writeText("Door\t716\t396\t3\nRail\t564\t90\t6"),
    );

    await page.keyboard.press("ControlOrMeta+v");

    await expect(page).toHaveTitle("Import parts · Sheetwright");
  });
});

test.describe("Result", () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, "Open a sample kitchen").click();
    await waitForResult(page);
  });

  test("outlines the instances of the hovered part", async ({ page }) => {
    const [{ placedParts }] = await readLayouts(page);
    const { code } = placedParts[0].part;
    const expectedCount = placedParts.filter(
      ({ part }) => part.code === code,
    ).length;

    await getPartRow(page, code).hover();

    await expect(
      getDiagram(page).locator('path[stroke="#151412"]'),
    ).toHaveCount(expectedCount);
  });

  test("zooms in with the wheel and out with the button", async ({ page }) => {
    await getDiagram(page).hover();
    await page.mouse.wheel(0, -200);
    await expect(getButton(page, "Show the whole sheet")).toBeVisible();

    await getButton(page, "Zoom out").click();

    await expect(getButton(page, "Show the whole sheet")).toBeHidden();
  });

  test("survives a reload with its editor", async ({ page }) => {
    await page.reload();

    await expect(page).toHaveTitle("Sample kitchen · Sheetwright");
    await expect(getPartRow(page, "A")).toBeVisible();
    await expect(getDiagram(page)).toBeVisible();
  });

  test("returns to Projects on the browser's Back after a second run", async ({
    page,
  }) => {
    await getButton(page, "Calculate").click();
    await expect(page).toHaveURL(/calculating$/);
    await waitForResult(page);

    await page.goBack();

    await expect(page).toHaveTitle("Projects · Sheetwright");
  });
});

test("the browser's Back returns from a sidebar section to the project", async ({
  page,
}) => {
  await createProject(page);
  await page
    .getByRole("navigation")
    .getByRole("button", { name: "Remnants" })
    .click();
  await expect(page).toHaveURL("/remnants");

  await page.goBack();

  await expect(page.getByRole("region", { name: "Editor" })).toBeVisible();
});

test("the browser's Back closes Plans", async ({ page }) => {
  await getButton(page, "Materials").click();
  await getButton(page, "See plans").click();
  await expect(page).toHaveTitle("Plans · Sheetwright");

  await page.goBack();

  await expect(page.getByRole("dialog", { name: "Plans" })).toBeHidden();
});
