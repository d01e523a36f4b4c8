import type { Account } from "@sheetwright/core/api/account";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { createRunContent } from "@sheetwright/core/test/runFactories";
import { screen, waitFor } from "@testing-library/react-native";
import { createManualSolverHost } from "@/test/createManualSolverHost";
import { createProjectStorage } from "@/test/createProjectStorage";
import { addPart, addSheet, pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { layOutSheetView, waitForResult } from "@/test/resultSteps";
import {
  advanceTime,
  selectOption,
  suppressNextWarning,
} from "@/test/screenSteps";
import { createProgressTracker } from "./actions/createProgressTracker";

async function renderCalculating(
  overrides: Partial<ProjectInputs> = {},
  account?: Account,
) {
  const inputs = createProjectInputs(overrides);
  const { solverHost, searches } = createManualSolverHost();
  const editorUrl = `/projects/${inputs.project.id}`;
  const app = await renderApp({
    storage: await createProjectStorage([inputs]),
    initialUrl: editorUrl,
    account,
    dependencies: { solverHost },
  });
  await pressButton(app.user, "Calculate");
  await screen.findByText("Placing the parts");
  return { ...app, editorUrl, searches, search: searches[0] };
}

describe("the main flow", () => {
  it("leads from Try once through a sheet and parts to a layout", async () => {
    const { user } = await renderApp({ storage: createMemoryKeyValueStore() });
    await pressButton(user, /Try once/);
    await pressButton(user, "New project");
    await pressButton(user, "Create project");
    await selectOption(user, "mm");
    await addSheet(user, { length: "2440", width: "1220" });
    await addPart(user, { length: "600", width: "400", qty: "4" });

    await pressButton(user, "Calculate");
    await waitForResult();

    expect(
      screen.getByLabelText(
        "Cutting layout, Sheet 1: 4 parts on 2440 × 1220 mm",
      ),
    ).toBeOnTheScreen();
  });

  it("returns from Result to the editor", async () => {
    const { user, search, getPathname, editorUrl } = await renderCalculating();
    await search.finish("optimal");
    await waitForResult();

    await pressButton(user, "Back");

    expect(getPathname()).toBe(editorUrl);
  });

  it("keeps the run after a kill", async () => {
    const { search, getPathname, restartApp } = await renderCalculating();
    await search.finish("optimal");
    await waitForResult();

    await restartApp(getPathname());

    expect(
      await screen.findByLabelText("Total yield: 32.2 %"),
    ).toBeOnTheScreen();
  });

  it("recalculates an unchanged project from its last layout with a new seed", async () => {
    const { user, search, searches } = await renderCalculating(
      {},
      createAccount(),
    );
    await search.finish("converged");
    await waitForResult();
    await pressButton(user, "Back");

    await pressButton(user, /alculate/);

    await waitFor(() => expect(searches).toHaveLength(2));
    expect(searches[1].options.initialPatterns).toEqual(search.result.patterns);
    expect(searches[1].options.seed).not.toBe(search.options.seed);
  });

  it("saves an up-to-date run when two parts share a code", async () => {
    const { search, restartApp } = await renderCalculating({
      parts: [createPart({ code: "A" }), createPart({ code: "A" })],
    });
    await search.finish("converged");
    await waitForResult();

    await restartApp();

    expect(await screen.findByText("Draft")).toBeOnTheScreen();
  });
});

describe("Calculating", () => {
  it("disables Stop until there is a layout", async () => {
    await renderCalculating();

    expect(
      screen.getByRole("button", { name: "Stop and use this" }),
    ).toBeDisabled();
  });

  it("shows the best layout so far", async () => {
    const { search } = await renderCalculating();

    await search.reportSolution();
    await layOutSheetView();

    expect(
      screen.getByLabelText(/^Cutting layout, Sheet 1: 4 parts/),
    ).toBeOnTheScreen();
  });

  it("shows the elapsed time", async () => {
    const { search } = await renderCalculating();

    await search.reportSolution();

    expect(screen.getByText("7 s of 20 s")).toBeOnTheScreen();
  });

  it("says when the stock runs out", async () => {
    const { search } = await renderCalculating({
      sheets: [createSheet({ qty: 1 })],
      parts: [createPart({ lengthMm: 1300, widthMm: 700, qty: 3 })],
    });

    await search.reportSolution();

    expect(screen.getByText("Not enough stock")).toBeOnTheScreen();
  });

  it("saves the best layout so far on Stop", async () => {
    const { user, search } = await renderCalculating();
    await search.reportSolution();

    await pressButton(user, "Stop and use this");
    await waitForResult();

    expect(screen.getByText("Stopped early")).toBeOnTheScreen();
  });

  it("limits the search to 20 s", async () => {
    const { search } = await renderCalculating();

    expect(search.options.timeLimitMs).toBe(20_000);
  });

  it("shows a notice after a timeout", async () => {
    const { search } = await renderCalculating();

    await search.finish("timeout");
    await waitForResult();

    expect(screen.getByText("Stopped at the 20 s limit")).toBeOnTheScreen();
  });

  it("saves nothing when it is closed", async () => {
    const { user, search, storage } = await renderCalculating();
    await search.reportSolution();
    const storedValues = new Map(storage.values);

    await pressButton(user, "Close");
    await advanceTime(2000);

    expect(storage.values).toEqual(storedValues);
  });

  it("saves the same layout on Try again after a failed save", async () => {
    suppressNextWarning();
    const { user, search, searches, storage } = await renderCalculating();
    storage.remainingWriteCount = 0;
    await search.finish("optimal");
    await screen.findByText("Couldn’t save this layout");

    storage.remainingWriteCount = Number.POSITIVE_INFINITY;
    await pressButton(user, "Try again");
    await waitForResult();

    expect(searches).toHaveLength(1);
  });

  it("rejects an invalid layout from the solver", async () => {
    suppressNextWarning();
    const { search } = await renderCalculating();

    await search.finish("optimal", { patterns: [] });

    expect(
      await screen.findByText("Couldn’t calculate a layout"),
    ).toBeOnTheScreen();
  });

  it("names the problem when a link opens a project that cannot be calculated", async () => {
    const inputs = createProjectInputs({ parts: [] });

    await renderApp({
      storage: await createProjectStorage([inputs]),
      initialUrl: `/projects/${inputs.project.id}/calculating`,
    });

    expect(await screen.findByText("No parts yet")).toBeOnTheScreen();
  });
});

describe("createProgressTracker", () => {
  it("holds back a better layout until 500 ms after the previous one", () => {
    jest.useFakeTimers();
    const { snapshot, layouts } = createRunContent();
    const solution = {
      patterns: layouts,
      unplacedParts: [],
      isSheetCountMinimal: false,
    };
    const progress = {
      elapsedMs: 0,
      iterationCount: 0,
      improvementCount: 1,
      stopReason: null,
    };
    const trackProgress = createProgressTracker(snapshot);

    const versions = [solution, solution, null, null, null].map(
      (improvedSolution) => {
        jest.advanceTimersByTime(200);
        return trackProgress(progress, improvedSolution).preview?.version;
      },
    );

    expect(versions).toEqual([1, 1, 1, 2, 2]);
  });
});
