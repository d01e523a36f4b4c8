import type { Locator, Page } from "@playwright/test";
import { addPart, addSheet, tapButton } from "./editorSteps";
import { createProject, navigateBack } from "./projectSteps";
import { calculateLayout } from "./resultSteps";

/** Workshop ignores a press for this long after each press. */
export const MIN_PRESS_INTERVAL_MS = 400;

/** Starts on Projects and ends on Result. */
export async function calculateShelves(page: Page): Promise<void> {
  await createProject(page, "Shelves");
  await addSheet(page, { material: "Birch ply", thickness: "18" });
  await addPart(page, { length: "600", width: "400", qty: "4" });
  await calculateLayout(page);
}

export function getProgress(page: Page, doneCutCount: number): Locator {
  return page.getByRole("progressbar", {
    name: new RegExp(`^${doneCutCount} of \\d+ cuts done`),
  });
}

export async function markCut(page: Page): Promise<void> {
  await tapButton(page, "Cut");
  await page.waitForTimeout(MIN_PRESS_INTERVAL_MS);
}

export async function finishSheet(page: Page): Promise<void> {
  const cutCount = Number(
    await getProgress(page, 0).getAttribute("aria-valuemax"),
  );
  for (let index = 0; index < cutCount; index++) await markCut(page);
}

/** Starts on Projects, marks the first cut of the shelves and ends in their editor. */
export async function startCuttingShelves(page: Page): Promise<void> {
  await calculateShelves(page);
  await tapButton(page, "Workshop");
  await markCut(page);
  await tapButton(page, "Close");
  await navigateBack(page);
}
