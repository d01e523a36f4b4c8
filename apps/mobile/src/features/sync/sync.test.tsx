import {
  PROJECTS,
  REMNANTS,
  SYNC_CONFLICTS,
} from "@sheetwright/core/records/collections";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import {
  createAccount,
  createWorkspace,
} from "@sheetwright/core/test/accountFactories";
import {
  createProject,
  createProjectInputs,
} from "@sheetwright/core/test/factories";
import { createRunDriver } from "@sheetwright/core/test/recutFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import {
  createConflict,
  createSyncedDevice,
  editFirstPart,
} from "@sheetwright/core/test/syncFactories";
import {
  createRemnant,
  createRemnantContent,
} from "@sheetwright/core/test/workshopFactories";
import { buildStartChanges } from "@sheetwright/core/workshop/workshopChanges";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { deleteProject } from "@/features/projects/actions/updateProject";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime } from "@/test/screenSteps";

beforeEach(() => {
  jest.useFakeTimers();
});

/** Starts the app on the storage and the server of `device`. */
function renderDevice({ engine, server, storage }, options = {}) {
  engine.stopSyncing();
  return renderApp({ account: server.account, server, storage, ...options });
}

async function createDeviceWithRun() {
  const device = await createSyncedDevice();
  const run = createUnsavedRun(device.inputs);
  await saveRun(device.store, run);
  return { ...device, initialUrl: `/projects/${run.projectId}/runs/${run.id}` };
}

