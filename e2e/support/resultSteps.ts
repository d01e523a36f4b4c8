import { expect, type Locator, type Page } from "@playwright/test";
import { runContentSchema } from "@sheetwright/core/records/runContent";
import {
  type ResolvedLayout,
  resolveLayouts,
} from "@sheetwright/core/runs/resolveLayouts";
import { tapButton } from "./editorSteps";

export const CALCULATION_TIMEOUT_MS = 30_000;

export function getDiagram(page: Page): Locator {
  return page.getByRole("img", { name: /^Cutting layout/ });
}

/** Returns one of Result's totals, whose accessible name is `<label>: <value>`. */
export function getTotal(page: Page, label: string): Locator {
  return page
    .getByRole("group", { name: "Totals" })
    .getByRole("group", { name: `${label}:` });
}

export async function waitForResult(page: Page): Promise<void> {
  await expect(getTotal(page, "Sheets")).toBeVisible({
    timeout: CALCULATION_TIMEOUT_MS,
  });
}

/** Starts in the editor and ends on Result. */
export async function calculateLayout(page: Page): Promise<void> {
  await tapButton(page, "Calculate");
  await waitForResult(page);
}

/** Runs in the page. Returns the stored value whose key ends with `keySuffix`. */
function readStoredValue(keySuffix: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const openRequest = indexedDB.open("sheetwright");
    openRequest.onsuccess = () => {
      const request = openRequest.result
        .transaction("documents")
        .objectStore("documents")
        .openCursor();
      request.onsuccess = () => {
        const cursor = request.result;
        if (!cursor) reject(new Error(`No key ends with ${keySuffix}`));
        else if (String(cursor.key).endsWith(keySuffix)) resolve(cursor.value);
        else cursor.continue();
      };
    };
  });
}

/** Reads the exact geometry of the open Result from device storage. The run must fit one stored value. */
export async function readLayouts(page: Page): Promise<ResolvedLayout[]> {
  const runId = page.url().split("/").at(-1);
  const json = await page.evaluate(readStoredValue, `/runs/${runId}`);
  return resolveLayouts(runContentSchema.parse(JSON.parse(json).value));
}
