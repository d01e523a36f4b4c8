import { expect, type Locator, type Page } from "@playwright/test";
import { tapButton } from "./editorSteps";
import { CALCULATION_TIMEOUT_MS } from "./resultSteps";

/** Opens the app on a new device and leaves Welcome without an account. */
export async function startAsGuest(page: Page): Promise<void> {
  await page.goto("/");
  await tapButton(page, /^Try once/);
  await expect(page.getByText("Create your first project")).toBeVisible();
}

/** Starts on Projects and ends in the editor. Without `name`, it accepts the suggested name. */
export async function createProject(page: Page, name?: string): Promise<void> {
  await tapButton(page, "New project");
  if (name)
    await page.getByRole("textbox", { name: "Project name" }).fill(name);
  await tapButton(page, "Create project");
  await expect(page).toHaveURL(/\/projects\/[^/]+$/);
}

/** Starts on the empty Projects screen and ends on the sample's Result. */
export async function openSampleKitchen(page: Page): Promise<void> {
  await tapButton(page, "Open a sample kitchen");
  await expect(page).toHaveURL(/\/runs\//, { timeout: CALCULATION_TIMEOUT_MS });
}

export async function navigateBack(page: Page): Promise<void> {
  const previousUrl = page.url();
  await tapButton(page, "Back");
  await expect(page).not.toHaveURL(previousUrl);
}

export async function openDrawerEntry(
  page: Page,
  label: string,
): Promise<void> {
  await tapButton(page, "Open menu");
  await page
    .getByRole("dialog", { name: "Menu" })
    .getByRole("button", { name: label })
    .tap();
}

export function getProjectRow(page: Page, name: string): Locator {
  return page
    .getByRole("button")
    .filter({ has: page.getByText(name, { exact: true }) });
}

export async function selectProjectOption(
  page: Page,
  name: string,
  option: "Rename" | "Duplicate" | "Delete",
): Promise<void> {
  await tapButton(page, `Options for ${name}`);
  await page.getByRole("dialog").getByRole("button", { name: option }).tap();
}
