import { test as baseTest, type Page } from "@playwright/test";

/** Adds `secondPage`: another device, with its own storage and network state. */
export const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});
