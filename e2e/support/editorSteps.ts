import { expect, type Locator, type Page } from "@playwright/test";
import {
  listPartKeys,
  listSheetFields,
  type PartEntry,
  type SheetEntry,
} from "@sheetwright/core/test/editorEntries";

export async function tapButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole("button", { name, exact: true }).tap();
}

export async function selectTab(
  page: Page,
  name: "Sheets" | "Parts" | "Settings",
): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).tap();
}

export async function selectUnit(
  page: Page,
  name: "mm" | "cm" | "in",
): Promise<void> {
  const radio = page.getByRole("radio", { name, exact: true });
  await radio.tap();
  await expect(radio).toBeChecked();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export function getPartRow(page: Page, code: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^Part ${code},`) });
}

/** Taps keypad keys by their labels. A string is tapped character by character. */
export async function tapKeys(
  page: Page,
  keys: Iterable<string>,
): Promise<void> {
  const keypad = page.getByRole("group", { name: "Keypad" });
  for (const key of keys) {
    await keypad.getByLabel(key === " " ? "space" : key, { exact: true }).tap();
  }
}

/** Starts on any tab of the editor and ends on Sheets. */
export async function addSheet(
  page: Page,
  sheet: SheetEntry = {},
): Promise<void> {
  await selectTab(page, "Sheets");
  await tapButton(page, "Add sheet");
  if (sheet.material) await getField(page, "Material").fill(sheet.material);
  if (sheet.grain) {
    await tapButton(page, /^Grain,/);
    await page.getByRole("radio", { name: sheet.grain }).tap();
  }
  for (const { label, text } of listSheetFields(sheet)) {
    await getField(page, label).tap();
    await tapKeys(page, text);
  }
  await tapKeys(page, ["Add"]);
  await expect(page.getByLabel("Keypad")).toHaveCount(0);
}

/** Starts on any tab of the editor and ends on Parts. */
export async function addPart(page: Page, part: PartEntry): Promise<void> {
  const { name, toggles = [] } = part;
  await selectTab(page, "Parts");
  await tapButton(page, "Add part");
  if (name) await getField(page, "Name").fill(name);
  for (const label of toggles)
    await page.getByLabel(label, { exact: true }).tap();
  await tapKeys(page, listPartKeys(part));
  await expect(page.getByText(/^Added /)).toBeVisible();
  await tapButton(page, "Done");
  await expect(page.getByLabel("Keypad")).toHaveCount(0);
}
