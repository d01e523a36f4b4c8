import { fileURLToPath } from "node:url";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";
import type { Logger } from "pino";
import type { BaseConfig } from "../config";
import { handleConnectionErrors } from "./connectionErrors";
import { migrateJobQueue } from "./jobQueue";

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../../drizzle", import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
export type Executor = Database | Transaction;

export function connectDatabase(config: BaseConfig, logger: Logger): Database {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  handleConnectionErrors(pool, logger);
  return drizzle({ client: pool, casing: "snake_case" });
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await migrateJobQueue(database);
}
