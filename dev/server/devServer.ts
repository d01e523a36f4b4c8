import { createApp } from "@sheetwright/server/app";
import { parseServerConfig } from "@sheetwright/server/config";
import { migrateDatabase } from "@sheetwright/server/database/database";
import { createProductionDependencies } from "@sheetwright/server/dependencies";
import { startHttpServer } from "@sheetwright/server/http/httpServer";
import { createLogger } from "@sheetwright/server/logger";
import type { MailMessage } from "@sheetwright/server/mail/mailer";
import { startWorker } from "@sheetwright/server/startWorker";
import { createMissingDatabase } from "@sheetwright/server/test/localDatabase";
import { LOOPBACK_POLICY } from "@sheetwright/server/test/loopbackPolicy";
import { TEST_SETTINGS } from "@sheetwright/server/test/settings";
import { Hono } from "hono";
import createPrettyStream from "pino-pretty";
import { fakeReceiptVerifier } from "../billing/fakeReceiptVerifier";
import { startMailServer } from "./mailServer";
import { createOpenIdProvider } from "./openIdProvider";
import { seedTestLogins } from "./seed";

/**
 * Starts the production app and worker with stand-ins for mail, Apple, Google and the store. `settings`
 * needs `DATABASE_URL` and `PUBLIC_URL`. Resolves to a function that stops the server.
 */
export async function startDevServer(
  settings: NodeJS.ProcessEnv,
  onMessage?: (message: MailMessage) => void,
): Promise<() => Promise<void>> {
  const mailServer = await startMailServer(
    Number(settings.SMTP_PORT ?? 0),
    onMessage,
  );
  const config = parseServerConfig({
    ...TEST_SETTINGS,
    LOG_LEVEL: "warn",
    ...settings,
    SMTP_URL: mailServer.smtpUrl,
  });
  const logger = createLogger(config, createPrettyStream({ sync: true }));
  const openIdProvider = await createOpenIdProvider(config.PUBLIC_URL);
  const dependencies = {
    ...createProductionDependencies(config, logger),
    identityProviders: openIdProvider.identityProviders,
    receiptVerifier: fakeReceiptVerifier,
    webhookPolicy: LOOPBACK_POLICY,
  };

  await createMissingDatabase(config.DATABASE_URL);
  await migrateDatabase(dependencies.database);
  await seedTestLogins(dependencies);
  await dependencies.jobQueue.start();
  const stopWorker = await startWorker(dependencies);

  const app = new Hono()
    .route("/", mailServer.routes)
    .route("/", openIdProvider.routes);
  app.mount("/", createApp(dependencies).fetch, { replaceRequest: false });
  const httpServer = await startHttpServer({
    fetch: app.fetch,
    port: config.PORT,
  });

  return async () => {
    await httpServer.close();
    await stopWorker();
    await dependencies.threadPool.terminateThreads();
    await mailServer.close();
    await dependencies.database.$client.end();
  };
}
