import { expect, type Page, test } from "@playwright/test";
import type { Point } from "@sheetwright/core/shapes/outline";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";
import { signIn } from "./support/accountSteps";
import { addPart, addSheet, tapButton } from "./support/editorSteps";
import { createProject } from "./support/projectSteps";
import { calculateLayout, readLayouts } from "./support/resultSteps";
import { getCenter, startTouch } from "./support/touchSteps";

const DRAG_STEP_COUNT = 8;
/** Chromium treats a finger that lifts while moving as a fling, and suppresses the next tap. */
const DROP_DELAY_MS = 150;

function getEditor(page: Page) {
  return page.getByRole("img", { name: /^Editable layout/ });
}

function locatePart(page: Page, code: string) {
  return getCenter(getEditor(page).getByText(code, { exact: true }).first());
}

async function dragPart(page: Page, code: string, end: Point) {
  const start = await locatePart(page, code);
  const { moveTouch, endTouch } = await startTouch(page, start);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const progress = step / DRAG_STEP_COUNT;
    await moveTouch({
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    });
  }
  await page.waitForTimeout(DROP_DELAY_MS);
  await endTouch();
}

async function holdPart(page: Page, code: string, expectedNotice: string) {
  const { endTouch } = await startTouch(page, await locatePart(page, code));
  await expect(page.getByText(expectedNotice)).toBeVisible();
  await endTouch();
}

/** Waits until the server has accepted the run: before that, "(not synced)" follows its number. */
async function saveLayout(page: Page) {
  await tapButton(page, "Save");
  await expect(page.getByText("Run 2 · guillotine")).toBeVisible();
}

async function readPartBounds(page: Page) {
  const [{ placedParts }] = await readLayouts(page);
  return Object.fromEntries(
    placedParts.map(({ part, bounds }) => [part.code, bounds]),
  );
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createProject(page);
  await addSheet(page, { length: "2440", width: "1220" });
  await addPart(page, { name: "Shelf", length: "600", width: "400", qty: "1" });
  await addPart(page, { name: "Door", length: "600", width: "400", qty: "1" });
  await calculateLayout(page);
});

test("a collision blocks Save, and the corrected layout appears in Compare as edited", async ({
  page,
}) => {
  const redParts = getEditor(page).locator(
    `path[fill="${LIGHT_PALETTE.error}"]`,
  );
  await tapButton(page, "Edit");

  await dragPart(page, "B", await locatePart(page, "A"));

  await expect(page.getByRole("alert")).toContainText("Door overlaps Shelf");
  await expect(redParts).toHaveCount(1);
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();

  const center = await getCenter(getEditor(page));
  await dragPart(page, "B", { x: center.x, y: center.y + 150 });

  await expect(redParts).toHaveCount(0);
  await saveLayout(page);
  await tapButton(page, "Compare");
  await expect(
    page.getByRole("radio", { name: /^Run 2, edited/ }),
  ).toContainText("Edited");
});

test("two long presses swap parts", async ({ page }) => {
  const { A, B } = await readPartBounds(page);
  await tapButton(page, "Edit");

  await holdPart(page, "A", "Swap Shelf");
  await holdPart(page, "B", "Ready to save");

  await saveLayout(page);
  await expect.poll(() => readPartBounds(page)).toEqual({ A: B, B: A });
});
