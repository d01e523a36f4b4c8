import type { Page } from "@playwright/test";
import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { buyPlan } from "../support/planSteps";
import { openDrawerEntry } from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";

async function completePayment(page: Page, outcome: RegExp): Promise<void> {
  await tapButton(page, /^Get /);
  await tapButton(page, outcome);
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await openDrawerEntry(page, "See plans");
});

test("payments that grant no plan", async ({ page }) => {
  await captureMainScreen(page, "plans", "Save 33%");
  await completePayment(page, /^Cancel The/);
  await captureState(page, "plans-cancelled", "Purchase cancelled");
  await completePayment(page, /^Failure/);
  await captureState(page, "plans-failed", "The store declined");
  await completePayment(page, /^Expired pass/);
  await captureState(page, "plans-pass-expired", "pass ended");
  await completePayment(page, /^Pending/);
  await captureState(page, "plans-pending", "Payment pending");
});

test("a pass", async ({ page }) => {
  await buyPlan(page, "7-day pass");
  await captureState(page, "plans-bought");
  await tapButton(page, "Open menu");
  await captureState(page, "drawer-pass", "7 days left");
  await tapButton(page, "See plans");
  await tapButton(page, "Restore purchases");
  await captureState(page, "plans-restored", "restored");
});
