import { expect } from "@playwright/test";
import { createJobRequest } from "@sheetwright/server/test/jobFactories";
import { signIn } from "./support/accountSteps";
import { tapButton } from "./support/editorSteps";
import { test } from "./support/fixtures";
import { buyPlan } from "./support/planSteps";
import { openDrawerEntry } from "./support/projectSteps";

test("an integrator buys the plan, creates a key, tests a webhook and revokes the key", async ({
  page,
  receiverUrl,
}) => {
  await signIn(page);
  await openDrawerEntry(page, "Account");
  await tapButton(page, /^API keys and webhooks/);
  await tapButton(page, "See Pro + API");
  await buyPlan(page, "Pro + API");

  await tapButton(page, "New key");
  await page.getByRole("textbox", { name: "Name" }).fill("Web shop");
  await tapButton(page, "Create key");
  const keyText = page.getByText(/^sw_/);
  const jobOptions = {
    headers: { Authorization: `Bearer ${await keyText.textContent()}` },
    data: createJobRequest(),
  };
  await expect(await page.request.post("/v1/jobs", jobOptions)).toBeOK();

  await tapButton(page, "Add URL");
  await page.getByRole("textbox", { name: "URL" }).fill(receiverUrl);
  await tapButton(page, "Add webhook");
  await expect(page.getByText(/^whsec_/)).toBeVisible();
  await tapButton(page, /^Send test/);
  await expect(page.getByText("Delivered · 200")).toBeVisible();

  await page.reload();
  await expect(page.getByText("last used today")).toBeVisible();
  await expect(keyText).toBeHidden();

  await tapButton(page, "Revoke Web shop");
  await tapButton(page, "Revoke key");
  await expect(page.getByText("No keys yet")).toBeVisible();
  expect((await page.request.post("/v1/jobs", jobOptions)).status()).toBe(401);
});
