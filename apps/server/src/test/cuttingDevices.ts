import { buildCreateChange } from "@sheetwright/core/records/changes";
import {
  getCutMarkCollection,
  getRunProgressCollection,
  REMNANTS,
} from "@sheetwright/core/records/collections";
import type { RecordChange } from "@sheetwright/core/records/operation";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { openSyncDevice } from "@sheetwright/core/test/syncDevice";
import {
  createCuttingRun,
  createRemnant,
  createRemnantContent,
} from "@sheetwright/core/test/workshopFactories";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import {
  buildCancelChanges,
  buildMarkChanges,
  buildStartChanges,
  buildUnmarkChanges,
} from "@sheetwright/core/workshop/workshopChanges";
import { onTestFinished } from "vitest";
import type { TestUser } from "./testClient";
import type { setUpTestServer } from "./testServer";

export type TestServer = ReturnType<typeof setUpTestServer>;

const FIRST_STEP = { sheetIndex: 0, stepIndex: 0 };

/** Opens the app's record store and sync engine. Changes stay on the device until `syncChanges`. */
export async function openDevice(server: TestServer, user: TestUser) {
  const { engine, store } = await openSyncDevice(
    {
      account: await user.getAccount(),
      baseUrl: server.url,
      token: user.token,
    },
    { workspaceId: user.workspaceId },
  );
  onTestFinished(() => engine.stopSyncing());
  await engine.syncNow();

  async function loadRun({ id, projectId, content }: UnsavedRun) {
    const progressRecords = await store.loadRecords(
      getRunProgressCollection(projectId),
    );
    return createCuttingRun({
      projectId,
      runId: id,
      content,
      marks: (await store.loadRecords(getCutMarkCollection(id))).filter(
        isLiveRecord,
      ),
      progress: progressRecords
        .filter(isLiveRecord)
        .find((progress) => progress.id === id),
      remnants: await store.loadRecords(REMNANTS),
    });
  }

  function createAction(buildChanges: (run: CuttingRun) => RecordChange[]) {
    return async (run: UnsavedRun) =>
      store.commitChanges(buildChanges(await loadRun(run)));
  }

  return {
    store,
    loadRun,
    syncChanges: () => engine.syncNow(),
    startRun: createAction(buildStartChanges),
    cancelRun: createAction((run) => buildCancelChanges(run, new Date())),
    markFirstCut: createAction((run) =>
      buildMarkChanges(run, FIRST_STEP, store.createId),
    ),
    undoFirstCut: createAction((run) =>
      buildUnmarkChanges(run, FIRST_STEP, new Date()),
    ),
  };
}

/** Returns the devices of two members, and two drafts whose first sheet is the same remnant. */
export async function createCuttingTeam(server: TestServer) {
  const admin = await server.signIn();
  const inputs = await admin.pushProject();
  const remnant = createRemnant();
  await admin.pushChanges([buildCreateChange(REMNANTS, remnant.id, remnant)]);
  const content = createRemnantContent(remnant);
  const run = createUnsavedRun(inputs, { content });
  const otherRun = createUnsavedRun(inputs, { content });
  await admin.uploadRun(run);
  await admin.uploadRun(otherRun);

  const maya = await openDevice(server, admin);
  const tom = await openDevice(server, await server.addMember(admin));
  return { admin, project: inputs.project, remnant, run, otherRun, maya, tom };
}

export async function syncInOrder(
  ...devices: { syncChanges: () => Promise<void> }[]
) {
  for (const device of devices) await device.syncChanges();
}
