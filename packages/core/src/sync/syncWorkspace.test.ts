import { beforeEach, describe, expect, it, vi } from "vitest";
import { buildCreateChange } from "../records/changes";
import {
  getCutMarkCollection,
  PROJECTS,
  SYNC_CONFLICTS,
} from "../records/collections";
import { saveRun } from "../runs/saveRun";
import { createPart, createProjectInputs } from "../test/factories";
import { createUnsavedRun } from "../test/runFactories";
import { commitProject, openSyncDevice } from "../test/syncDevice";
import {
  createConflict,
  createSyncedDevice,
  editFirstPart,
} from "../test/syncFactories";
import { discardUnreadableChanges, saveFailureAsCopy } from "./failures";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function corruptDocument({ storage }, keyPart) {
  storage.values.set(
    [...storage.values.keys()].find((key) => key.includes(keyPart)),
    "{",
  );
}

function markCut({ store }, run) {
  return store.commitChanges([
    buildCreateChange(getCutMarkCollection(run.id), store.createId(), {
      sheetIndex: 0,
      cutOrder: 1,
    }),
  ]);
}

async function createDeviceWithRun() {
  const device = await createSyncedDevice();
  const run = createUnsavedRun(device.inputs);
  await saveRun(device.store, run);
  await markCut(device, run);
  await device.engine.syncNow();
  return { ...device, run };
}

describe("push", () => {
  it("sends 2,500 parts in three requests", async () => {
    const { engine, store, server } = await createSyncedDevice();
    await commitProject(
      store,
      createProjectInputs({
        parts: Array.from({ length: 2_500 }, () => createPart()),
      }),
    );
    await engine.syncNow();
    expect(server.listRequests("PUT /projects").slice(1)).toHaveLength(3);
  });

  it("keeps an acknowledged edit in the outbox until a pull succeeds", async () => {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    device.server.setError("GET /changes", "rate_limited");
    await device.engine.syncNow();
    expect(device.store.state.getState().outbox).toHaveLength(1);
  });

  it("uploads a run with the issue time of the entitlement that allowed it", async () => {
    const { engine, store, server, session, inputs } =
      await createSyncedDevice();
    const { entitlement } = server.account;
    await saveRun(store, createUnsavedRun(inputs));
    await session.saveEntitlement({
      ...entitlement,
      issuedAt: "2040-01-01T00:00:00.000Z",
    });
    await engine.syncNow();
    expect(server.listRequests("POST /runs")[0].body.entitlementIssuedAt).toBe(
      entitlement.issuedAt,
    );
  });
});

describe("pull", () => {
  it("lists the projects on a new device before the feed arrives", async () => {
    const { server } = await createSyncedDevice();
    server.setError("GET /changes", "rate_limited");
    const { engine, store } = await openSyncDevice(server);
    await engine.syncNow();
    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { name: "Kitchen" },
    ]);
  });

  it("neither writes nor publishes when nothing has changed", async () => {
    const { engine, store, storage } = await createSyncedDevice();
    const state = store.state.getState();
    storage.remainingWriteCount = 0;
    await engine.syncNow();
    expect(engine.state.getState().error).toBeNull();
    expect(store.state.getState()).toBe(state);
  });

  it("keeps the identity of an unchanged record", async () => {
    const inputs = createProjectInputs({ parts: [createPart(), createPart()] });
    const { engine, store, workspace, partCollection } =
      await createSyncedDevice(inputs);
    const [unchangedPart, changedPart] =
      await store.loadRecords(partCollection);
    workspace.setRecord(partCollection, { ...changedPart, qty: 9 });
    await engine.syncNow();
    const parts = await store.loadRecords(partCollection);
    expect(parts[0]).toBe(unchangedPart);
    expect(parts[1].qty).toBe(9);
  });

  it("removes a purged project with its records, run contents and conflicts", async () => {
    const { engine, store, storage, workspace, inputs } =
      await createDeviceWithRun();
    workspace.setRecord(SYNC_CONFLICTS, createConflict(inputs));
    workspace.purgeProject(inputs.project.id);
    await engine.syncNow();
    expect([...storage.values.keys()]).toEqual([`${store.namespace}/feed`]);
  });

  it("downloads another device's run in the background", async () => {
    const { server, run } = await createDeviceWithRun();
    const { engine, store } = await openSyncDevice(server);
    await engine.syncNow();
    await vi.advanceTimersByTimeAsync(0);
    expect(await store.storage.readRunContent(run.id)).toEqual(run.content);
  });
});

