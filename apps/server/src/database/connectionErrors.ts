import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";

/**
 * Lets `pool` outlive a database restart. pg listens for errors only on idle connections, so
 * one that fails during a transaction would otherwise end the process.
 */
export function handleConnectionErrors(pool: Pool, logger: Logger): void {
  function discardClient(this: PoolClient, error: Error): void {
    // Drizzle does not release a client whose `begin` fails, and does release one that fails later.
    this.release(error);
    this.release = () => undefined;
  }

  pool.on("error", (error) => logger.error(error, "Idle connection failed"));
  pool.on("acquire", (client) => client.once("error", discardClient));
  pool.on("release", (_error, client) => client.off("error", discardClient));
}
