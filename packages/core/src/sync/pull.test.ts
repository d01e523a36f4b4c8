import { beforeEach, describe, expect, it, vi } from "vitest";
import { MAX_FEED_PAGE_SIZE } from "../api/sync";
import { buildCreateChange } from "../records/changes";
import { getCutMarkCollection } from "../records/collections";
import { saveRun } from "../runs/saveRun";
import { createPart } from "../test/factories";
import { createUnsavedRun } from "../test/runFactories";
import { openSyncDevice } from "../test/syncDevice";
import { createSyncedDevice, editFirstPart } from "../test/syncFactories";
import { saveFailureAsCopy } from "./failures";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

/** The device has one part, and the server has `pageCount` pages of further ones. */
async function createOutdatedDevice(pageCount) {
  const device = await createSyncedDevice();
  for (let index = 0; index < pageCount * MAX_FEED_PAGE_SIZE; index++)
    device.workspace.setRecord(device.partCollection, createPart());
  return device;
}

/** Calls `onRequest` before the server answers the request for page `pageNumber`, which counts from 1. */
function interceptPage({ server, workspace }, pageNumber, onRequest) {
  let requestCount = 0;
  server.setHandler("GET /changes", ({ query }) => {
    requestCount += 1;
    const response = requestCount === pageNumber ? onRequest() : undefined;
    return (
      response ?? { body: workspace.getFeedPage(query.cursor, query.limit) }
    );
  });
}

describe("a pull of several pages", () => {
  it("stores the records of every page", async () => {
    const { engine, store, partCollection } = await createOutdatedDevice(4);
    await engine.syncNow();
    expect(await store.loadRecords(partCollection)).toHaveLength(4_001);
  });

  it("writes a collection three times for seven pages", async () => {
    const { engine, store } = await createOutdatedDevice(7);
    const writeRecords = vi.spyOn(store.storage, "writeServerRecords");
    await engine.syncNow();
    expect(writeRecords).toHaveBeenCalledTimes(3);
  });

  it("fetches the unstored pages again after a failed request", async () => {
    const device = await createOutdatedDevice(3);
    const { engine, store, partCollection } = device;
    interceptPage(device, 3, () => ({ status: 400, body: "" }));
    await engine.syncNow();
    await engine.syncNow();
    expect(await store.loadRecords(partCollection)).toHaveLength(3_001);
  });

  it("removes the records of a project that a later page purges", async () => {
    const device = await createOutdatedDevice(5);
    const { engine, store, workspace, inputs, partCollection } = device;
    interceptPage(device, 5, () => workspace.purgeProject(inputs.project.id));
    await engine.syncNow();
    expect(await store.loadRecords(partCollection)).toEqual([]);
  });
});

describe("a page with a purged project and a copy of its run", () => {
  it("keeps the run's cut marks", async () => {
    const device = await createSyncedDevice();
    const { engine, store, server, workspace, inputs } = device;
    const run = createUnsavedRun(inputs);
    const markCollection = getCutMarkCollection(run.id);
    const mark = { sheetIndex: 0, cutOrder: 1 };
    await saveRun(store, run, [
      buildCreateChange(markCollection, store.createId(), mark),
    ]);
    await engine.syncNow();
    const otherDevice = await openSyncDevice(server);
    await otherDevice.engine.syncNow();

    await editFirstPart(device, { qty: 9 });
    workspace.purgeProject(inputs.project.id);
    await engine.syncNow();
    await saveFailureAsCopy(store, store.state.getState().failures[0]);
    await engine.syncNow();
    await otherDevice.engine.syncNow();

    expect(await otherDevice.store.loadRecords(markCollection)).toMatchObject([
      mark,
    ]);
  });
});
