import {
  createSyncedDevice,
  editFirstPart,
} from "@sheetwright/core/test/syncFactories";
import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime } from "@/test/screenSteps";

const SERVER_MESSAGE = "Something went wrong on our side.";
/** Longer than the request timeout. */
const FAULT_DURATION_MS = 11_000;
/** Longer than the longest backoff. */
const RECOVERY_DURATION_MS = 90_000;

function createResponder(status, data) {
  return async (config) => {
    const response = { status, data, headers: {}, config };
    if (status === 200) return response;
    throw new AxiosError("Failed", undefined, config, null, response);
  };
}

function rejectAtTimeout(config) {
  const error = new AxiosError("Timeout", AxiosError.ECONNABORTED, config);
  return new Promise((_, reject) => setTimeout(reject, config.timeout, error));
}

/** Starts the app with an unsent edit. `sendRequest` replaces the server until `endFault` is called. */
async function renderWithFault(sendRequest) {
  jest.useFakeTimers();
  const device = await createSyncedDevice();
  const { engine, server, storage } = device;
  engine.stopSyncing();
  await editFirstPart(device, { qty: 9 });
  let hasFault = true;
  const { user } = await renderApp({
    account: server.account,
    server,
    storage,
    dependencies: {
      httpAdapter: (config) =>
        hasFault ? sendRequest(config, device) : server.adapter(config),
    },
  });
  await screen.findByText("Kitchen");
  await advanceTime(FAULT_DURATION_MS);

  function endFault() {
    hasFault = false;
    storage.remainingWriteCount = Infinity;
  }

  return { ...device, user, endFault };
}

describe.each([
  ["a slow server", rejectAtTimeout, /need a connection/],
  ["a proxy's error page", createResponder(502, "<html>"), /need a connection/],
  ["a captive portal", createResponder(200, "<html>"), /need a connection/],
  [
    "a server without its database",
    createResponder(500, {
      error: { code: "internal", message: SERVER_MESSAGE },
    }),
    new RegExp(SERVER_MESSAGE),
  ],
  [
    "storage that fills up",
    (config, { server, storage }) => {
      storage.remainingWriteCount = 0;
      return server.adapter(config);
    },
    /Free up some storage/,
  ],
])("sync with %s", (_, sendRequest, expectedMessage) => {
  it("says why the change is waiting", async () => {
    const { user } = await renderWithFault(sendRequest);

    await pressButton(user, /1 change waiting to sync/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("delivers the change by itself afterwards", async () => {
    const { workspace, endFault } = await renderWithFault(sendRequest);

    endFault();
    await advanceTime(RECOVERY_DURATION_MS);

    expect(workspace.listRecords().map(({ record }) => record)).toContainEqual(
      expect.objectContaining({ qty: 9 }),
    );
  });
});
