import closeWithGrace from "close-with-grace";
import PgBoss from "pg-boss";
import { parseBaseConfig } from "./config";
import { connectDatabase } from "./database/database";
import { deleteExpiredRows } from "./database/deleteExpiredRows";
import { purgeDeletedProjects } from "./features/projects/purge";
import { createLogger } from "./logger";

/** Each `run` resolves to the number of rows that it deleted. */
const SCHEDULED_JOBS = [
  {
    name: "purge-deleted-projects",
    cron: "10 * * * *",
    run: purgeDeletedProjects,
  },
  { name: "delete-expired-rows", cron: "40 * * * *", run: deleteExpiredRows },
];

const config = parseBaseConfig(process.env);
const logger = createLogger(config);
const database = connectDatabase(config, logger);
const boss = new PgBoss(config.DATABASE_URL);
boss.on("error", (error) => logger.error(error, "Job queue failed"));
await boss.start();

for (const { name, cron, run } of SCHEDULED_JOBS) {
  await boss.createQueue(name);
  await boss.schedule(name, cron);
  await boss.work(name, async () => {
    try {
      const rowCount = await run(database, new Date());
      logger.info({ job: name, rowCount }, "Job completed");
    } catch (error) {
      logger.error({ job: name, err: error }, "Job failed");
      throw error;
    }
  });
}
logger.info("Worker started");

closeWithGrace({ logger }, async ({ signal, err }) => {
  logger[err ? "fatal" : "info"]({ signal, err }, "Worker stopping");
  await boss.stop();
  await database.$client.end();
});
