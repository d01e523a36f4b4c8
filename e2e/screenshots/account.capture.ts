import { TEST_LOGINS } from "../../dev/server/testLogins";
import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { openDrawerEntry, startAsGuest } from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";

test("a guest", async ({ page }) => {
  await startAsGuest(page);
  await page.goto("/account");
  await captureState(page, "account-guest", "Defaults");
});

test("a Free user", async ({ page }) => {
  await signIn(page, TEST_LOGINS.free.email);
  await openDrawerEntry(page, "Account");
  await captureMainScreen(page, "account", "Defaults");
  await tapButton(page, "Delete account");
  await captureState(page, "account-confirm-deletion");
  await page.keyboard.press("Escape");
  await tapButton(page, /^API keys and webhooks/);
  await captureState(page, "api-locked", "See Pro + API");
});
