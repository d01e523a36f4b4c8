import { networkInterfaces } from "node:os";
import type { MailMessage } from "@sheetwright/server/mail/mailer";
import { getLocalDatabaseUrl } from "@sheetwright/server/test/localDatabase";
import { describeStartError } from "./describeStartError";
import { startDevServer } from "./devServer";
import { TEST_LOGINS } from "./testLogins";

/** Returns the address at which a phone on the same network reaches this machine. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return lanInterface?.address ?? "localhost";
}

function printMessage({ to, subject, text }: MailMessage): void {
  const links = text.match(/https?:\S+/g) ?? [];
  console.log([`Mail to ${to}: ${subject}`, ...links].join("\n  "));
}

// Expo reads the last two as well.
const {
  PORT = "3000",
  RCT_METRO_PORT: websitePort = "8081",
  REACT_NATIVE_PACKAGER_HOSTNAME: lanHost = getLanHost(),
} = process.env;
const websiteUrl = `http://localhost:${websitePort}`;
const settings = {
  PUBLIC_URL: `http://${lanHost}:${PORT}`,
  WEBSITE_ORIGINS: `${websiteUrl},http://${lanHost}:${websitePort}`,
  ...process.env,
  PORT,
  DATABASE_URL: getLocalDatabaseUrl(),
};

console.log(`
Open Sheetwright
  In a browser: ${websiteUrl}
  On a phone:   install the development build (see README.md), join this network and scan Expo's QR code
`);

try {
  await startDevServer(settings, printMessage);
  console.log(`
The server runs at ${settings.PUBLIC_URL}. Sign-in codes are printed here.
  Sign in as ${TEST_LOGINS.teamAdmin.email}, or with any address. dev/README.md lists the test logins.
`);
} catch (error) {
  console.error(
    `\n${describeStartError(error as Error, settings.DATABASE_URL, process.platform)}\n`,
  );
  process.exit(1);
}
