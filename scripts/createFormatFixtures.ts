/* Writes the storage of two devices and a database dump in the current formats. It needs PostgreSQL and pg_dump. */
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { ReceiptQueue } from "@sheetwright/core/plans/receiptQueue";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import { STORAGE_FORMAT_VERSION } from "@sheetwright/core/storage/documentStore";
import { recordRejections } from "@sheetwright/core/sync/failures";
import { openGuestStore } from "@sheetwright/core/sync/guestWork";
import {
  createRunDriver,
  createShelfInputs,
} from "@sheetwright/core/test/recutFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { editFirstPart } from "@sheetwright/core/test/syncFactories";
import { grantPlan } from "@sheetwright/server/features/billing/grantPlan";
import {
  getFixtureUrl,
  openStoredDevice,
} from "@sheetwright/server/test/storedDevice";
import type { TestUser } from "@sheetwright/server/test/testClient";
import { TestServer } from "@sheetwright/server/test/testServer";
import {
  commitLargeProject,
  fillWorkspace,
} from "./formatFixtures/fillWorkspace";

const server = new TestServer({});

/** Refuses to replace a file, because a released format's fixtures must never change. */
function writeFixture(fileName: string, text: string): void {
  mkdirSync(getFixtureUrl(STORAGE_FORMAT_VERSION, ""), { recursive: true });
  writeFileSync(getFixtureUrl(STORAGE_FORMAT_VERSION, fileName), text, {
    flag: "wx",
  });
}

function writeJsonFixture(fileName: string, value: unknown): void {
  writeFixture(fileName, `${JSON.stringify(value, null, 2)}\n`);
}

async function writeGuestDevice(): Promise<void> {
  const device = await openStoredDevice(server.url);
  await device.sessionStore.saveGuestSession("in");
  const store = await openGuestStore(device);
  await fillWorkspace(store, device.documents);
  await commitLargeProject(store);
  writeJsonFixture("guest.json", Object.fromEntries(device.storage.values));
}

/** Stores a started run with an edited recut and an edit of its unstarted sheets. */
async function writeEditedJobDevice(): Promise<void> {
  const device = await openStoredDevice(server.url);
  await device.sessionStore.saveGuestSession("mm");
  const driver = await createRunDriver({
    inputs: createShelfInputs({ qty: 3 }),
    store: await openGuestStore(device),
  });
  await driver.markFirstCut();
  const recut = await driver.saveRecut();
  await recut.saveEdit();
  const continuation = await driver.splitRun();
  await continuation.saveEdit();
  writeJsonFixture("editedJob.json", Object.fromEntries(device.storage.values));
}

/** Resolves to the ID of the synced run. */
async function writeUserDevice(user: TestUser): Promise<string> {
  const device = await openStoredDevice(server.url);
  await device.sessionStore.startUserSession({
    account: await user.getAccount(),
    token: String(user.token),
  });
  const { engine, store } = await device.openOwnWorkspace();
  const { inputs, runId } = await fillWorkspace(store, device.documents);
  // Both edits start from the same value, which raises a conflict.
  await editFirstPart({ store, inputs }, { groupName: "Base" });
  await editFirstPart({ store, inputs }, { groupName: "Sink base" });
  await engine.syncNow();
  engine.stopSyncing();

  await editFirstPart({ store, inputs }, { name: "Refused door" });
  const [operation] = store.state.getState().outbox[0].operations;
  await recordRejections(store, [{ operation, message: "Refused" }]);

  await editFirstPart({ store, inputs }, { qty: 9 });
  await saveRun(store, createUnsavedRun(inputs));
  await new ReceiptQueue({
    ...device,
    userId: user.userId,
  }).addUnverifiedPayment("receipt");
  writeJsonFixture("user.json", Object.fromEntries(device.storage.values));
  return runId;
}

async function writeDatabase(user: TestUser, runId: string): Promise<void> {
  const { database, config } = server.dependencies;
  const { email, workspaceId } = user;
  await database.transaction((transaction) =>
    grantPlan(
      transaction,
      { email, plan: "pro_api", dayCount: 30 },
      server.currentTime,
    ),
  );
  const link = await user.post("/share", { workspaceId, runId });
  const apiKey = await user.post(`/workspaces/${workspaceId}/api-keys`, {
    label: "Fixture",
  });
  writeJsonFixture("access.json", {
    sharePath: new URL(link.body.url).pathname,
    apiKey: apiKey.body.secret,
  });

  const dump = execFileSync(
    "pg_dump",
    ["--inserts", "--no-owner", "--no-privileges", config.DATABASE_URL],
    { encoding: "utf8" },
  );
  // Without psql's backslash commands, any client can restore it.
  writeFixture("database.sql", dump.replace(/^(\\.*|--.*)?\n/gm, ""));
}

await server.start();
try {
  const user = await server.signIn("maya@oakline.example");
  await writeEditedJobDevice();
  await writeGuestDevice();
  await writeDatabase(user, await writeUserDevice(user));
} finally {
  await server.stop();
}
