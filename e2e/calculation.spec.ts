import { expect, test } from "@playwright/test";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { addPart, addSheet, tapButton } from "./support/editorSteps";
import {
  createProject,
  navigateBack,
  openSampleKitchen,
  startAsGuest,
} from "./support/projectSteps";
import {
  calculateLayout,
  getDiagram,
  getTotal,
  readLayouts,
} from "./support/resultSteps";

const SHEET = { length: "2440", width: "1220" };

function getEdgeDistance({ x, y, w, h }: Rectangle) {
  return Math.min(x, y, 2440 - x - w, 1220 - y - h);
}

function getGap(first: Rectangle, second: Rectangle) {
  return Math.max(
    first.x - second.x - second.w,
    second.x - first.x - first.w,
    first.y - second.y - second.h,
    second.y - first.y - first.h,
  );
}

function listGaps(boxes: Rectangle[]) {
  return boxes.flatMap((box, index) =>
    boxes.slice(index + 1).map((other) => getGap(box, other)),
  );
}

test.beforeEach(({ page }) => startAsGuest(page));

test("a guest gets one layout without a connection, and then Sign-in", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await createProject(page);
  await addSheet(page, SHEET);
  await addPart(page, { length: "600", width: "400", qty: "4" });

  await calculateLayout(page);

  await expect(getDiagram(page)).toHaveAccessibleName(
    "Cutting layout, Sheet 1: 4 parts on 2440 × 1220 mm",
  );
  await expect(getDiagram(page).getByText("A", { exact: true })).toHaveCount(4);

  await navigateBack(page);
  await tapButton(page, "Calculate");

  await expect(
    page.getByRole("heading", { name: "Sign in to calculate again." }),
  ).toBeVisible();
});

test("parts stay clear of the trim and one kerf apart", async ({ page }) => {
  await createProject(page);
  await addSheet(page, { ...SHEET, kerf: "4", trim: "10" });
  await addPart(page, { length: "600", width: "400", qty: "6" });
  await addPart(page, { length: "305", width: "200", qty: "12" });

  await calculateLayout(page);

  const sheets = (await readLayouts(page)).map(({ placedParts }) =>
    placedParts.map(({ bounds }) => bounds),
  );
  expect(sheets.flat()).toHaveLength(18);
  expect(
    Math.min(...sheets.flat().map(getEdgeDistance)),
  ).toBeGreaterThanOrEqual(10);
  expect(Math.min(...sheets.flatMap(listGaps))).toBeGreaterThanOrEqual(4);
});

test("a grain-locked part is not rotated, although that would save a sheet", async ({
  page,
}) => {
  await createProject(page);
  await addSheet(page, { ...SHEET, grain: "Lengthwise" });
  await addPart(page, {
    length: "1150",
    width: "780",
    qty: "3",
    toggles: ["Grain lock"],
  });

  await calculateLayout(page);

  const rotations = (await readLayouts(page)).flatMap(({ placements }) =>
    placements.map(({ rotated }) => rotated),
  );
  expect(rotations).toEqual([false, false, false]);
});

test("band on both long edges totals quantity × 2 × length", async ({
  page,
}) => {
  await createProject(page);
  await addSheet(page, SHEET);
  await addPart(page, {
    length: "725",
    width: "400",
    qty: "3",
    toggles: ["Band top edge", "Band bottom edge"],
  });

  await calculateLayout(page);

  await expect(getTotal(page, "Band")).toHaveAccessibleName("Band: 4.35 m");
});

test("the tabs of four sheets fit a phone", async ({ page }) => {
  await openSampleKitchen(page);

  await expect(page.getByRole("tab", { name: /^Sheet 1,/ })).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole("tab", { name: /^Sheet 4,/ })).toBeInViewport({
    ratio: 1,
  });
});
