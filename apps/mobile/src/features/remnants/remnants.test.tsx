import { buildCreateChange } from "@sheetwright/core/records/changes";
import { REMNANTS } from "@sheetwright/core/records/collections";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  createPart,
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import {
  createRemnant,
  createRemnantContent,
  createStripContent,
} from "@sheetwright/core/test/workshopFactories";
import { getShortCode } from "@sheetwright/core/text/shortCode";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import {
  pressButton,
  pressKeys,
  selectTab,
  waitUntilFormCloses,
} from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { renderResult, waitForResult } from "@/test/resultSteps";
import { advanceTime, selectOption } from "@/test/screenSteps";

const LIBRARY_URL = "/remnants?unit=mm";
const inputs = createProjectInputs();

async function renderWithRemnants(
  remnants,
  { initialUrl = LIBRARY_URL, project = inputs, runs = [] } = {},
) {
  const storage = await createProjectStorage([project], runs);
  const store = await openRecordStore(storage);
  await store.commitChanges(
    remnants.map((remnant) => buildCreateChange(REMNANTS, remnant.id, remnant)),
  );
  return renderApp({ storage, initialUrl });
}

describe("the remnant library", () => {
  it("adds a remnant of a project's material", async () => {
    const { user, restartApp } = await renderWithRemnants([]);
    await pressButton(user, "Add remnant");

    await pressButton(user, "Birch · 18 mm");
    await pressKeys(user, [..."800", "Next", ..."500", "Add"]);
    await waitUntilFormCloses();

    const editor = await restartApp(`/projects/${inputs.project.id}`);
    await selectTab(editor.user, "Sheets");
    expect(
      await screen.findByText("1 matching remnant · 0.40 m²"),
    ).toBeOnTheScreen();
  });

  it("keeps the unit of an open form when the default unit changes elsewhere", async () => {
    const { user, server } = await renderApp({
      initialUrl: "/remnants",
      account: createAccount(),
    });
    await pressButton(user, "Add remnant");
    await pressKeys(user, [..."800", "Next", ..."500"]);

    server.account = {
      ...server.account,
      user: { ...server.account.user, defaultUnit: "cm" },
    };
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(100);
    await pressKeys(user, ["Add"]);

    expect(await screen.findByText("80 × 50 cm")).toBeOnTheScreen();
  });

  it("names a missing size", async () => {
    const { user } = await renderWithRemnants([]);
    await pressButton(user, "Add remnant");

    await pressKeys(user, [..."800", "Add"]);

    expect(await screen.findByText("Enter the width.")).toBeOnTheScreen();
  });

  it("reserves a remnant for a project", async () => {
    const { user } = await renderWithRemnants([
      createRemnant({ location: "Rack B" }),
    ]);
    await pressButton(user, /700 × 500/);

    await pressButton(user, "Status, Available");
    await selectOption(user, "Reserved for Kitchen");
    await screen.findByLabelText("Keypad");
    await pressKeys(user, ["Save"]);

    expect(await screen.findByText(/Rack B · For Kitchen/)).toBeOnTheScreen();
  });

  it("restores a deleted remnant with Undo", async () => {
    const { user } = await renderWithRemnants([createRemnant()]);
    await pressButton(user, /700 × 500/);
    await pressButton(user, "Delete");
    await screen.findByText("No remnants in stock");

    await pressButton(user, "Undo");

    expect(await screen.findByText(/700 × 500/)).toBeOnTheScreen();
  });

  it("says when no remnant fits a size", async () => {
    const { user } = await renderWithRemnants([createRemnant()]);

    await user.paste(await screen.findByRole("searchbox"), "800 x 400");

    expect(await screen.findByText("No matching remnants")).toBeOnTheScreen();
  });
});

describe("a run with a remnant", () => {
  const remnant = createRemnant({ location: "Rack B" });
  const content = createRemnantContent(remnant);
  const run = createUnsavedRun(inputs, { content });
  const resultUrl = `/projects/${run.projectId}/runs/${run.id}`;

  function renderWorkshop() {
    return renderWithRemnants([remnant], {
      initialUrl: `${resultUrl}/workshop`,
      runs: [run],
    });
  }

  it("can hold a part that fits no sheet", async () => {
    const project = createProjectInputs({
      parts: [createPart({ lengthMm: 2700, qty: 1 })],
    });
    await renderWithRemnants([{ ...remnant, lengthMm: 2800 }], {
      project,
      initialUrl: `/projects/${project.project.id}/calculating`,
    });

    await waitForResult();

    expect(await screen.findByText(getShortCode(remnant.id))).toBeOnTheScreen();
  });

  it("uses it once cutting is confirmed", async () => {
    const { user, restartApp } = await renderWorkshop();

    await pressButton(user, "Start cutting");

    const library = await restartApp(LIBRARY_URL);
    await pressButton(library.user, "Filter remnants");
    await selectOption(library.user, "Used");
    expect(
      await screen.findByText(/Used by Kitchen · run 1/),
    ).toBeOnTheScreen();
  });

  it.each([
    ["declined", ["Not now"]],
    [
      "stopped",
      ["Start cutting", /^Sheet 1 of/, "Stop cutting", "Stop cutting"],
    ],
  ])("leaves it available when cutting is %s", async (_, buttonNames) => {
    const { user, restartApp } = await renderWorkshop();

    for (const name of buttonNames) await pressButton(user, name);

    await restartApp(LIBRARY_URL);
    expect(await screen.findByText("Available")).toBeOnTheScreen();
  });

  it.each([
    ["Result", resultUrl],
    ["Workshop", `${resultUrl}/workshop`],
  ])("warns on %s when another run has used it", async (_, initialUrl) => {
    const otherRun = createUnsavedRun(inputs, { content });
    const claim = {
      usedByProjectId: run.projectId,
      usedByRunId: otherRun.id,
      usedSheetIndex: 0,
    };

    await renderWithRemnants([{ ...remnant, ...claim }], {
      initialUrl,
      runs: [run, otherRun],
    });

    expect(
      await screen.findByText("This remnant was used by run 2"),
    ).toBeOnTheScreen();
  });
});

describe("Keep offcuts on Result", () => {
  it("adds the offcut of an uncut sheet after a confirmation", async () => {
    const { user, restartApp } = await renderResult(
      {},
      { content: createStripContent() },
    );
    await pressButton(user, "Keep offcuts");
    await pressButton(user, "Keep 1300 × 796 mm");
    await screen.findByText("Sheet 1 is not cut yet");

    await pressButton(user, "Keep anyway");

    await restartApp(LIBRARY_URL);
    expect(await screen.findByText(/From Kitchen · run 1/)).toBeOnTheScreen();
  });
});
