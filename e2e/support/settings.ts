import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  for (const command of CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `PATH has none of ${CHROMIUM_COMMANDS.join(", ")}. Install Chromium or set CHROMIUM_PATH.`,
  );
}

export const e2eSettings = {
  chromiumPath: process.env.CHROMIUM_PATH ?? findChromium(),
  /** The web export under test. `npm run build:e2e` writes the default one. */
  webDirectory: process.env.E2E_WEB_DIRECTORY ?? "dev/app/dist",
  webPort: Number(process.env.E2E_WEB_PORT ?? 8095),
};
