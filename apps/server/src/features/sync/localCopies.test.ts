import {
  buildCreateChange,
  buildDeleteChange,
} from "@sheetwright/core/records/changes";
import {
  getCutMarkCollection,
  getQuoteCollection,
  PROJECTS,
  REMNANTS,
} from "@sheetwright/core/records/collections";
import { buildCreateSettingsChange } from "@sheetwright/core/records/settingsChanges";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import { saveFailureAsCopy } from "@sheetwright/core/sync/failures";
import { createQuoteContent } from "@sheetwright/core/test/quoteFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import {
  commitProject,
  openSyncDevice,
} from "@sheetwright/core/test/syncDevice";
import {
  createCutMarks,
  createRemnant,
} from "@sheetwright/core/test/workshopFactories";
import { describe, expect, it, onTestFinished } from "vitest";
import { setUpTestServer } from "../../test/testServer";
import { purgeDeletedProjects } from "../projects/purge";

const server = setUpTestServer();

/** Syncs a project with one run, and then adds a second run, a mark, a quote and a remnant without syncing. */
async function createUnsyncedWork(user) {
  const connection = {
    baseUrl: server.url,
    token: user.token,
    account: await user.getAccount(),
  };
  const { workspaceId } = user;
  const { engine, store, storage } = await openSyncDevice(connection, {
    workspaceId,
  });
  await store.commitChanges([
    buildCreateSettingsChange({ currency: "GBP", paperSize: "a4" }),
  ]);
  const inputs = await commitProject(store);
  const runs = [createUnsavedRun(inputs), createUnsavedRun(inputs)];
  await saveRun(store, runs[0]);
  await engine.syncNow();
  engine.stopSyncing();

  await saveRun(store, runs[1]);
  const quote = {
    ...createQuoteContent({ runId: runs[1].id }),
    issuedOn: "2027-01-15",
  };
  await store.commitChanges([
    buildCreateChange(
      getCutMarkCollection(runs[0].id),
      store.createId(),
      createCutMarks(1)[0],
    ),
    buildCreateChange(
      getQuoteCollection(inputs.project.id),
      store.createId(),
      quote,
    ),
    buildCreateChange(
      REMNANTS,
      store.createId(),
      createRemnant({ location: "Rack 2" }),
    ),
  ]);

  async function restartAndSync() {
    const device = await openSyncDevice(connection, { storage, workspaceId });
    onTestFinished(() => device.engine.stopSyncing());
    await device.engine.syncNow();
    return device;
  }
  return { project: inputs.project, restartAndSync };
}

async function copyPurgedProject() {
  const user = await server.signIn();
  const { project, restartAndSync } = await createUnsyncedWork(user);
  await user.pushChanges([buildDeleteChange(PROJECTS, project, new Date())]);
  await purgeDeletedProjects(
    server.dependencies.database,
    new Date("2028-01-01"),
  );
  const { engine, store } = await restartAndSync();
  await saveFailureAsCopy(store, store.state.getState().failures[0]);
  await engine.syncNow();
  return user;
}

async function copyAsRemovedMember() {
  const admin = await server.signIn();
  const member = await server.addMember(admin);
  const { restartAndSync } = await createUnsyncedWork(member);
  await admin.delete(
    `/workspaces/${admin.workspaceId}/members/${member.userId}`,
  );
  const { engine } = await restartAndSync();
  await engine.copyToOwnWorkspace(admin.workspaceId);
  await engine.syncNow();
  member.workspaceId = (await member.getAccount()).ownWorkspaceId;
  return member;
}

describe.each([
  ["the copy of a purged project", copyPurgedProject],
  ["a removed member's copy", copyAsRemovedMember],
])("%s", (_description, createCopy) => {
  it.each([
    ["run", [{ number: 1 }, { number: 2 }]],
    ["cutMark", [{ cutOrder: 1 }]],
    ["workspaceSettings", [{ currency: "GBP" }]],
    ["quote", [{ customer: "Anna Harlow" }]],
    ["remnant", [{ location: "Rack 2" }]],
  ])("brings each %s to the server", async (entityType, expectedRecords) => {
    const user = await createCopy();

    expect(await user.pullRecords(entityType)).toMatchObject(expectedRecords);
  });

  it("does not charge a synced run again", async () => {
    const user = await createCopy();

    expect((await user.getEntitlement()).monthlyCalcCount).toBe(2);
  });
});
