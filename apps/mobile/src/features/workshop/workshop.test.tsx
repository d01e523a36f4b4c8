import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { createMetadata } from "@sheetwright/core/test/factories";
import { createCutMarks } from "@sheetwright/core/test/workshopFactories";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { deviceStorage } from "@/platform/deviceStorage";
import { layOutStepDiagram, pinchTopEdge } from "@/test/diagramSteps";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import {
  advanceTime,
  findHeading,
  suppressNextWarning,
} from "@/test/screenSteps";
import { setWindowSize } from "@/test/setWindowSize";
import {
  createServerRun,
  markCuts,
  openWorkshopFromProjects,
  renderWorkshop,
} from "./test/workshopSteps";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

let mockIsKeptAwake = false;
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    require("react").useEffect(() => {
      mockIsKeptAwake = true;
      return () => {
        mockIsKeptAwake = false;
      };
    }, []),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe("a step", () => {
  it.each([
    ["a trim cut", 0, "Edge trim", "Move the fence1210 mm"],
    ["a strip", 4, "Strip", "Move the fence400 mm"],
    ["a repeated distance", 6, "2 of 4", "Same as last cut600 mm"],
  ])("describes %s", async (_, doneCutCount, freedText, fenceText) => {
    await renderWorkshop({ doneCutCount });

    await screen.findByText(freedText);

    expect(screen.getByRole("status")).toHaveTextContent(
      `Set fence to${fenceText}`,
    );
  });

  it("gives the fence distance in the project's unit", async () => {
    await renderWorkshop({ unit: "cm" });

    expect(await screen.findByRole("status")).toHaveTextContent(/121 cm$/);
  });

  it("names a nested part without a fence distance", async () => {
    await renderWorkshop({ cutType: "nested" });

    expect(await screen.findByRole("status")).toHaveTextContent(
      "Cut out partA",
    );
  });

  it("keeps its drawing when the phone turns to landscape", async () => {
    await renderWorkshop({ doneCutCount: 5 });
    await layOutStepDiagram();

    act(() => setWindowSize({ width: 844, height: 390 }));

    expect(screen.getByLabelText("Sheet 1 at cut 6")).not.toBeEmptyElement();
  });
});

describe("Cut", () => {
  it("resets the zoom", async () => {
    const { user } = await renderWorkshop();
    await layOutStepDiagram();
    await pinchTopEdge(4);
    const resetButton = screen.getByLabelText("Show the whole sheet");

    await markCuts(user, 1);

    expect(resetButton).not.toBeOnTheScreen();
  });

  it("plays a heavy impact", async () => {
    const { user } = await renderWorkshop();

    await markCuts(user, 1);

    expect(impactAsync.mock.calls).toEqual([["heavy"]]);
  });

  it("ignores a second press within 400 ms", async () => {
    const { user } = await renderWorkshop();

    await pressButton(user, "Cut");
    await pressButton(user, "Cut");
    await advanceTime(400);

    expect(await findHeading("Cut 2")).toBeOnTheScreen();
  });

  it("stays on the cut when the mark cannot be stored", async () => {
    const { user, storage } = await renderWorkshop();
    await findHeading("Cut 1");
    suppressNextWarning();
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));

    await markCuts(user, 1);

    await screen.findByText(/^That was not saved/);
    expect(await findHeading("Cut 1")).toBeOnTheScreen();
  });

  it("is pressed once by a held Space key", async () => {
    await renderWorkshop();
    const input = await screen.findByTestId("space-key-listener", {
      includeHiddenElements: true,
    });

    for (const repeatDelayMs of [500, 50, 50]) {
      fireEvent.changeText(input, " ");
      await advanceTime(repeatDelayMs);
    }

    expect(await findHeading("Cut 2")).toBeOnTheScreen();
  });

  it("is reversed by Undo with a light impact", async () => {
    const { user } = await renderWorkshop({ doneCutCount: 3 });

    await pressButton(user, "Undo");

    await findHeading("Cut 3");
    expect(impactAsync.mock.calls).toEqual([["light"]]);
  });
});

