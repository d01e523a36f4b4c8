import { expect, test } from "@playwright/test";
import {
  addPart,
  addSheet,
  getPartRow,
  selectTab,
  selectUnit,
  tapButton,
  tapKeys,
} from "./support/editorSteps";
import { createProject, startAsGuest } from "./support/projectSteps";
import { calculateLayout, getTotal, readLayouts } from "./support/resultSteps";

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await createProject(page);
});

test("grain-matched fronts are cut in order and one kerf apart", async ({
  page,
}) => {
  await addSheet(page, { grain: "Lengthwise" });
  await addPart(page, { length: "140", width: "596" });
  await addPart(page, { length: "280", width: "596", qty: "2" });
  await tapButton(page, "Project options");
  await tapButton(page, /^Select parts/);
  await tapButton(page, "All");

  await tapButton(page, "Match grain");
  await tapButton(page, "Save");
  await tapButton(page, "Done");
  await calculateLayout(page);

  const [{ placedParts }] = await readLayouts(page);
  expect(placedParts.map(({ bounds }) => bounds)).toMatchObject([
    { x: 10, y: 10, w: 140 },
    { x: 153, y: 10, w: 280 },
    { x: 436, y: 10, w: 280 },
  ]);
});

test("the first cut runs along the sheet on request", async ({ page }) => {
  await addSheet(page);
  await addPart(page, { length: "500", width: "500", qty: "2" });
  await selectTab(page, "Settings");

  await tapButton(page, /^First cut/);
  await page.getByRole("radio", { name: /^Along the sheet/ }).tap();
  await calculateLayout(page);

  const [{ cuts }] = await readLayouts(page);
  expect(cuts.find(({ stage }) => stage === 1)).toMatchObject({
    x1: 10,
    x2: 2430,
  });
});

test("a 96-inch part fits a 96-inch sheet with trim per edge", async ({
  page,
}) => {
  await selectUnit(page, "in");
  await addSheet(page);
  await addPart(page, { length: "96", width: "12" });
  await expect(getPartRow(page, "A")).toContainText("Does not fit");

  await tapButton(page, "Trim per edge");
  await tapKeys(page, ["Save"]);
  await calculateLayout(page);

  const [{ placements }] = await readLayouts(page);
  expect(placements).toMatchObject([{ x: 0, y: 6.35 }]);
});

test("three 1068 mm panes never leave a 6 mm strip of a 3210 mm sheet", async ({
  page,
}) => {
  await addSheet(page, {
    material: "Float",
    length: "3210",
    width: "2250",
    kerf: "0",
    trim: "0",
  });
  await tapButton(page, /^Float/);
  await tapButton(page, "Break-off width");
  await tapKeys(page, ["2", "0", "Save"]);
  await addPart(page, { length: "1068", width: "2250", qty: "3" });

  await calculateLayout(page);

  await expect(getTotal(page, "Sheets")).toContainText("2");
});
