import { expect, type Locator, type Page } from "@playwright/test";
import { signIn } from "./accountSteps";
import { tapButton } from "./editorSteps";
import { openDrawerEntry } from "./projectSteps";

export function getPlansScreen(page: Page): Locator {
  return page.getByRole("dialog", { name: "Plans" });
}

/** Starts on Plans, pays for `optionName` in the fake store and ends when Plans has closed. */
export async function buyPlan(
  page: Page,
  optionName = "Monthly",
): Promise<void> {
  await page.getByRole("radio", { name: optionName }).tap();
  await tapButton(page, /^Get /);
  await tapButton(page, /^Success/);
  await expect(
    page.getByRole("status").filter({ hasText: "is active" }),
  ).toBeVisible();
  await expect(getPlansScreen(page)).toBeHidden();
}

/** Signs in, buys Pro, ends on Projects and returns the account's address. */
export async function signInAsPro(page: Page, email?: string): Promise<string> {
  const accountEmail = await signIn(page, email);
  await openDrawerEntry(page, "See plans");
  await buyPlan(page);
  return accountEmail;
}
