import type PgBoss from "pg-boss";
import { deleteExpiredRows } from "./database/deleteExpiredRows";
import { createJobQueue, QUEUES } from "./database/jobQueue";
import type { WorkerDependencies } from "./dependencies";
import { processFailedJob, processJob } from "./features/apiJobs/processJob";
import { MAX_TIME_LIMIT_MS } from "./features/apiJobs/schemas";
import { purgeDeletedProjects } from "./features/projects/purge";
import { processDelivery } from "./features/webhooks/deliveries";

/** Long enough for any running job to finish. */
export const STOP_TIMEOUT_MS = MAX_TIME_LIMIT_MS + 5_000;

/** The shortest interval that pg-boss allows. */
const POLLING_INTERVAL_SECONDS = 0.5;
/** Maintenance requeues the expired jobs of a crashed worker. */
const MAINTENANCE_INTERVAL_SECONDS = 5;
const DELIVERY_CONCURRENCY = 8;

/** Each `deleteRows` resolves to the number of rows that it deleted. */
const SCHEDULED_JOBS = [
  {
    name: QUEUES.purgeDeletedProjects,
    cron: "10 * * * *",
    deleteRows: purgeDeletedProjects,
  },
  {
    name: QUEUES.deleteExpiredRows,
    cron: "40 * * * *",
    deleteRows: deleteExpiredRows,
  },
];

/** Starts `concurrency` consumers, each of which processes one job at a time. */
async function consumeQueue<Data>(
  dependencies: WorkerDependencies,
  queue: string,
  processData: (
    dependencies: WorkerDependencies,
    data: Data,
  ) => Promise<unknown>,
  concurrency = 1,
): Promise<void> {
  const { jobQueue, logger } = dependencies;

  async function runJob({ id, data }: PgBoss.Job<Data>): Promise<void> {
    try {
      const result = await processData(dependencies, data);
      logger.info({ queue, id, result }, "Job completed");
    } catch (error) {
      logger.warn({ queue, id, err: error }, "Job failed");
      throw error;
    }
  }

  for (let index = 0; index < concurrency; index++) {
    const consumerId: string = await jobQueue.work<Data>(
      queue,
      { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS },
      // The notification skips the pause before the next poll, so a backlog drains without gaps.
      ([job]) => runJob(job).finally(() => jobQueue.notifyWorker(consumerId)),
    );
  }
}

/** Consumes every queue. Resolves to a function that stops when the running jobs have finished. */
export async function startWorker(
  services: Omit<WorkerDependencies, "jobQueue">,
): Promise<() => Promise<void>> {
  const { config, database, logger, getCurrentTime } = services;
  const jobQueue = createJobQueue(database, {
    schedule: true,
    supervise: true,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  jobQueue.on("error", (error) => logger.error(error, "Job queue failed"));
  await jobQueue.start();

  const dependencies = { ...services, jobQueue };
  await consumeQueue(
    dependencies,
    QUEUES.apiJobs,
    processJob,
    config.WORKER_THREAD_COUNT,
  );
  await consumeQueue(dependencies, QUEUES.failedApiJobs, processFailedJob);
  await consumeQueue(
    dependencies,
    QUEUES.webhookDeliveries,
    processDelivery,
    DELIVERY_CONCURRENCY,
  );
  for (const { name, cron, deleteRows } of SCHEDULED_JOBS) {
    await jobQueue.schedule(name, cron);
    await consumeQueue(dependencies, name, () =>
      deleteRows(database, getCurrentTime()),
    );
  }
  return () => jobQueue.stop({ timeout: STOP_TIMEOUT_MS });
}