describe("rejected operations", () => {
  async function editPurgedProject() {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    device.workspace.purgeProject(device.inputs.project.id);
    return device;
  }

  it.each([0, 1, 2, 3, 4, Number.POSITIVE_INFINITY])(
    "become one failure with a local copy when the app is killed after %d writes",
    async (writeCount) => {
      const { engine, storage, server } = await editPurgedProject();
      storage.remainingWriteCount = writeCount;
      await engine.syncNow();
      storage.remainingWriteCount = Number.POSITIVE_INFINITY;
      const restarted = await openSyncDevice(server, { storage });
      await restarted.engine.syncNow();
      expect(restarted.store.state.getState()).toMatchObject({
        outbox: [],
        failures: [{ localCopy: { parts: [{ qty: 9 }] } }],
      });
    },
  );

  it("include an edit made while the purge is being pulled", async () => {
    const device = await createSyncedDevice();
    const { engine, store, server, workspace, inputs } = device;
    const editOnce = vi
      .fn()
      .mockImplementationOnce(() => editFirstPart(device, { qty: 9 }));
    workspace.purgeProject(inputs.project.id);
    server.setHandler("GET /changes", async ({ query }) => {
      await editOnce();
      return { body: workspace.getFeedPage(query.cursor, query.limit) };
    });
    await engine.syncNow();
    expect(store.state.getState().failures).toMatchObject([
      { localCopy: { parts: [{ qty: 9 }] } },
    ]);
  });

  it("are traced to their project through a run", async () => {
    const { server, storage, run } = await createDeviceWithRun();
    const restarted = await openSyncDevice(server, { storage });
    await markCut(restarted, run);
    server.setError("PUT /runs/:runId/cuts", "invalid_request");
    await restarted.engine.syncNow();
    expect(restarted.store.state.getState().failures).toMatchObject([
      { localCopy: { project: { name: "Kitchen" } } },
    ]);
  });

  it("can be saved as a new project", async () => {
    const { engine, store } = await editPurgedProject();
    await engine.syncNow();
    await saveFailureAsCopy(store, store.state.getState().failures[0]);
    await engine.syncNow();
    expect(await store.storage.readServerRecords(PROJECTS)).toMatchObject([
      { name: "Kitchen copy" },
    ]);
  });

  it("return to their run when the workspace still has it", async () => {
    const device = await createDeviceWithRun();
    const { engine, store, server, run } = device;
    await markCut(device, run);
    server.setError("PUT /runs/:runId/cuts", "invalid_request");
    await engine.syncNow();
    await saveFailureAsCopy(store, store.state.getState().failures[0]);
    expect(await store.loadRecords(getCutMarkCollection(run.id))).toHaveLength(
      2,
    );
  });

  it("are isolated from the rest of a batch that the server refuses whole", async () => {
    const device = await createSyncedDevice();
    const { engine, store, server, workspace, partCollection } = device;
    server.setHandler("PUT /projects", ({ body: { operations } }) =>
      operations.some(({ changedValues }) => changedValues.qty)
        ? {
            status: 400,
            body: { error: { code: "invalid_request", message: "Refused" } },
          }
        : {
            body: {
              results: operations.map((operation) =>
                workspace.applyOperation(operation),
              ),
            },
          },
    );
    for (const values of [{ lengthMm: 1 }, { qty: 9 }, { widthMm: 2 }])
      await editFirstPart(device, values);
    await engine.syncNow();
    expect(await store.loadRecords(partCollection)).toMatchObject([
      { lengthMm: 1, qty: 4, widthMm: 2 },
    ]);
  });
});

describe("corrupt storage", () => {
  it("pulls a collection again after it failed to load", async () => {
    const device = await createSyncedDevice();
    const { engine, store, partCollection } = device;
    corruptDocument(device, "/records/part/");
    await expect(store.loadRecords(partCollection)).rejects.toThrow();
    await engine.syncNow();
    expect(await store.loadRecords(partCollection)).toMatchObject([
      { name: "Shelf" },
    ]);
  });

  it("pulls a collection again when a page cannot be merged into it", async () => {
    const device = await createSyncedDevice();
    const { engine, store, workspace, partCollection } = device;
    corruptDocument(device, "/records/part/");
    workspace.setRecord(partCollection, createPart({ name: "Door" }));
    await engine.syncNow();
    expect(await store.loadRecords(partCollection)).toMatchObject([
      { name: "Shelf" },
      { name: "Door" },
    ]);
  });

  it("downloads a run's content again on demand", async () => {
    const device = await createDeviceWithRun();
    const { engine, store, run } = device;
    corruptDocument(device, `/runs/${run.id}`);
    expect(await engine.loadRunContent(store, run.id)).toEqual(run.content);
  });

  it("reports an unsent run whose content is corrupt", async () => {
    const device = await createSyncedDevice();
    await saveRun(device.store, createUnsavedRun(device.inputs));
    corruptDocument(device, "/runs/");
    await device.engine.syncNow();
    expect(device.store.state.getState().failures).toMatchObject([
      { message: expect.stringContaining("damaged") },
    ]);
  });

  it("syncs the entries after a corrupt one", async () => {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    corruptDocument(device, "/outbox/");
    await editFirstPart(device, { name: "Door" });
    const { engine, store } = await openSyncDevice(device.server, device);
    await engine.syncNow();
    expect(
      await store.storage.readServerRecords(device.partCollection),
    ).toMatchObject([{ name: "Door" }]);
  });

  it("reports a corrupt entry until it is discarded", async () => {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    corruptDocument(device, "/outbox/");
    const { store } = await openSyncDevice(device.server, device);
    expect(store.state.getState().unreadableKeys).toHaveLength(1);
    await discardUnreadableChanges(store);
    expect(store.state.getState().unreadableKeys).toEqual([]);
  });
});
