import { expect, type Page } from "@playwright/test";

export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate("navigator.serviceWorker.controller?.state"))
    .toBe("activated");
}

/** Another script URL installs as a new version. */
export async function installUpdate(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await navigator.serviceWorker.register("/service-worker.js?version=2");
  });
}
