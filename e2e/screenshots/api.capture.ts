import type { Page } from "@playwright/test";
import { signIn } from "../support/accountSteps";
import { getField, tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { buyPlan } from "../support/planSteps";
import { openDrawerEntry } from "../support/projectSteps";
import { captureState } from "./support/capture";

async function testNewWebhook(page: Page, url: string): Promise<void> {
  await tapButton(page, "Add URL");
  await getField(page, "URL").fill(url);
  await tapButton(page, "Add webhook");
  await tapButton(page, new RegExp(`^Send test.*${new URL(url).port}`));
}

test("keys and webhooks", async ({ page, baseURL, receiverUrl }) => {
  await signIn(page);
  await openDrawerEntry(page, "See plans");
  await buyPlan(page, "Pro + API");
  await page.goto("/api-settings");
  await captureState(page, "api-no-keys", "No keys yet");
  await tapButton(page, "New key");
  await getField(page, "Name").fill("Web shop");
  await tapButton(page, "Create key");
  await captureState(page, "api-new-key", /^sw_/);
  await testNewWebhook(page, receiverUrl);
  await captureState(page, "api-test-delivered", "Delivered · 200");
  await testNewWebhook(
    page,
    `http://127.0.0.1:${new URL(baseURL).port}/unknown`,
  );
  await captureState(page, "api-test-failed", "Failed");
});
