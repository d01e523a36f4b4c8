import { expect, type Page, test } from "@playwright/test";
import { LIGHT_PALETTE } from "@sheetwright/core/theme/palette";
import { signIn } from "./support/accountSteps";
import { addPart, addSheet, tapButton } from "./support/editorSteps";
import {
  dragPart,
  getEditor,
  holdPart,
  locatePart,
} from "./support/layoutEditorSteps";
import { createProject } from "./support/projectSteps";
import { calculateLayout, readLayouts } from "./support/resultSteps";
import { getCenter } from "./support/touchSteps";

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
