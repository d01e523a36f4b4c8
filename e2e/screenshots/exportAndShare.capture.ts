import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { openSampleKitchen } from "../support/projectSteps";
import {
  captureMainScreen,
  captureState,
  captureWithLargeText,
} from "./support/capture";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("exports and the link", async ({ page, context, secondPage }) => {
  await signIn(page);
  await openSampleKitchen(page);
  await tapButton(page, "Share");
  await captureState(page, "share-no-link", "No link yet");
  await tapButton(page, "Create link");
  await captureState(page, "share-link", "Revoke link");
  await tapButton(page, "Copy link");
  await page.getByText("Link copied").waitFor();
  await secondPage.goto(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  await captureMainScreen(secondPage, "shared-result", "Sample kitchen");
  await secondPage.getByRole("table").first().scrollIntoViewIfNeeded();
  await captureWithLargeText(secondPage, "shared-result-parts");
  await tapButton(page, "Revoke link");
  await tapButton(page, "Revoke");
  await captureState(page, "share-revoked", "Link no longer available");
  await secondPage.reload();
  await captureState(
    secondPage,
    "shared-result-revoked",
    "Link no longer available",
  );
  await context.setOffline(true);
  await captureState(page, "share-offline", "need a connection");
  await page.keyboard.press("Escape");
  await tapButton(page, "Export");
  await captureMainScreen(page, "export-watermark", /watermark/i);
  await tapButton(page, /^Part labels/);
  await captureMainScreen(page, "labels", "Label type");
});
