import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.capture.ts",
  outputDir: `../../${baseConfig.outputDir}`,
  timeout: 180_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 1,
    launchOptions: {
      ...baseConfig.use.launchOptions,
      // Phones do not hint glyphs, and hinting changes where text wraps.
      args: [
        ...baseConfig.use.launchOptions.args,
        "--font-render-hinting=none",
      ],
    },
  },
  webServer: { ...baseConfig.webServer, cwd: "../.." },
});
