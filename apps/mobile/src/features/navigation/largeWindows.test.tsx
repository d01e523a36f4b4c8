import { createProjectInputs } from "@sheetwright/core/test/factories";
import { act, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { createManualSolverHost } from "@/test/createManualSolverHost";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton, selectTab } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import {
  createStoredRun,
  renderResult,
  waitForResult,
} from "@/test/resultSteps";
import { setWindowSize } from "@/test/setWindowSize";

const TABLET_PORTRAIT = { width: 834, height: 1194 };
const SPLIT_VIEW = { width: 507, height: 834 };
const TABLET_LANDSCAPE = { width: 1194, height: 834 };

async function renderUncalculatedProject(dependencies = {}) {
  const inputs = createProjectInputs();
  return renderApp({
    storage: await createProjectStorage([inputs]),
    initialUrl: `/projects/${inputs.project.id}`,
    dependencies,
  });
}

describe("a phone", () => {
  it("shows Result without the editor in landscape", async () => {
    setWindowSize({ width: 932, height: 430 });

    await renderResult();

    expect(screen.queryByLabelText("Editor")).toBeNull();
  });

  it("moves a sheet's figures to the side column in landscape", async () => {
    setWindowSize({ width: 844, height: 390 });

    await renderResult();

    expect(screen.getByLabelText("Figures and actions")).toHaveTextContent(
      /Sheet yield/,
    );
  });

  it("omits Share from Result's actions at a width of 320", async () => {
    setWindowSize({ width: 320, height: 568 });

    await renderResult();

    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  });

  it.each([
    ["Share", "Export and share"],
    ["Shopping list", "Shopping list"],
    ["Part list", "Parts on this sheet"],
  ])("keeps the sheet of %s open on rotation", async (buttonName, title) => {
    const { user } = await renderResult();
    await pressButton(user, buttonName);

    act(() => setWindowSize({ width: 844, height: 390 }));

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  it("opens the drawer on an edge swipe", async () => {
    await renderApp();
    await screen.findByRole("button", { name: "Open menu" });

    act(() => fireGestureHandler(getByGestureTestId("edge-swipe")));

    expect(await screen.findByLabelText("Menu")).toBeOnTheScreen();
  });
});

describe("a tablet in portrait", () => {
  beforeEach(() => setWindowSize(TABLET_PORTRAIT));

  it("shows a placeholder before the first run", async () => {
    await renderUncalculatedProject();

    expect(
      await screen.findByText("Your layout appears here"),
    ).toBeOnTheScreen();
  });

  it("opens a project with its latest run beside the editor", async () => {
    const { storage } = await createStoredRun();
    const { user } = await renderApp({ storage });

    await pressButton(user, /^Kitchen/);

    expect(await screen.findByLabelText("Totals")).toBeOnTheScreen();
    expect(screen.getByLabelText("Editor")).toBeOnTheScreen();
  });

  it("keeps the editor's tab through a calculation", async () => {
    const { user } = await renderUncalculatedProject();
    await selectTab(user, "Sheets");

    await pressButton(user, "Calculate");
    await waitForResult();

    expect(screen.getByRole("tab", { name: "Sheets" })).toBeSelected();
  });

  it("disables Calculate while a calculation runs", async () => {
    const { solverHost } = createManualSolverHost();
    const { user } = await renderUncalculatedProject({ solverHost });

    await pressButton(user, "Calculate");
    await screen.findByRole("button", { name: "Stop and use this" });

    expect(screen.getByRole("button", { name: "Calculate" })).toBeDisabled();
  });

  it("keeps the editor's tab in split view", async () => {
    const { user } = await renderUncalculatedProject();
    await selectTab(user, "Settings");

    act(() => setWindowSize(SPLIT_VIEW));

    expect(await screen.findByRole("tab", { name: "Settings" })).toBeSelected();
  });

  it("keeps the editor's tab after Workshop", async () => {
    const { user } = await renderResult();
    await selectTab(user, "Settings");

    await pressButton(user, "Workshop");
    await pressButton(user, "Close");

    expect(await screen.findByRole("tab", { name: "Settings" })).toBeSelected();
  });

  it("reopens a closed project on its default tab", async () => {
    const { user } = await renderUncalculatedProject();
    await selectTab(user, "Settings");

    await pressButton(user, "Back");
    await pressButton(user, /^Kitchen/);

    expect(await screen.findByRole("tab", { name: "Parts" })).toBeSelected();
  });

  it.each([
    ["landscape", TABLET_LANDSCAPE],
    ["split view", SPLIT_VIEW],
  ])("keeps an open form's text in %s", async (_, windowSize) => {
    const { user } = await renderUncalculatedProject();
    await pressButton(user, "Add part");
    await user.paste(screen.getByLabelText("Name"), "Door");

    act(() => setWindowSize(windowSize));

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Door");
  });

  it("keeps a typed project name in split view", async () => {
    const { user } = await renderUncalculatedProject();
    await pressButton(user, "Project options");
    await pressButton(user, "Rename");
    await user.paste(await screen.findByLabelText("Project name"), "Pantry");

    act(() => setWindowSize(SPLIT_VIEW));

    expect(await screen.findByDisplayValue("Pantry")).toBeOnTheScreen();
  });

  it("keeps the selected parts in split view", async () => {
    const { user } = await renderUncalculatedProject();
    await user.longPress(await screen.findByLabelText(/^Part A,/));

    act(() => setWindowSize(SPLIT_VIEW));

    expect(await screen.findByText("1 selected")).toBeOnTheScreen();
  });

  it("hides the keypad after a hardware key", async () => {
    const { user } = await renderUncalculatedProject();
    await pressButton(user, "Add part");

    await user.type(screen.getByLabelText("Length"), "7");

    expect(screen.queryByLabelText("Keypad")).toBeNull();
  });

  it("restores the hidden keypad on request", async () => {
    const { user } = await renderUncalculatedProject();
    await pressButton(user, "Add part");
    await user.type(screen.getByLabelText("Length"), "7");

    await pressButton(user, "Show the number keys");

    expect(screen.getByLabelText("Keypad")).toBeOnTheScreen();
  });
});

describe("a tablet in landscape", () => {
  beforeEach(() => setWindowSize(TABLET_LANDSCAPE));

  it("replaces the menu button with the sidebar", async () => {
    await renderApp();

    expect(
      await screen.findByRole("button", { name: "Materials" }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Open menu" })).toBeNull();
  });

  it.each(["Workshop", "Edit"])(
    "gives %s the whole window",
    async (buttonName) => {
      const { user } = await renderResult();

      await pressButton(user, buttonName);

      expect(screen.queryByRole("button", { name: "Materials" })).toBeNull();
      expect(screen.queryByLabelText("Editor")).toBeNull();
    },
  );
});
