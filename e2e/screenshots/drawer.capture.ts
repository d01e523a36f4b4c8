import { TEST_LOGINS } from "../../dev/server/testLogins";
import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { startAsGuest } from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { rejectRequests, suspendRequests } from "./support/networkSteps";

test("guest", async ({ page }) => {
  await startAsGuest(page);
  await tapButton(page, "Open menu");
  await captureState(page, "drawer-guest");
});

test("Free, in each sync status", async ({ page, context }) => {
  await signIn(page);
  await tapButton(page, "Open menu");
  await captureMainScreen(page, "drawer-free", "Synced");
  await context.setOffline(true);
  await captureState(page, "drawer-offline", "Offline");
  await suspendRequests(page, /\/changes\?/);
  await context.setOffline(false);
  await page.reload();
  await tapButton(page, "Open menu");
  await captureState(page, "drawer-syncing", "Syncing");
  await rejectRequests(page, /\/changes\?/, {
    code: "rate_limited",
    message: "Too many requests.",
  });
  await page.reload();
  await tapButton(page, "Open menu");
  await captureState(page, "drawer-sync-failed", "Sync failed");
});

test("Pro", async ({ page }) => {
  await signIn(page, TEST_LOGINS.pro.email);
  await tapButton(page, "Open menu");
  await captureState(page, "drawer-pro", "Synced");
});
