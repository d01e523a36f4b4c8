import { readFileSync } from "node:fs";
import { ReceiptQueue } from "@sheetwright/core/plans/receiptQueue";
import { quoteDraftSchema } from "@sheetwright/core/quotes/quoteDrafts";
import {
  getPartCollection,
  getRunCollection,
  PROJECTS,
  SYNC_CONFLICTS,
} from "@sheetwright/core/records/collections";
import { ENTITIES } from "@sheetwright/core/records/entities";
import { runContentSchema } from "@sheetwright/core/records/runContent";
import { summarizeRun } from "@sheetwright/core/runs/summarizeRun";
import { openGuestStore } from "@sheetwright/core/sync/guestWork";
import { getQuoteDraftPrefix } from "@sheetwright/core/sync/namespaces";
import { describe, expect, it, onTestFinished } from "vitest";
import { getFixtureUrl, openStoredDevice } from "./test/storedDevice";
import { setUpTestServer } from "./test/testServer";

const EXPECTED_VALUES = Object.entries({
  workspaceSettings: { businessName: "Oakline Joinery", currency: "USD" },
  material: { material: "Birch", lengthMm: 2440, pricePerSheet: 50 },
  band: { name: "Oak ABS", thicknessMm: 2 },
  remnant: { location: "Rack 2", lengthMm: 700 },
  project: { name: "Kitchen" },
  stockSheet: { kerfMm: 4, trimMm: 10 },
  part: { name: "Door", lengthMm: 597, widthMm: 400 },
  run: { number: 1, sheetsUsed: 1, totalCost: 56.58 },
  runProgress: { deletedAt: null },
  quote: { customer: "Anna Harlow", marginPct: 25 },
  cutMark: { sheetIndex: 0, cutOrder: 1 },
});

/** Resolves to the first record of `entityType`, under the first record of each parent. */
async function loadFirstRecord(store, entityType) {
  const { parentType } = ENTITIES[entityType];
  const parentId = parentType && (await loadFirstRecord(store, parentType)).id;
  return (await store.loadRecords({ entityType, parentId }))[0];
}

async function syncDevice(device) {
  const { engine, store } = await device.openOwnWorkspace();
  onTestFinished(() => engine.stopSyncing());
  await engine.syncNow();
  return { engine, store };
}

describe.each([1])("format %i", (formatVersion) => {
  const readFixture = (fileName) =>
    readFileSync(getFixtureUrl(formatVersion, fileName), "utf8");
  const server = setUpTestServer({ databaseDump: readFixture("database.sql") });
  const { sharePath, apiKey } = JSON.parse(readFixture("access.json"));

  const openDevice = (fileName) =>
    openStoredDevice(server.url, JSON.parse(readFixture(fileName)));

  async function openGuest() {
    const device = await openDevice("guest.json");
    return { ...device, store: await openGuestStore(device) };
  }

  async function openUser() {
    const device = await openDevice("user.json");
    return { ...device, ...(await device.openOwnWorkspace()) };
  }

  /** Signs in on an empty device and pulls from the restored database. */
  async function openNewDevice() {
    const { session, token } = (
      await openDevice("user.json")
    ).sessionStore.state.getState();
    const device = await openStoredDevice(server.url);
    await device.sessionStore.startUserSession({
      account: session.account,
      token,
    });
    const { engine, store } = await syncDevice(device);
    await engine.loadRunContent(
      store,
      (await loadFirstRecord(store, "run")).id,
    );
    return { store };
  }

  describe.each([
    ["a guest's storage", openGuest],
    ["a user's storage", openUser],
    ["the database", openNewDevice],
  ])("%s", (_description, open) => {
    it.each(EXPECTED_VALUES)(
      "has a valid %s",
      async (entityType, expectedValues) => {
        const record = await loadFirstRecord((await open()).store, entityType);

        expect(ENTITIES[entityType].schema.parse(record)).toMatchObject(
          expectedValues,
        );
      },
    );

    it("has a run content that matches its summary", async () => {
      const { store } = await open();
      const run = await loadFirstRecord(store, "run");

      const content = runContentSchema.parse(
        await store.storage.readRunContent(run.id),
      );

      expect(run).toMatchObject(summarizeRun(content));
    });
  });

  it("restores a guest's session", async () => {
    const { sessionStore } = await openGuest();

    expect(sessionStore.state.getState().session).toEqual({
      kind: "guest",
      defaultUnit: "in",
    });
  });

  it("restores a quote draft", async () => {
    const { store, documents } = await openGuest();
    const { id } = await loadFirstRecord(store, "run");

    const drafts = await documents.readValidDocument(
      getQuoteDraftPrefix(store.namespace) + id,
      quoteDraftSchema.array(),
    );

    expect(drafts).toMatchObject([{ content: { notes: "Delivery in May" } }]);
  });

  it("uploads a guest's chunked outbox entry after a sign-in", async () => {
    const device = await openDevice("guest.json");
    const user = await server.signIn();
    await device.sessionStore.startUserSession({
      account: await user.getAccount(),
      token: user.token,
    });

    const { engine } = await syncDevice(device);

    expect(engine.countUnsyncedChanges()).toBe(0);
    expect(await user.pullRecords("part")).toHaveLength(301);
  });

  it("uploads a user's unsent edit and run", async () => {
    const { store } = await syncDevice(await openDevice("user.json"));
    const [{ id }] = await store.loadRecords(PROJECTS);

    expect(
      await store.storage.readServerRecords(getPartCollection(id)),
    ).toMatchObject([{ qty: 9 }]);
    expect(
      await store.storage.readServerRecords(getRunCollection(id)),
    ).toMatchObject([{ number: 1 }, { number: 2 }]);
  });

  it("restores a conflict", async () => {
    const { store } = await openUser();

    expect(await store.loadRecords(SYNC_CONFLICTS)).toMatchObject([
      { replacedValues: { groupName: "Base" } },
    ]);
  });

  it("restores a rejected change", async () => {
    const { store } = await openUser();

    expect(store.state.getState().failures).toMatchObject([
      { localCopy: { parts: [{ name: "Refused door" }] } },
    ]);
  });

  it("restores an unverified payment", async () => {
    const device = await openUser();

    expect(
      await new ReceiptQueue({
        ...device,
        userId: device.store.userId,
      }).readOpenPaymentStatus(),
    ).toBe("unverified");
  });

  it("serves a share link", async () => {
    expect(await (await fetch(server.url + sharePath)).text()).toContain(
      "<h1>Kitchen</h1>",
    );
  });

  it("accepts an API key", async () => {
    expect((await server.createClient(apiKey).get("/v1/jobs")).status).toBe(
      200,
    );
  });
});
