import { createAccount } from "@sheetwright/core/test/accountFactories";
import { act, screen } from "@testing-library/react-native";
import { markCuts } from "@/features/workshop/test/workshopSteps";
import { layOutStepDiagram, pinchTopEdge } from "@/test/diagramSteps";
import { pressButton, tapButtonAt } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { waitForResult } from "@/test/resultSteps";
import { advanceTime } from "@/test/screenSteps";
import { setWindowSize } from "@/test/setWindowSize";
import { createStartedRun } from "./test/createStartedRun";

async function renderWorkshop(partChanges = {}, options = {}) {
  const { storage, resultUrl } = await createStartedRun(partChanges);
  return renderApp({
    storage,
    initialUrl: `${resultUrl}/workshop`,
    ...options,
  });
}

async function startRecut(user) {
  await pressButton(user, "Recut");
  await pressButton(user, /^A Shelf · 1 of 3/);
  await screen.findByText("Already cut");
  await tapButtonAt(user, "Start recut");
}

async function finishRecut(user) {
  await screen.findByText("Recut of A");
  await markCuts(user, 1);
  await tapButtonAt(user, "Back to job");
}

describe("Recut", () => {
  it("keeps the list of parts open on rotation", async () => {
    const { user } = await renderWorkshop();
    await pressButton(user, "Recut");

    act(() => setWindowSize({ width: 844, height: 390 }));

    expect(
      screen.getByRole("button", { name: /^A Shelf · 1 of 3/ }),
    ).toBeOnTheScreen();
  });

  it("marks no cut after a double tap on Start recut", async () => {
    const { user } = await renderWorkshop();
    await startRecut(user);
    await screen.findByText("Recut of A");

    await tapButtonAt(user, "Cut");

    expect(screen.getByLabelText("0 of 1 cuts done")).toBeOnTheScreen();
  });

  it("accepts a tap elsewhere as soon as it opens", async () => {
    const { user } = await renderWorkshop();
    await startRecut(user);

    await tapButtonAt(user, /^Recut of A/, 60);

    expect(await screen.findByText("Cancel recut")).toBeOnTheScreen();
  });

  it("returns to the same cut, even after a double tap", async () => {
    const { user } = await renderWorkshop();
    await startRecut(user);

    await finishRecut(user);
    await tapButtonAt(user, "Cut");

    expect(screen.getByText("Sheet 2 of 3")).toBeOnTheScreen();
    expect(screen.getByLabelText("0 of 1 cuts done")).toBeOnTheScreen();
  });

  it("frees the offcut when it is cancelled", async () => {
    const { user } = await renderWorkshop();
    await startRecut(user);

    await pressButton(user, /^Recut of A/);
    await pressButton(user, "Cancel recut");
    await screen.findByText("Cancel this recut?");
    await pressButton(user, "Cancel recut");
    await pressButton(user, "Recut");
    await pressButton(user, /^A Shelf · 1 of 3/);

    expect(
      await screen.findByRole("radio", { name: /^Offcut of sheet 1/ }),
    ).toBeChecked();
  });

  it("shows that an offcut is still needed when it comes free", async () => {
    const { storage, driver, resultUrl } = await createStartedRun();
    await driver.saveRecut();
    await driver.saveRecut();
    const { user } = await renderApp({
      storage,
      initialUrl: `${resultUrl}/workshop`,
    });

    await markCuts(user, 1);

    expect(await screen.findByText("Still needed")).toBeOnTheScreen();
  });

  it("starts from the instance of a scanned label", async () => {
    const { storage, resultUrl } = await createStartedRun();
    const { user } = await renderApp({
      storage,
      initialUrl: `${resultUrl}?partCode=A&instance=2`,
    });

    await pressButton(user, "Mark as spoiled");

    expect(await screen.findByText("A Shelf · 3 of 3")).toBeOnTheScreen();
  });

  it("opens from its parent's Result", async () => {
    const { storage, driver, resultUrl } = await createStartedRun();
    await driver.saveRecut();
    const { user } = await renderApp({ storage, initialUrl: resultUrl });

    await pressButton(user, "Show");
    await pressButton(user, /^A Shelf · 1 of 3/);

    expect(await screen.findByText("Recut for run 1")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Export" })).toBeEnabled();
  });

  it("is charged on the job's quote on request", async () => {
    const { storage, driver, resultUrl } = await createStartedRun();
    await driver.saveRecut();
    const { user } = await renderApp({
      storage,
      initialUrl: `${resultUrl}/quote`,
    });

    await pressButton(user, "Charge");

    expect(
      screen.getByRole("button", { name: /^Recut of A Shelf/ }),
    ).toBeOnTheScreen();
  });

  it("is left out of Compare", async () => {
    const { storage, driver, resultUrl } = await createStartedRun();
    await driver.saveRecut();

    await renderApp({ storage, initialUrl: `${resultUrl}/compare` });

    await screen.findAllByText(/run 1/i);
    expect(screen.queryByText(/run 2/i)).not.toBeOnTheScreen();
  });
});

describe("a job whose sheets are cut and whose recut is open", () => {
  async function createJob() {
    const job = await createStartedRun();
    await job.driver.saveRecut();
    await job.driver.markFirstCut(1);
    await job.driver.markFirstCut(2);
    return job;
  }

  it("is in workshop in the project list", async () => {
    const { storage } = await createJob();

    await renderApp({ storage });

    await screen.findByText("In workshop");
    await advanceTime(100);
    expect(screen.queryByText("Completed")).not.toBeOnTheScreen();
  });

  it("finishes after the recut", async () => {
    const { storage, resultUrl } = await createJob();
    const { user } = await renderApp({
      storage,
      initialUrl: `${resultUrl}/workshop`,
    });

    await pressButton(user, "Start recut");
    await finishRecut(user);

    expect(await screen.findByText("Job finished")).toBeOnTheScreen();
  });
});

describe("Recalculate the rest", () => {
  it("plans a resized part again", async () => {
    const { user } = await renderWorkshop(
      { lengthMm: 590 },
      { account: createAccount() },
    );

    await pressButton(user, "Recalculate");

    expect(await screen.findByText("Plan 3 parts")).toBeOnTheScreen();
    expect(screen.getByText("1 × A Shelf")).toBeOnTheScreen();
  });

  it("is offered for an unchanged project, which may have lost a remnant", async () => {
    const { storage, driver } = await createStartedRun();

    await renderApp({
      storage,
      account: createAccount(),
      initialUrl: `/projects/${driver.projectId}/calculating`,
    });

    expect(await screen.findByText("Plan 2 parts")).toBeOnTheScreen();
  });

  it("leads to a quote of the started and the new sheets", async () => {
    const { user } = await renderWorkshop(
      { qty: 5 },
      { account: createAccount() },
    );
    await pressButton(user, "Recalculate");
    await pressButton(user, "Recalculate the rest");
    await waitForResult();

    await pressButton(user, "Quote");

    expect(await screen.findByText(/^3 sheets/)).toBeOnTheScreen();
  });

  it("asks a guest who has used the trial to sign in", async () => {
    const { user, getPathname } = await renderWorkshop({ qty: 4 });

    await pressButton(user, "Recalculate");

    expect(getPathname()).toBe("/welcome");
  });
});

it("magnifies Workshop's diagram with a pinch", async () => {
  await renderWorkshop();
  await layOutStepDiagram();

  await pinchTopEdge(3);

  expect(
    await screen.findByRole("button", { name: "Show the whole sheet" }),
  ).toBeOnTheScreen();
});
