import {
  PROJECTS,
  WORKSPACE_SETTINGS,
} from "@sheetwright/core/records/collections";
import {
  createProject,
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { suppressNextWarning } from "@/test/screenSteps";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ currencyCode: "CAD", measurementSystem: "us" }],
}));

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderKitchen(project = createProject()) {
  return renderApp({
    storage: await createProjectStorage([createProjectInputs({ project })]),
  });
}

async function pressButtons({ user }: App, ...names: string[]) {
  for (const name of names) await pressButton(user, name);
}

function enterName({ user }: App, name: string) {
  return user.paste(screen.getByLabelText("Project name"), name);
}

async function readNewestProject({ storage }: App) {
  const store = await openRecordStore(storage);
  return (await store.loadRecords(PROJECTS)).at(-1);
}

describe("New project", () => {
  it("opens the editor when the suggested name is accepted", async () => {
    const app = await renderApp();

    await pressButtons(app, "New project", "Create project");

    expect(
      await screen.findByRole("heading", { name: "Project 1" }),
    ).toBeOnTheScreen();
  });

  it("gives the workspace the device's currency", async () => {
    const app = await renderApp();

    await pressButtons(app, "New project", "Create project");

    const store = await openRecordStore(app.storage);
    expect(await store.loadRecords(WORKSPACE_SETTINGS)).toMatchObject([
      { currency: "CAD" },
    ]);
  });

  it("gives the first project the device's unit", async () => {
    const app = await renderApp();

    await pressButtons(app, "New project", "Create project");

    expect(await readNewestProject(app)).toMatchObject({ unit: "in" });
  });

  it("suggests a numbered name for a later project", async () => {
    const app = await renderKitchen();

    await pressButtons(app, "New project", "Create project");

    expect(await readNewestProject(app)).toMatchObject({ name: "Project 2" });
  });

  it("keeps the typed name after a failed write", async () => {
    const app = await renderApp();
    suppressNextWarning();
    app.storage.remainingWriteCount = 0;
    await pressButtons(app, "New project");
    await enterName(app, "Wardrobe");

    await pressButtons(app, "Create project");

    expect(await screen.findByText(/That was not saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Wardrobe")).toBeOnTheScreen();
  });
});

describe("Open a sample kitchen", () => {
  it("calculates the sample and opens its Result", async () => {
    const app = await renderApp();

    await pressButtons(app, "Open a sample kitchen");

    await waitFor(() => expect(app.getPathname()).toContain("/runs/"));
    expect(await readNewestProject(app)).toMatchObject({ isSample: true });
  });
});

describe("Rename", () => {
  it("stores a name that survives a restart", async () => {
    const app = await renderKitchen();
    await app.user.longPress(await screen.findByText("Kitchen"));
    await pressButtons(app, "Rename");
    await enterName(app, "Harlow kitchen");
    await pressButtons(app, "Save");

    await app.restartApp();

    expect(await screen.findByText("Harlow kitchen")).toBeOnTheScreen();
  });

  it("rejects a blank name", async () => {
    const app = await renderKitchen();
    await pressButtons(app, "Options for Kitchen", "Rename");
    await enterName(app, "  ");

    await pressButtons(app, "Save");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });
});

describe("Duplicate", () => {
  it("lists a copy with the same parts", async () => {
    const app = await renderKitchen();

    await pressButtons(app, "Options for Kitchen", "Duplicate");

    await waitFor(() =>
      expect(
        screen.getByRole("button", { name: "Kitchen copy" }),
      ).toHaveTextContent(/4 parts/),
    );
  });

  it("makes a copy of the sample an ordinary project", async () => {
    const app = await renderKitchen(createProject({ isSample: true }));

    await pressButtons(app, "Options for Kitchen", "Duplicate");
    await screen.findByText("Kitchen copy");

    expect(await readNewestProject(app)).toMatchObject({ isSample: false });
  });
});

describe("Delete", () => {
  it("is reverted by Undo", async () => {
    const app = await renderKitchen();
    await pressButtons(app, "Options for Kitchen", "Delete");
    await screen.findByText("Create your first project");

    await pressButtons(app, "Undo");

    expect(await screen.findByText("Kitchen")).toBeOnTheScreen();
  });

  it("keeps the project after a failed write", async () => {
    const app = await renderKitchen();
    suppressNextWarning();
    app.storage.remainingWriteCount = 0;

    await pressButtons(app, "Options for Kitchen", "Delete");

    expect(await screen.findByText(/That was not saved/)).toBeOnTheScreen();
    expect(screen.getByText("Kitchen")).toBeOnTheScreen();
  });

  it("returns from the editor to Projects", async () => {
    const app = await renderKitchen();

    await pressButtons(app, "Kitchen", "Project options", "Delete");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });
});

describe("Recently deleted", () => {
  it("restores a project with its parts", async () => {
    const app = await renderKitchen();
    await pressButtons(
      app,
      "Options for Kitchen",
      "Delete",
      "Open menu",
      "Recently deleted",
    );

    await pressButtons(app, "Restore Kitchen", "Back to Projects");

    expect(await screen.findByText("Today · 4 parts")).toBeOnTheScreen();
  });

  it.each([
    [0, "30 days left"],
    [29, "1 day left"],
    [30, "No deleted projects"],
  ])("shows, %i days after a deletion, %j", async (dayCount, expectedText) => {
    const app = await renderKitchen();
    await pressButtons(app, "Options for Kitchen", "Delete");
    await screen.findByText("Project deleted");

    jest.setSystemTime(addHours(Date.now(), dayCount * 24));
    await app.restartApp("/deleted");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
