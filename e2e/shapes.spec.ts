import { expect, type Page, test } from "@playwright/test";
import {
  addSheet,
  getField,
  selectTab,
  tapButton,
  tapKeys,
} from "./support/editorSteps";
import { signInAsPro } from "./support/planSteps";
import { createProject } from "./support/projectSteps";
import { calculateLayout, getDiagram, getTotal } from "./support/resultSteps";

async function selectShape(page: Page, name: string): Promise<void> {
  await tapButton(page, /^Shape,/);
  await page.getByRole("radio", { name, exact: true }).tap();
}

test.beforeEach(async ({ page }) => {
  await signInAsPro(page);
  await createProject(page);
  await addSheet(page);
  await selectTab(page, "Parts");
  await tapButton(page, "Add part");
});

test("Result draws a half circle and bands it along its arc", async ({
  page,
}) => {
  await selectShape(page, "Half circle");
  await getField(page, "Diameter").tap();
  await tapKeys(page, [..."1000", "Use"]);
  await page.getByLabel("Band top edge").tap();
  await tapKeys(page, ["Add"]);
  await expect(page.getByText(/^Added /)).toBeVisible();
  await tapButton(page, "Done");

  await calculateLayout(page);

  // In SVG path data, "a" is the arc command and "z" closes an outline.
  await expect(
    getDiagram(page).locator('path[d*="a"][d$="z"]').first(),
  ).toBeVisible();
  await expect(getTotal(page, "Band")).toHaveAccessibleName("Band: 1.57 m");
});

test("the part form refuses a size that is too small for its shape", async ({
  page,
}) => {
  await selectShape(page, "L shape");
  await getField(page, "Length").tap();
  await tapKeys(page, [..."860", "Next", ..."860", "Next", ..."540", "Use"]);
  await expect(page.getByText("Takes 860 × 860 mm")).toHaveCount(0);

  await getField(page, "Length").tap();
  await tapKeys(page, [..."500", "Add"]);

  await expect(page.getByText("Leg A must be less than 500 mm")).toBeVisible();
});
