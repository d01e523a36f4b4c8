import { expect, type Page } from "@playwright/test";
import type { Point } from "@sheetwright/core/shapes/outline";
import { getCenter, startTouch } from "./touchSteps";

const DRAG_STEP_COUNT = 8;
/** Chromium treats a finger that lifts while moving as a fling, and suppresses the next tap. */
const DROP_DELAY_MS = 150;

export function getEditor(page: Page) {
  return page.getByRole("img", { name: /^Editable layout/ });
}

export function locatePart(page: Page, code: string) {
  return getCenter(getEditor(page).getByText(code, { exact: true }).first());
}

/** Drags a part to `end` and returns the function that drops it. */
export async function moveHeldPart(page: Page, code: string, end: Point) {
  const start = await locatePart(page, code);
  const { moveTouch, endTouch } = await startTouch(page, start);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const progress = step / DRAG_STEP_COUNT;
    await moveTouch({
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    });
  }
  return endTouch;
}

export async function dragPart(page: Page, code: string, end: Point) {
  const dropPart = await moveHeldPart(page, code, end);
  await page.waitForTimeout(DROP_DELAY_MS);
  await dropPart();
}

export async function holdPart(
  page: Page,
  code: string,
  expectedNotice: string,
) {
  const { endTouch } = await startTouch(page, await locatePart(page, code));
  await expect(page.getByText(expectedNotice)).toBeVisible();
  await endTouch();
}
