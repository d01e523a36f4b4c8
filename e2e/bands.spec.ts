import { expect, test } from "@playwright/test";
import {
  addPart,
  addSheet,
  getField,
  getPartRow,
  selectTab,
  selectUnit,
  tapButton,
  tapKeys,
} from "./support/editorSteps";
import { createProject, startAsGuest } from "./support/projectSteps";
import { calculateLayout, readLayouts } from "./support/resultSteps";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await createProject(page);
  await selectUnit(page, "mm");
  await addSheet(page);
  await selectTab(page, "Parts");
});

test("a 597 mm door with a 2 mm band is cut at 593", async ({ page }) => {
  await tapButton(page, "Add part");
  await page.getByLabel("Band left edge").tap();
  await page.getByLabel("Band right edge").tap();
  await tapButton(page, "Plain band");
  await tapButton(page, /^All banded edges/);
  await tapButton(page, "New band");
  await tapKeys(page, ["2", "Next", ..."50"]);
  await getField(page, "Band name").fill("Oak ABS");
  await tapKeys(page, ["Add"]);
  await tapButton(page, "Done");
  await tapKeys(page, [..."597", "Next", ..."400", "Add"]);
  await expect(page.getByText(/^Added /)).toBeVisible();
  await tapButton(page, "Done");

  await calculateLayout(page);

  const [{ placedParts }] = await readLayouts(page);
  const { w, h } = placedParts[0].bounds;
  expect([w, h].sort()).toEqual([400, 593]);
  await tapButton(page, "Length of each band");
  await expect(page.getByRole("dialog")).toContainText(
    "Oak ABS · 2 mm0.80 m net, plus overhang0.90 m",
  );
});

test("an allowance enlarges the cut size", async ({ page }) => {
  await addPart(page, { length: "600", width: "400" });
  await selectTab(page, "Sheets");
  await tapButton(page, /^Sheet material/);
  await tapButton(page, "Grinding or planing allowance");
  await tapKeys(page, ["2", "Save"]);

  await calculateLayout(page);

  const [{ placedParts }] = await readLayouts(page);
  expect(placedParts[0].part).toMatchObject({ lengthMm: 604, widthMm: 404 });
});

test("an imported cut size is not reduced by its band", async ({ page }) => {
  await page.evaluate(
    'navigator.clipboard.writeText("Cut length\\tCut width\\tBand left\\n595\\t400\\tOak ABS 2 mm")',
  );
  await tapButton(page, "Import");
  await tapButton(page, "Paste rows");

  await tapButton(page, /^Sizes and bands, Cut sizes/);
  await tapButton(page, /^Oak ABS 2 mm/);
  await tapButton(page, "New band");
  await tapKeys(page, ["Add"]);
  await tapButton(page, "Done");
  await tapButton(page, "Add 1 part");

  await expect(getPartRow(page, "A")).toHaveAccessibleName(
    /595 × 400 mm, Finished 597 × 400/,
  );
});
