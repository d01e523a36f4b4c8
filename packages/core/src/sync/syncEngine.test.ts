import { once } from "es-toolkit/function/once";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { loadProjectInputs } from "../projects/loadProjectInputs";
import { buildDeleteChange } from "../records/changes";
import { PROJECTS } from "../records/collections";
import { createSingleTabCoordinator } from "../storage/tabCoordinator";
import { createAccount, createWorkspace } from "../test/accountFactories";
import { createProject, createProjectInputs } from "../test/factories";
import { openSyncDevice } from "../test/syncDevice";
import { createSyncedDevice, editFirstPart } from "../test/syncFactories";
import { createSyncSession } from "./syncSession";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function createTeamDevice() {
  const [own, team] = [createWorkspace({ name: "Own" }), createWorkspace()];
  const device = await createSyncedDevice(
    createProjectInputs(),
    createAccount({ workspaces: [own, team] }),
  );
  function endMembership() {
    device.server.account = { ...device.server.account, workspaces: [own] };
    return device.engine.syncNow();
  }
  return { ...device, own, team, endMembership };
}

describe("SyncEngine", () => {
  it("syncs soon after an edit", async () => {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    await vi.advanceTimersByTimeAsync(500);
    expect(device.engine.countUnsyncedChanges()).toBe(0);
  });

  it("syncs soon after an edit made during a pull", async () => {
    const device = await createSyncedDevice();
    const editOnce = once(() => editFirstPart(device, { qty: 9 }));
    device.server.setHandler("GET /changes", async ({ query }) => {
      await editOnce();
      return { body: device.workspace.getFeedPage(query.cursor, query.limit) };
    });
    await device.engine.syncNow();
    await vi.advanceTimersByTimeAsync(500);
    expect(device.engine.countUnsyncedChanges()).toBe(0);
  });

  it("syncs the outbox of a workspace that is not selected", async () => {
    const device = await createTeamDevice();
    await editFirstPart(device, { qty: 9 });
    const { engine } = await openSyncDevice(device.server, device);
    expect(engine.listOutboxEntries()).toHaveLength(1);
    await engine.syncNow();
    expect(engine.listOutboxEntries()).toEqual([]);
  });

  it("stores nothing from a response that arrives after sign-out", async () => {
    const { engine, server, storage, workspace } = await createSyncedDevice();
    workspace.setRecord(PROJECTS, createProject());
    server.setHandler("GET /changes", async ({ query }) => {
      await engine.removeLocalData();
      return { body: workspace.getFeedPage(query.cursor, query.limit) };
    });
    await engine.syncNow();
    expect(storage.values.size).toBe(0);
  });

  it("sends no request once another user has signed in", async () => {
    const account = createAccount();
    const sessionStore = { getAccount: vi.fn(() => account) };
    const session = createSyncSession(sessionStore, account.user.id);
    sessionStore.getAccount.mockReturnValue(createAccount());
    await expect(session.client.sendRequest({})).rejects.toThrow("has ended");
  });

  it("keeps the edits of two tabs that sync at once", async () => {
    const { server, storage, inputs, partCollection } =
      await createSyncedDevice();
    const options = { storage, tabs: createSingleTabCoordinator() };
    const tabs = [
      await openSyncDevice(server, options),
      await openSyncDevice(server, options),
    ];
    for (const { store } of tabs) await store.loadRecords(partCollection);
    await editFirstPart({ ...tabs[0], inputs }, { qty: 9 });
    await editFirstPart({ ...tabs[1], inputs }, { name: "Door" });
    await Promise.all(tabs.map(({ engine }) => engine.syncNow()));
    for (const { store } of tabs) {
      expect(await store.loadRecords(partCollection)).toMatchObject([
        { qty: 9, name: "Door" },
      ]);
    }
  });
});

describe("a removed member", () => {
  it("keeps their unsynced edits until they decide", async () => {
    const device = await createTeamDevice();
    await editFirstPart(device, { qty: 9 });
    await device.endMembership();
    const { engine } = await openSyncDevice(device.server, device);
    await engine.syncNow();
    expect(engine.state.getState().removedWorkspaces).toMatchObject([
      { name: "Oakline Joinery", localCopies: [{ parts: [{ qty: 9 }] }] },
    ]);
  });

  it("copies the edited project to their own workspace", async () => {
    const device = await createTeamDevice();
    await editFirstPart(device, { qty: 9 });
    await device.endMembership();
    await device.engine.copyToOwnWorkspace(device.team.id);
    const store = await device.engine.selectWorkspace(device.own.id);
    const [copy] = await store.loadRecords(PROJECTS);
    expect(await loadProjectInputs(store, copy)).toMatchObject({
      parts: [{ qty: 9 }],
    });
  });

  it("is told which changes a copy leaves out", async () => {
    const { engine, store, inputs, endMembership } = await createTeamDevice();
    await store.commitChanges([
      buildDeleteChange(PROJECTS, inputs.project, new Date()),
    ]);
    await endMembership();
    expect(engine.state.getState().removedWorkspaces).toMatchObject([
      { omittedChangeTitles: ["Project deleted"] },
    ]);
  });

  it("has nothing of the workspace left after discarding it", async () => {
    const { engine, storage, team, endMembership } = await createTeamDevice();
    await endMembership();
    await engine.discardWorkspace(team.id);
    expect(storage.values.size).toBe(0);
  });

  it("is asked about unsynced edits after leaving", async () => {
    const device = await createTeamDevice();
    await editFirstPart(device, { qty: 9 });
    await device.engine.releaseWorkspace(device.team.id);
    expect(device.engine.state.getState().removedWorkspaces).toMatchObject([
      { unsyncedChangeCount: 1 },
    ]);
  });
});
