import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

/** Debian asks for a password over TCP, and trusts the current user on this socket. */
const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";

/** Returns `DATABASE_URL`, or else the address of a database on this machine, as the current user. */
export function getLocalDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const url = new URL("postgresql://localhost/sheetwright_dev");
  url.username = userInfo().username;
  if (existsSync(DEBIAN_SOCKET_DIRECTORY))
    url.searchParams.set("host", DEBIAN_SOCKET_DIRECTORY);
  return url.href;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` on a connection of its own. Resolves to the row count. */
export async function runStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number | null> {
  const client = new Client(databaseUrl);
  try {
    await client.connect();
    return (await client.query(statement, values)).rowCount;
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database of the server of `databaseUrl`. */
function runAdminStatement(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<number | null> {
  return runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    statement,
    values,
  );
}

export async function createMissingDatabase(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runAdminStatement(
    databaseUrl,
    "select from pg_database where datname = $1",
    [name],
  );
  if (rowCount === 0)
    await runAdminStatement(
      databaseUrl,
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
}

/** Avoids `with (force)`, which fails for an ordinary role while autovacuum works on the database. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runAdminStatement(
    databaseUrl,
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
    [name],
  );
  await runAdminStatement(
    databaseUrl,
    `drop database if exists ${escapeIdentifier(name)}`,
  );
}
