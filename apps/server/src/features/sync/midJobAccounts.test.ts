import { saveQuote } from "@sheetwright/core/quotes/quoteDrafts";
import {
  buildCreateChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  BANDS,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import { NO_BAND_EDGES } from "@sheetwright/core/records/part";
import { buildCreateSettingsChange } from "@sheetwright/core/records/settingsChanges";
import { createBand, openRecordStore } from "@sheetwright/core/test/factories";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { createQuoteContent } from "@sheetwright/core/test/quoteFactories";
import {
  createRunDriver,
  createShelfInputs,
} from "@sheetwright/core/test/recutFactories";
import {
  createRunContent,
  createUnsavedRun,
} from "@sheetwright/core/test/runFactories";
import {
  commitProject,
  openSyncDevice,
} from "@sheetwright/core/test/syncDevice";
import { createRemnant } from "@sheetwright/core/test/workshopFactories";
import { beforeAll, describe, expect, it } from "vitest";
import { openDevice } from "../../test/cuttingDevices";
import { createEmail } from "../../test/factories";
import type { TestUser } from "../../test/testClient";
import { setUpTestServer } from "../../test/testServer";
import { grantPlan } from "../billing/grantPlan";

const server = setUpTestServer();

/** Quotes a banded job, cuts its remnant, recuts a part and edits the other sheets. */
async function createGuestJob() {
  const storage = createMemoryKeyValueStore();
  const store = await openRecordStore(storage);
  const band = createBand({ name: "Oak" });
  const bandEdges = { ...NO_BAND_EDGES, top: band.id };
  const inputs = { ...createShelfInputs({ qty: 3, bandEdges }), bands: [band] };
  const remnants = [createRemnant()];
  const content = createRunContent(inputs, { remnants });
  const run = createUnsavedRun(inputs, { content });
  await store.commitChanges([buildCreateChange(BANDS, band.id, band)]);
  await commitProject(store, inputs);
  const driver = await createRunDriver({ inputs, run, remnants, store });
  await saveQuote(store, run.projectId, {
    quoteId: null,
    content: createQuoteContent({ runId: run.id }),
  });
  await driver.markFirstCut();
  await driver.saveRecut();
  await (await driver.splitRun()).saveEdit();
  return storage;
}

async function adoptAndSync(user: TestUser, storage) {
  const account = await user.getAccount();
  const { engine } = await openSyncDevice(
    { baseUrl: server.url, token: user.token, account },
    { storage },
  );
  await engine.syncNow();
  engine.stopSyncing();
}

describe("a guest who signs in during a job", () => {
  let user: TestUser;
  beforeAll(async () => {
    user = await server.signIn();
    await adoptAndSync(user, await createGuestJob());
  });

  it.each([
    ["band", [{ name: "Oak" }]],
    ["part", [{ qty: 3 }]],
    ["remnant", [{ usedSheetIndex: 0 }]],
    ["quote", [{ customer: "Anna Harlow" }]],
    ["cutMark", [{ sheetIndex: 0 }]],
    ["runProgress", [{ doneCutCount: 1 }, { doneCutCount: 0 }]],
    [
      "run",
      [
        { number: 1, kind: "computed" },
        { number: 2, kind: "recut" },
        { number: 3, kind: "continuation" },
        { number: 4, kind: "continuation" },
      ],
    ],
  ])("brings each %s to the server", async (entityType, expectedRecords) => {
    expect(await user.pullRecords(entityType)).toEqual(
      expect.arrayContaining(
        expectedRecords.map((record) => expect.objectContaining(record)),
      ),
    );
  });

  it("raises no conflict", async () => {
    expect(await user.pullRecords("syncConflict")).toEqual([]);
  });

  it("uses none of the monthly quota", async () => {
    expect((await user.getEntitlement()).monthlyCalcCount).toBe(0);
  });
});

describe("a guest who changed the currency from USD to EUR", () => {
  const createDollarSettings = buildCreateSettingsChange({
    currency: "USD",
    paperSize: "letter",
  });

  async function signInGuest(user: TestUser) {
    const storage = createMemoryKeyValueStore();
    const store = await openRecordStore(storage);
    await store.commitChanges([createDollarSettings]);
    const [settings] = await store.loadRecords(WORKSPACE_SETTINGS);
    await store.commitChanges([
      buildUpdateChange(WORKSPACE_SETTINGS, settings, { currency: "EUR" }),
    ]);
    await adoptAndSync(user, storage);
    return user.pullRecords("workspaceSettings");
  }

  it("brings it to a new account", async () => {
    expect(await signInGuest(await server.signIn())).toMatchObject([
      { currency: "EUR" },
    ]);
  });

  it("leaves the prices of an existing account in USD", async () => {
    const user = await server.signIn();
    await user.pushChanges([createDollarSettings]);

    expect(await signInGuest(user)).toMatchObject([{ currency: "USD" }]);
  });
});

describe("a user whose Pro ends during a nested job", () => {
  async function finishJobOnFree() {
    const email = createEmail();
    const user = await server.signIn(email);
    await grantPlan(
      server.dependencies.database,
      { email, plan: "pro", dayCount: 1 },
      server.currentTime,
    );
    const { store, syncChanges } = await openDevice(server, user);
    const inputs = createShelfInputs({ qty: 4 });
    inputs.project.cutType = "nested";
    const run = createUnsavedRun(inputs, { plan: "pro" });
    const driver = await createRunDriver({ inputs, run, store });
    await syncChanges();
    server.advanceTime({ days: 5 });

    await driver.markFirstCut();
    await driver.saveRecut();
    await (await driver.splitRun()).saveEdit(undefined, "nested");
    await syncChanges();
    return user;
  }

  it("keeps Pro on the job's recut and edit", async () => {
    const user = await finishJobOnFree();

    expect(await user.pullRecords("run")).toMatchObject(
      Array(4).fill({ plan: "pro", cutType: "nested" }),
    );
  });

  it("is charged only for the first run", async () => {
    const user = await finishJobOnFree();

    expect((await user.getEntitlement()).monthlyCalcCount).toBe(1);
  });
});
