import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { e2eSettings } from "./e2e/support/settings";

const { chromiumPath, webDirectory, webPort } = e2eSettings;
const baseURL = `http://localhost:${webPort}`;

export default defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${webPort}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  reporter: "list",
  // A calculation can take its full 20 s.
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    // `page.route` does not see the requests that a service worker answers.
    serviceWorkers: "block",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      args: ["--disable-background-networking"],
    },
  },
  webServer: {
    command: "node --import tsx dev/server/e2eMain.ts",
    env: { PORT: String(webPort), WEB_DIRECTORY: webDirectory },
    url: `${baseURL}/health`,
    // The server drops its database on SIGTERM.
    gracefulShutdown: { signal: "SIGTERM", timeout: 5_000 },
  },
});
