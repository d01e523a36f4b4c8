import { randomUUID } from "node:crypto";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import {
  createAccount,
  createWorkspace,
} from "@sheetwright/core/test/accountFactories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createSyncedDevice } from "@sheetwright/core/test/syncFactories";
import { createStripContent } from "@sheetwright/core/test/workshopFactories";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import QRCode from "react-native-qrcode-svg";
import { createTestExporter } from "@/test/createTestExporter";
import { pressButton, selectRowOption } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun } from "@/test/resultSteps";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: jest.fn(),
}));

/** Opens `path` under a run of two sheets with two parts each. */
async function renderRun(path = "labels", runOverrides = {}) {
  const { storage, initialUrl } = await createStoredRun(
    {},
    { content: createStripContent({ sheetCount: 2 }), ...runOverrides },
  );
  const exporter = createTestExporter();
  const app = await renderApp({
    storage,
    initialUrl: `${initialUrl}/${path}`,
    dependencies: { exporter },
  });
  return { ...app, exporter };
}

/** Returns the texts of each printed page. */
async function printLabels({ user, exporter }) {
  await pressButton(user, "Print");
  await waitFor(() => expect(exporter.printDocument).toHaveBeenCalled());
  return exporter.printDocument.mock.lastCall[0].pages.map((page) =>
    [...page.matchAll(/>([^<]*)<\/text>/g)].map(([, text]) => text),
  );
}

function scanCode(data) {
  fireEvent(screen.UNSAFE_getByType("CameraView"), "barcodeScanned", { data });
}

describe("Part labels", () => {
  it("opens from Workshop with the current sheet's labels", async () => {
    const app = await renderRun("workshop");
    await pressButton(app.user, "Labels");

    const [texts] = await printLabels(app);

    expect(texts.filter((text) => text.startsWith("Sheet "))).toEqual([
      "Sheet 1 · 1 of 4",
      "Sheet 1 · 2 of 4",
    ]);
  });

  it("starts at the selected label of a used page", async () => {
    const app = await renderRun();

    await selectRowOption(app.user, /^Start at/, "Label 30");

    expect(await printLabels(app)).toHaveLength(2);
  });

  it.each([
    ["free", true],
    ["pro", false],
  ])(
    "for a Free user, follows the run's plan %s",
    async (plan, hasWatermark) => {
      const [texts] = await printLabels(await renderRun("labels", { plan }));

      expect(texts.includes("Sheetwright Free")).toBe(hasWatermark);
    },
  );

  it("remembers the stock and its offset", async () => {
    const { user, restartApp, getPathname } = await renderRun();
    await selectRowOption(user, /^Label type/, /^Dymo 99012/);
    await pressButton(user, /^Alignment/);
    await pressButton(user, "Move right");

    await restartApp(getPathname());

    expect(await screen.findByText("Dymo 99012")).toBeOnTheScreen();
    expect(screen.getByText("Adjusted")).toBeOnTheScreen();
  });

  it("prints a large run in batches", async () => {
    const app = await renderRun("labels", {
      content: createStripContent({ sheetCount: 421 }),
    });

    await selectRowOption(app.user, /^Batch/, "841–842 of 842");

    expect(await printLabels(app)).toEqual([
      expect.arrayContaining(["Sheet 421 · 841 of 842"]),
    ]);
  });
});

describe("Scan label", () => {
  beforeEach(() => useCameraPermissions.mockReturnValue([{ granted: true }]));

  it("opens the part of a previewed label", async () => {
    const { restartApp } = await renderRun();
    await screen.findAllByLabelText(/^Label: A, Shelf/);
    const url = screen.UNSAFE_getAllByType(QRCode)[3].props.value;
    await restartApp("/scan");
    await screen.findByText("Point at a part’s label");

    scanCode(url);

    expect(await screen.findByText("A · Shelf")).toBeOnTheScreen();
  });

  it("says when a code is not a label", async () => {
    await renderApp({ initialUrl: "/scan" });
    await screen.findByText("Point at a part’s label");

    scanCode("4006381333931");

    expect(
      screen.getByText("That isn’t a Sheetwright label"),
    ).toBeOnTheScreen();
  });

  it("offers Settings when the camera is refused", async () => {
    useCameraPermissions.mockReturnValue([{ granted: false }]);

    await renderApp({ initialUrl: "/scan" });

    expect(
      await screen.findByRole("button", { name: "Open Settings" }),
    ).toBeOnTheScreen();
  });
});

describe("a label's link", () => {
  const initialUrl = `/label/${randomUUID()}/A/0`;

  it("switches, offline, to the workspace that holds the run", async () => {
    jest.useFakeTimers();
    const account = createAccount({
      workspaces: [createWorkspace(), createWorkspace()],
    });
    const { engine, store, storage, server, inputs } = await createSyncedDevice(
      undefined,
      account,
    );
    const run = createUnsavedRun(inputs);
    await saveRun(store, run);
    engine.stopSyncing();
    server.isReachable = false;
    // A new session selects the workspace that the user joined last.
    account.workspaces.reverse();

    await renderApp({
      account,
      server,
      storage,
      initialUrl: `/label/${run.id}/A/1`,
    });

    expect(await screen.findByText("A · Shelf")).toBeOnTheScreen();
  });

  it("asks a guest to sign in for another device's run", async () => {
    await renderApp({ initialUrl });

    expect(await screen.findByText(/open this link/)).toBeOnTheScreen();
  });

  it("is unknown when none of the user's workspaces has the run", async () => {
    const server = new FakeServer(createAccount());
    server.setError("GET /runs/:id/workspace", "not_found");

    await renderApp({ account: server.account, server, initialUrl });

    expect(await screen.findByText("Unknown label")).toBeOnTheScreen();
  });

  it("waits for a connection when the run is not on the device", async () => {
    const server = new FakeServer(createAccount());
    server.isReachable = false;

    await renderApp({ account: server.account, server, initialUrl });

    expect(
      await screen.findByText(
        "This part isn’t on this device yet",
        {},
        { timeout: 10_000 },
      ),
    ).toBeOnTheScreen();
  });
});
