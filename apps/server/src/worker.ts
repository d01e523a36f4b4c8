import closeWithGrace from "close-with-grace";
import { parseWorkerConfig } from "./config";
import { connectDatabase } from "./database/database";
import { PUBLIC_HTTPS_POLICY } from "./features/webhooks/policy";
import { createLogger } from "./logger";
import { STOP_TIMEOUT_MS, startWorker } from "./startWorker";
import { ThreadPool } from "./threads/threadPool";

const config = parseWorkerConfig(process.env);
const logger = createLogger(config);
const database = connectDatabase(config, logger);
const threadCount = config.WORKER_THREAD_COUNT;
const threadPool = new ThreadPool({
  minThreads: threadCount,
  maxThreads: threadCount,
});
const stopWorker = await startWorker({
  config,
  logger,
  database,
  threadPool,
  webhookPolicy: PUBLIC_HTTPS_POLICY,
  getCurrentTime: () => new Date(),
});

closeWithGrace({ logger, delay: STOP_TIMEOUT_MS }, async ({ signal, err }) => {
  logger[err ? "fatal" : "info"]({ signal, err }, "Worker stopping");
  await stopWorker();
  await threadPool.terminateThreads();
  await database.$client.end();
});
logger.info({ threadCount }, "Worker started");