describe("sync status", () => {
  async function renderOfflineEdit() {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    device.server.isReachable = false;
    return renderDevice(device);
  }

  it("is absent for an offline guest", async () => {
    const { setOnline } = await renderApp({
      storage: await createProjectStorage([createProjectInputs()]),
    });
    await screen.findByText("Not calculated");

    await setOnline(false);

    expect(screen.queryByText(/Offline|to sync/)).not.toBeOnTheScreen();
  });

  it("lists the queued changes offline", async () => {
    const { user } = await renderOfflineEdit();

    await pressButton(user, "Offline, 1 change waiting to sync");

    expect(await screen.findByText("1 part changed")).toBeOnTheScreen();
  });

  it("clears the bar and the badge after a reconnect", async () => {
    const { user, setOnline } = await renderOfflineEdit();
    await screen.findByText("Waiting to sync");

    await setOnline(true);
    await pressButton(user, "Open menu");

    await screen.findByText("Synced just now");
    expect(
      screen.queryByText(/to sync/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it("shows the server's message and tries again on request", async () => {
    const device = await createSyncedDevice();
    device.server.setError(
      "GET /changes",
      "rate_limited",
      "Too many requests.",
    );
    const { user, server } = await renderDevice(device);
    await pressButton(user, /^Sync failed/);
    await screen.findByText(/Too many requests/);
    const requestCount = server.listRequests("GET /changes").length;

    await pressButton(user, "Try now");

    expect(server.listRequests("GET /changes")).toHaveLength(requestCount + 1);
  });

  it("pulls a teammate's project on foreground", async () => {
    const device = await createSyncedDevice();
    await renderDevice(device);
    await screen.findByText("Kitchen");
    device.workspace.setRecord(PROJECTS, createProject({ name: "Wardrobe" }));

    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    expect(await screen.findByText("Wardrobe")).toBeOnTheScreen();
  });

  it("does not call a workspace empty before it is downloaded", async () => {
    const device = await createSyncedDevice();
    device.server.isReachable = false;

    await renderDevice(device, { storage: undefined });

    expect(await screen.findByText("Nothing downloaded yet")).toBeOnTheScreen();
  });
});

describe("a run", () => {
  it("has a provisional number until it is uploaded", async () => {
    const device = await createDeviceWithRun();
    device.server.isReachable = false;
    const { setOnline } = await renderDevice(device, {
      initialUrl: device.initialUrl,
    });
    await screen.findByText(/^Run 1 \(not synced\)/);

    await setOnline(true);

    expect(await screen.findByText(/^Run 1 · /)).toBeOnTheScreen();
  });

  it("of another device opens once its content has arrived", async () => {
    const { engine, server, initialUrl } = await createDeviceWithRun();
    await engine.syncNow();
    const [content] = server.sync.getWorkspace().runContents.values();
    server.setHandler("GET /runs/:runId/content", () => ({
      body: "<html>Hotel Wi-Fi</html>",
    }));
    await renderDevice({ engine, server }, { initialUrl });
    await screen.findByText("This layout is not on this device");

    server.setHandler("GET /runs/:runId/content", () => ({ body: content }));
    await advanceTime(30_000);

    expect(
      await screen.findByRole("button", { name: "Workshop" }),
    ).toBeOnTheScreen();
  });
});

describe("a conflict", () => {
  async function renderConflict() {
    const device = await createSyncedDevice();
    const conflict = createConflict(device.inputs, {
      keptBy: device.server.account.user.id,
    });
    device.workspace.setRecord(SYNC_CONFLICTS, conflict);
    const app = await renderDevice(device, {
      initialUrl: `/projects/${conflict.projectId}`,
    });
    await screen.findByText("1 conflicting edit");
    return app;
  }

  it("shows both values and their authors offline", async () => {
    const { user, setOnline } = await renderConflict();
    await setOnline(false);

    await pressButton(user, "Review");

    expect(await screen.findByLabelText("A Shelf, Length")).toHaveTextContent(
      /600 mm.*Maya Lindqvist \(you\).*720 mm.*Former member/,
    );
  });

  it.each([
    ["Keep 600 mm", /^Part A,.*600/],
    ["Restore 720 mm", /^Part A,.*720/],
  ])("is resolved by %s", async (buttonName, expectedPartName) => {
    const { user } = await renderConflict();
    await pressButton(user, "Review");

    await pressButton(user, buttonName);

    expect(
      await screen.findByRole("button", { name: expectedPartName }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("1 conflicting edit")).not.toBeOnTheScreen();
  });

  it("returns its remnants to a started project that it restores", async () => {
    const device = await createSyncedDevice();
    const { store, inputs, workspace } = device;
    const remnant = createRemnant();
    const content = createRemnantContent(remnant);
    const run = createUnsavedRun(inputs, { content });
    const driver = await createRunDriver({
      inputs,
      run,
      remnants: [remnant],
      store,
    });
    await store.commitChanges(buildStartChanges(await driver.loadRun()));
    await deleteProject(store, inputs.project);
    await device.engine.syncNow();
    workspace.setRecord(
      SYNC_CONFLICTS,
      createConflict(inputs, {
        kind: "deletion",
        entityType: "project",
        entityId: inputs.project.id,
        replacedValues: { deletedAt: null },
      }),
    );
    const { user } = await renderDevice(device);
    await pressButton(user, "Review");

    await pressButton(user, "Restore Edited");

    await store.reloadState();
    expect(await store.loadRecords(REMNANTS)).toMatchObject([
      { usedByRunId: run.id },
    ]);
  });

  it("makes Calculate ask first", async () => {
    const { user } = await renderConflict();

    await pressButton(user, "Calculate");

    expect(
      await screen.findByText("Check 1 conflicting edit first?"),
    ).toBeOnTheScreen();
  });
});

describe("changes that cannot sync", () => {
  it("are saved as a copy after their project was purged", async () => {
    const device = await createSyncedDevice();
    await editFirstPart(device, { qty: 9 });
    device.workspace.purgeProject(device.inputs.project.id);
    const { user } = await renderDevice(device);
    await screen.findByText("Couldn’t sync 1 change");

    await pressButton(user, "Review");
    await pressButton(user, "Save as a copy");

    expect(
      await screen.findByRole("button", { name: /^Kitchen copy/ }),
    ).toHaveTextContent(/9 parts/);
  });

  it("are copied to a removed member's own workspace", async () => {
    const own = createWorkspace({ name: "Own" });
    const account = createAccount({ workspaces: [own, createWorkspace()] });
    const device = await createSyncedDevice(createProjectInputs(), account);
    await editFirstPart(device, { qty: 9 });
    device.server.account = { ...account, workspaces: [own] };
    const { user } = await renderDevice(device);
    await screen.findByText("You’re no longer in Oakline Joinery");

    await pressButton(user, "Copy to my workspace");

    expect(await screen.findByText("Kitchen copy")).toBeOnTheScreen();
  });

  it("are reported beside the projects when they are unreadable", async () => {
    const storage = await createProjectStorage([createProjectInputs()]);
    storage.values.set("guest/outbox/0000000002-entry", "{");

    await renderApp({ storage });

    expect(await screen.findByText("Kitchen")).toBeOnTheScreen();
    expect(
      screen.getByText("1 saved change couldn’t be read"),
    ).toBeOnTheScreen();
  });
});
