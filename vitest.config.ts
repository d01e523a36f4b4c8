import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "packages/*/src/**/*.test.ts",
      "apps/server/src/**/*.test.ts",
      "dev/*/*.test.ts",
      "scripts/**/*.test.ts",
    ],
    // No test mocks a module, so files can share their imports.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