describe("the end of a sheet", () => {
  async function finishSheet(sheetCount = 2) {
    const app = await renderWorkshop({ doneCutCount: 6, sheetCount });
    await markCuts(app.user, 1);
    return app;
  }

  it("plays the success haptic", async () => {
    await finishSheet();

    expect(notificationAsync.mock.calls).toEqual([["success"]]);
  });

  it("keeps an offcut without asking", async () => {
    const { user } = await finishSheet();

    await pressButton(user, "Keep 1300 × 796 mm");

    expect(await screen.findByText("Kept as")).toBeOnTheScreen();
  });

  it("leads to the next identical sheet", async () => {
    const { user } = await finishSheet();

    await pressButton(user, "Next sheet");

    await screen.findByText("Sheet 2 of 2");
    expect(screen.getByLabelText("0 of 7 cuts done")).toBeOnTheScreen();
  });

  it("completes the job after the last sheet", async () => {
    const { restartApp } = await finishSheet(1);
    await findHeading("Job finished");

    await restartApp();

    expect(await screen.findByText("Completed")).toBeOnTheScreen();
  });
});

describe("Mark sheet as cut", () => {
  async function markSheet() {
    const { user } = await renderWorkshop({ doneCutCount: 2 });
    await pressButton(user, /^Sheet 1 of 2/);
    await pressButton(user, "Mark sheet as cut");
    return user;
  }

  it("finishes the sheet", async () => {
    await markSheet();

    expect(await findHeading("Sheet 1 finished")).toBeOnTheScreen();
  });

  it("leaves the earlier marks when it is undone", async () => {
    const user = await markSheet();

    await screen.findByText("Sheet 1 marked as cut");
    await user.press(screen.getAllByRole("button", { name: "Undo" }).at(-1));

    expect(await findHeading("Cut 3")).toBeOnTheScreen();
  });
});

describe("Workshop", () => {
  it("keeps the screen awake until it closes", async () => {
    const { user } = await renderWorkshop();
    await findHeading("Cut 1");
    expect(mockIsKeptAwake).toBe(true);

    await pressButton(user, "Close");

    expect(mockIsKeptAwake).toBe(false);
  });

  it("jumps to a cut of another sheet", async () => {
    const { user } = await renderWorkshop();
    await pressButton(user, /^Sheet 1 of 2/);

    await user.press(await screen.findByRole("tab", { name: /^Sheet 2/ }));
    await pressButton(user, /^Cut 6,/);
    await layOutStepDiagram();

    expect(await screen.findByLabelText("Sheet 2 at cut 6")).toBeOnTheScreen();
  });

  it("resumes from the drawer", async () => {
    const { user } = await renderWorkshop({ doneCutCount: 3, initialUrl: "/" });
    await pressButton(user, "Open menu");

    await pressButton(user, /Sheet 1 of 2 · cut 4 of 7/);

    expect(await findHeading("Cut 4")).toBeOnTheScreen();
  });
});

describe("synced marks", () => {
  it("survive an offline restart on the phone's storage and then reach a second device", async () => {
    const { server, account } = await createServerRun();
    const phone = await renderApp({
      server,
      account,
      dependencies: { documents: new DocumentStore(deviceStorage) },
    });
    await openWorkshopFromProjects(phone.user);
    await phone.setOnline(false);
    await markCuts(phone.user, 3);

    const restartedPhone = await phone.restartApp();
    await openWorkshopFromProjects(restartedPhone.user);
    expect(screen.getByLabelText("3 of 7 cuts done")).toBeOnTheScreen();

    await restartedPhone.setOnline(true);
    await advanceTime(1000);
    screen.unmount();
    await openWorkshopFromProjects((await renderApp({ server, account })).user);
    expect(screen.getByLabelText("3 of 7 cuts done")).toBeOnTheScreen();
  });

  it("of a teammate advance the step within seconds", async () => {
    const { server, account, workspace, run } = await createServerRun();
    await openWorkshopFromProjects((await renderApp({ server, account })).user);

    workspace.setRecord(getCutMarkCollection(run.id), createCutMarks(1)[0]);
    await advanceTime(3000);

    expect(await findHeading("Cut 2")).toBeOnTheScreen();
  });

  it("are not needed for the status in the project list", async () => {
    const { server, account, workspace, run } = await createServerRun();
    workspace.setRecord(getRunProgressCollection(run.projectId), {
      ...createMetadata(),
      id: run.id,
      cutCount: 7,
      doneCutCount: 7,
    });

    await renderApp({ server, account });

    expect(await screen.findByText("Completed")).toBeOnTheScreen();
  });
});
