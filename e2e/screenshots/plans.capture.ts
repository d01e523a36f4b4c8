import type { Page } from "@playwright/test";
import { signIn } from "../support/accountSteps";
import { tapButton } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { buyPlan } from "../support/planSteps";
import { openDrawerEntry } from "../support/projectSteps";
import { captureMainScreen, captureState } from "./support/capture";
import { seedStoreOutage } from "./support/seedSteps";

async function completePayment(page: Page, outcome: RegExp): Promise<void> {
  await tapButton(page, /^Get /);
  await tapButton(page, outcome);
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
});

test("loading prices", async ({ page }) => {
  await seedStoreOutage(page, "unresponsive");
  await openDrawerEntry(page, "See plans");
  await captureState(page, "plans-loading-prices", "Choose your plan");
});

test("an unreachable store", async ({ page }) => {
  await seedStoreOutage(page, "unavailable");
  await openDrawerEntry(page, "See plans");
  await captureState(page, "plans-store-unreachable", "isn’t available");
});

test("payments that grant no plan", async ({ page }) => {
  await openDrawerEntry(page, "See plans");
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
  await openDrawerEntry(page, "See plans");
  await buyPlan(page, "7-day pass");
  await captureState(page, "plans-bought");
  await tapButton(page, "Open menu");
  await captureState(page, "drawer-pass", "7 days left");
  await tapButton(page, "See plans");
  await tapButton(page, "Restore purchases");
  await captureState(page, "plans-restored", "restored");
});
