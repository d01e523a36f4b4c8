import { readdirSync, readFileSync } from "node:fs";
import {
  commitProject,
  openSyncDevice,
} from "@sheetwright/core/test/syncDevice";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { lockWorkspace } from "../features/workspaces/access";
import { setUpTestServer } from "../test/testServer";

const SNAPSHOTS_URL = new URL("../../drizzle/meta/", import.meta.url);

it("has a migration for every table definition", async () => {
  const modules = import.meta.glob("../features/*/tables.ts", { eager: true });
  const definitions = Object.assign({}, ...Object.values(modules));
  const lastSnapshotName = readdirSync(SNAPSHOTS_URL)
    .filter((name) => name.endsWith("_snapshot.json"))
    .at(-1);
  const lastSnapshot = JSON.parse(
    readFileSync(new URL(lastSnapshotName, SNAPSHOTS_URL), "utf8"),
  );

  const missingStatements = await generateMigration(
    lastSnapshot,
    generateDrizzleJson(definitions, lastSnapshot.id, undefined, "snake_case"),
  );

  expect(missingStatements).toEqual([]);
});

describe("when the database ends its connections", () => {
  const server = setUpTestServer();
  const { database } = server.dependencies;

  /** Syncs a new project, and ends the other connections while the push waits for the workspace lock. */
  async function interruptPush() {
    const user = await server.signIn();
    const { engine, store } = await openSyncDevice({
      baseUrl: server.url,
      token: user.token,
      account: await user.getAccount(),
    });
    onTestFinished(() => engine.stopSyncing());
    await database.transaction(async (transaction) => {
      await lockWorkspace(transaction, user.workspaceId);
      await commitProject(store);
      await expect
        .poll(
          () =>
            database.execute(
              sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
            ),
          { timeout: 30_000 },
        )
        .toMatchObject({ rowCount: 1 });
      await transaction.execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
      );
    });
    return { user, engine };
  }

  it("stores an interrupted push once", async () => {
    const { user, engine } = await interruptPush();

    await engine.syncNow();

    expect(await user.pullRecords("part")).toMatchObject([{ name: "Shelf" }]);
  });

  it("frees the connection of a transaction that could not begin", async () => {
    const pool = database.$client;
    pool.once("acquire", (client) => {
      client
        .query("select pg_terminate_backend(pg_backend_pid())")
        .catch(() => undefined);
    });

    await expect(database.transaction(async () => undefined)).rejects.toThrow();

    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  });
});
