import { WORKSPACE_SETTINGS } from "@sheetwright/core/records/collections";
import { buildCreateSettingsChange } from "@sheetwright/core/records/settingsChanges";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { openRecordStore } from "@sheetwright/core/test/factories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { openSyncDevice } from "@sheetwright/core/test/syncDevice";
import { screen } from "@testing-library/react-native";
import { updateWorkspaceSettings } from "@/records/workspaceSettings";
import {
  pressButton,
  pressKeys,
  waitUntilFormCloses,
} from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime, selectOption } from "@/test/screenSteps";

const DIALOG_TITLE = "Prices are now in EUR";
const POLL_INTERVAL_MS = 30_000;

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns a server whose workspace is in `currency`, and a function that changes it on another device. */
async function createWorkspace(currency) {
  const server = new FakeServer(createAccount());
  const { engine, store } = await openSyncDevice(server);
  await store.commitChanges([
    buildCreateSettingsChange({ currency, paperSize: "a4" }),
  ]);
  await engine.syncNow();

  async function changeToEuro() {
    await updateWorkspaceSettings(store, { currency: "EUR" });
    await engine.syncNow();
    await advanceTime(POLL_INTERVAL_MS);
  }

  return { server, account: server.account, changeToEuro };
}

describe("a change of currency", () => {
  async function renderTeammateChange() {
    const workspace = await createWorkspace("GBP");
    const app = await renderApp(workspace);
    await advanceTime(1_000);
    await workspace.changeToEuro();
    await screen.findByText(DIALOG_TITLE);
    return app;
  }

  it("is explained to the user who makes it", async () => {
    const { user } = await renderApp({
      ...(await createWorkspace("GBP")),
      initialUrl: "/account",
    });

    await pressButton(user, /GBP £/);
    await selectOption(user, /Euro/);

    expect(await screen.findByText(DIALOG_TITLE)).toBeOnTheScreen();
  });

  it("tells a teammate that the numbers have stayed", async () => {
    await renderTeammateChange();

    expect(screen.getByText(/£80.00 is now €80.00/)).toBeOnTheScreen();
  });

  it("is announced again after a restart", async () => {
    const { restartApp } = await renderTeammateChange();

    await restartApp();

    expect(await screen.findByText(DIALOG_TITLE)).toBeOnTheScreen();
  });

  it("is not announced again once acknowledged", async () => {
    const { user, restartApp } = await renderTeammateChange();
    await pressButton(user, "OK");

    await restartApp();
    await advanceTime(1_000);

    expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
  });

  it("is not announced to a device that has shown no other currency", async () => {
    const workspace = await createWorkspace("GBP");
    await workspace.changeToEuro();

    await renderApp({ ...workspace, initialUrl: "/account" });
    await screen.findByRole("button", { name: /EUR €/ });
    await advanceTime(1_000);

    expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
  });

  it("is announced to a guest whose prices move into an account in another currency", async () => {
    const guest = await renderApp();
    await pressButton(guest.user, "New project");
    await pressButton(guest.user, "Create project");
    await screen.findByRole("heading", { name: "Project 1" });
    screen.unmount();

    await renderApp({
      ...(await createWorkspace("EUR")),
      storage: guest.storage,
    });

    expect(await screen.findByText(DIALOG_TITLE)).toBeOnTheScreen();
  });
});

describe("the first library item fixes the workspace's currency", () => {
  async function readSettings(storage) {
    await waitUntilFormCloses();
    return (await openRecordStore(storage)).loadRecords(WORKSPACE_SETTINGS);
  }

  it("when it is a material", async () => {
    const { user, storage } = await renderApp({ initialUrl: "/materials" });
    await pressButton(user, "Add material");
    await pressButton(user, "Enter your own size");

    await pressKeys(user, ["Add"]);

    expect(await readSettings(storage)).toMatchObject([{ currency: "USD" }]);
  });

  it("when it is a band", async () => {
    const { user, storage } = await renderApp({ initialUrl: "/materials" });
    await user.press(await screen.findByRole("tab", { name: "Edge bands" }));
    await pressButton(user, "Add band");
    await user.paste(screen.getByLabelText("Band name"), "Oak");

    await pressKeys(user, ["2", "Add"]);

    expect(await readSettings(storage)).toMatchObject([{ currency: "USD" }]);
  });
});
