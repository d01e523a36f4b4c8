import closeWithGrace from "close-with-grace";
import { createApp } from "./app";
import { parseServerConfig } from "./config";
import { createProductionDependencies } from "./dependencies";
import { startHttpServer } from "./http/httpServer";
import { createLogger } from "./logger";

const config = parseServerConfig(process.env);
const logger = createLogger(config);
const dependencies = createProductionDependencies(config, logger);
const server = await startHttpServer({
  fetch: createApp(dependencies).fetch,
  port: config.PORT,
});
logger.info({ port: server.port }, "Server started");

closeWithGrace({ logger }, async ({ signal, err }) => {
  logger[err ? "fatal" : "info"]({ signal, err }, "Server stopping");
  await server.close();
  await dependencies.database.$client.end();
});
