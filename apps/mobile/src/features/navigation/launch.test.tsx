import {
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { act, screen } from "@testing-library/react-native";
import { upsertOverlay } from "@/components/overlay/overlayStore";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { suppressNextWarning } from "@/test/screenSteps";

function FailingContent(): never {
  throw new Error("Render failed");
}

describe("Welcome", () => {
  it.each(["/", "/deleted"])(
    "replaces %s without a session",
    async (initialUrl) => {
      await renderApp({ initialUrl, storage: createMemoryKeyValueStore() });

      expect(
        await screen.findByRole("button", { name: /Try once/ }),
      ).toBeOnTheScreen();
    },
  );

  it("starts a guest session that survives a restart", async () => {
    const { user, restartApp } = await renderApp({
      storage: createMemoryKeyValueStore(),
    });
    await pressButton(user, /Try once/);
    await screen.findByText("Create your first project");

    await restartApp();

    expect(
      await screen.findByText("Create your first project"),
    ).toBeOnTheScreen();
  });

  it("reports a failed write of the session", async () => {
    const { user, storage } = await renderApp({
      storage: createMemoryKeyValueStore(),
    });
    suppressNextWarning();
    storage.remainingWriteCount = 0;

    await pressButton(user, /Try once/);

    expect(await screen.findByText(/That was not saved/)).toBeOnTheScreen();
  });
});

describe("recovery", () => {
  // React logs every error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation();
  });

  it("opens the stored projects on a retry after a failed read", async () => {
    const storage = await createProjectStorage([createProjectInputs()]);
    jest
      .spyOn(storage, "listKeys")
      .mockRejectedValueOnce(new Error("I/O error"));
    const { user } = await renderApp({ storage });
    await screen.findByText("Couldn’t open your work");

    await pressButton(user, "Try again");

    expect(await screen.findByText("Kitchen")).toBeOnTheScreen();
  });

  it("shows the recovery screen after an overlay fails to render", async () => {
    await renderApp();
    await screen.findByRole("button", { name: "Open menu" });

    act(() =>
      upsertOverlay({
        id: "failing",
        stackIndex: 1,
        content: <FailingContent />,
        onClose: jest.fn(),
        isOpen: true,
      }),
    );

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  });

  it("returns to the intact project list after a run fails to render", async () => {
    const inputs = createProjectInputs();
    const run = createUnsavedRun(inputs);
    const storage = await createProjectStorage([inputs], [run]);
    const store = await openRecordStore(storage);
    const snapshotWithoutParts = { ...run.content.snapshot, parts: [] };
    await store.storage.writeRunContent(run.id, {
      ...run.content,
      snapshot: snapshotWithoutParts,
    });
    const { user } = await renderApp({ storage });
    await user.press(await screen.findByText("Draft"));
    await screen.findByText("Something went wrong");

    await pressButton(user, "Try again");

    expect(await screen.findByText("Draft")).toBeOnTheScreen();
  });

  it("reopens a guest's projects after a corrupt session", async () => {
    const storage = await createProjectStorage([createProjectInputs()]);
    storage.values.set("session", "{");
    const { user } = await renderApp({ storage });
    await screen.findByText(/^Your sign-in couldn’t be read/);

    await pressButton(user, /Try once/);

    expect(await screen.findByText("Kitchen")).toBeOnTheScreen();
  });

  it("leads from an unknown URL to Projects", async () => {
    const { user } = await renderApp({ initialUrl: "/unknown" });

    await pressButton(user, "Go to Projects");

    expect(
      await screen.findByText("Create your first project"),
    ).toBeOnTheScreen();
  });
});
