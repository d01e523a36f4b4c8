import { fileURLToPath } from "node:url";
import closeWithGrace from "close-with-grace";
import { createApp } from "./app";
import { parseServerConfig } from "./config";
import { createProductionDependencies } from "./dependencies";
import { startHttpServer } from "./http/httpServer";
import { createLogger } from "./logger";

/** The output of `npm run build`. */
const WEB_DIRECTORY = fileURLToPath(
  new URL("../../mobile/dist/web", import.meta.url),
);

const config = parseServerConfig({ WEB_DIRECTORY, ...process.env });
const logger = createLogger(config);
const dependencies = createProductionDependencies(config, logger);
await dependencies.jobQueue.start();
const server = await startHttpServer({
  fetch: createApp(dependencies).fetch,
  port: config.PORT,
});

closeWithGrace({ logger }, async ({ signal, err }) => {
  logger[err ? "fatal" : "info"]({ signal, err }, "Server stopping");
  await server.close();
  await dependencies.threadPool.terminateThreads();
  await dependencies.database.$client.end();
});
logger.info({ port: server.port }, "Server started");
