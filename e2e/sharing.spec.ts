import { expect } from "@playwright/test";
import { signIn } from "./support/accountSteps";
import { tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { openSampleKitchen } from "./support/projectSteps";
import { getDiagram } from "./support/resultSteps";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a shared result is no longer available once its link is revoked", async ({
  page,
  secondPage,
}) => {
  await signIn(page);
  await openSampleKitchen(page);
  await tapButton(page, "Share");
  await tapButton(page, "Create link");
  await tapButton(page, "Copy link");
  await expect(page.getByText("Link copied")).toBeVisible();
  await secondPage.goto(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  await expect(getDiagram(secondPage)).toHaveCount(4);

  await tapButton(page, "Revoke link");
  await tapButton(page, "Revoke");
  await expect(page.getByText("Link no longer available")).toBeVisible();
  const response = await secondPage.reload();

  expect(response?.status()).toBe(410);
  await expect(secondPage.getByRole("heading")).toHaveText(
    "Link no longer available",
  );
});
