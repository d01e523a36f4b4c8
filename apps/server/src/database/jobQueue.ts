import { sql } from "drizzle-orm";
import PgBoss from "pg-boss";
import type { Database, Transaction } from "./database";

export const QUEUES = {
  apiJobs: "api-jobs",
  /** The dead letter queue of `apiJobs`. */
  failedApiJobs: "failed-api-jobs",
  webhookDeliveries: "webhook-deliveries",
  purgeDeletedProjects: "purge-deleted-projects",
  deleteExpiredRows: "delete-expired-rows",
} as const;

/** Returns a pg-boss instance on the pool of `database`. Without `options` it only sends jobs. */
export function createJobQueue(
  database: Database,
  options: PgBoss.ConstructorOptions = {},
): PgBoss {
  return new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
    migrate: false,
    schedule: false,
    supervise: false,
    ...options,
  });
}

/** Creates or upgrades pg-boss's schema and creates the missing queues. */
export async function migrateJobQueue(database: Database): Promise<void> {
  const jobQueue = await createJobQueue(database, { migrate: true }).start();
  for (const name of Object.values(QUEUES)) await jobQueue.createQueue(name);
  await jobQueue.stop();
}

/** Returns the `db` option with which pg-boss inserts a job as part of `transaction`. */
export function joinTransaction(transaction: Transaction): PgBoss.Db {
  return {
    executeSql: (text, values) => {
      // Splitting at the placeholders leaves their numbers at the odd indices.
      const chunks = text
        .split(/\$(\d+)/)
        .map((chunk, index) =>
          index % 2 === 0
            ? sql.raw(chunk)
            : sql.param(values[Number(chunk) - 1]),
        );
      return transaction.execute(sql.join(chunks));
    },
  };
}
