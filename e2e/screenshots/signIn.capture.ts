import { expect } from "@playwright/test";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { createEmail, signIn } from "../support/accountSteps";
import { getField, tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { navigateBack } from "../support/projectSteps";
import { calculateLayout } from "../support/resultSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { rejectRequests, suspendRequests } from "./support/networkSteps";
import { openEditor } from "./support/seedSteps";

const MAX_CODE_ATTEMPT_COUNT = 5;

test("Welcome and the e-mail address", async ({ page, context }) => {
  await page.goto("/");
  await captureMainScreen(page, "sign-in-welcome", "Google");
  await tapButton(page, "Continue with e-mail");
  await getField(page, "E-mail address").fill("maya@");
  await tapButton(page, "Send code");
  await captureState(page, "sign-in-invalid-address", "Enter a valid");
  await getField(page, "E-mail address").fill(createEmail());
  await context.setOffline(true);
  await tapButton(page, "Send code");
  await captureState(page, "sign-in-offline", "needs a connection");
  await context.setOffline(false);
  await suspendRequests(page, "/auth/code");
  await getField(page, "E-mail address").press("Enter");
  await captureState(page, "sign-in-sending");
});

test("the code", async ({ page }) => {
  await page.goto("/sign-in/email");
  await getField(page, "E-mail address").fill(createEmail());
  await tapButton(page, "Send code");
  await captureState(page, "sign-in-code", "Check your e\u2011mail");
  const submitWrongCode = () =>
    Promise.all([
      page.waitForResponse("/auth/verify"),
      getField(page, "Code").fill("000000"),
    ]);
  await submitWrongCode();
  await captureState(page, "sign-in-wrong-code");
  for (let attempt = 1; attempt <= MAX_CODE_ATTEMPT_COUNT; attempt++) {
    await expect(getField(page, "Code")).toBeEmpty();
    await submitWrongCode();
  }
  await captureState(page, "sign-in-too-many-tries", /too many/i);
  await rejectRequests(page, "/auth/verify", {
    code: "code_expired",
    message: "That code has expired. Ask for a new one.",
  });
  await getField(page, "Code").fill("111111");
  await captureState(page, "sign-in-expired-code", "has expired");
});

test("trial used", async ({ page }) => {
  await openEditor(page, createProjectInputs());
  await calculateLayout(page);
  await navigateBack(page);
  await tapButton(page, "Calculate");
  await captureState(page, "sign-in-trial-used", "used your one try");
});

test("session expired", async ({ page }) => {
  const pullRequest = page.waitForRequest(/\/changes\?/, { timeout: 0 });
  await signIn(page);
  const { authorization } = (await pullRequest).headers();
  await page.request.post("/auth/sign-out", { headers: { authorization } });
  await page.reload();
  await captureState(
    page,
    "sign-in-session-expired",
    /You’ve been\ssigned out/,
  );
});
