import { createAccount } from "@sheetwright/core/test/accountFactories";
import { openRecordStore } from "@sheetwright/core/test/factories";
import {
  createShelfInputs,
  RunDriver,
} from "@sheetwright/core/test/recutFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import {
  buildMarkChanges,
  buildUnmarkChanges,
} from "@sheetwright/core/workshop/workshopChanges";
import { screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { createTabs } from "@/test/createTabs";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime } from "@/test/screenSteps";
import { createStartedRun } from "./test/createStartedRun";

describe("a run whose unplaced parts a later run has planned", () => {
  async function openContinuedRun(path = "") {
    const inputs = createShelfInputs({ qty: 3 }, { qty: 1 });
    const run = createUnsavedRun(inputs);
    const storage = await createProjectStorage([inputs], [run]);
    const store = await openRecordStore(storage);
    const driver = new RunDriver(store, run.projectId, run.id);
    await driver.markFirstCut();
    await driver.saveContinuation({
      ...inputs,
      sheets: [{ ...inputs.sheets[0], qty: 2 }],
    });
    return renderApp({
      storage,
      initialUrl: `/projects/${run.projectId}/runs/${run.id}${path}`,
    });
  }

  it.each([
    ["Result", "", "Continues in run 2"],
    ["Workshop", "/workshop", "Sheet 1 of 1"],
  ])("has no warning about them in %s", async (_, path, loadedText) => {
    await openContinuedRun(path);

    await screen.findByText(loadedText);

    expect(screen.queryByText("1 part not placed")).not.toBeOnTheScreen();
  });

  it("lists no sheet to buy for them", async () => {
    const { user } = await openContinuedRun();

    await pressButton(user, "Shopping list");
    await advanceTime(1_000);

    expect(screen.queryByText(/^More for the parts/)).not.toBeOnTheScreen();
  });

  it("names the run that can be quoted", async () => {
    const { user } = await openContinuedRun();

    await pressButton(user, "Quote");

    expect(
      await screen.findByText("This job continues in run 2. Quote it there."),
    ).toBeOnTheScreen();
  });
});

describe("a cut part that a later run has replaced", () => {
  async function openResult(query = "") {
    const { storage, driver, inputs, resultUrl } = await createStartedRun({
      lengthMm: 590,
    });
    await driver.saveContinuation(inputs);
    return renderApp({ storage, initialUrl: resultUrl + query });
  }

  it("is no longer needed when its label is scanned", async () => {
    await openResult("?partCode=A&instance=0");

    expect(await screen.findByText("A · No longer needed")).toBeOnTheScreen();
  });

  it("is not counted among the labels in Export", async () => {
    const { user } = await openResult();

    await pressButton(user, "Export");

    expect(await screen.findByText(/ 0 labels /)).toBeOnTheScreen();
  });
});

it("shows a cut part that the second continuation has replaced as no longer needed", async () => {
  const { storage, driver, inputs, resultUrl } = await createStartedRun({
    lengthMm: 590,
  });
  await (await driver.splitRun()).saveContinuation(inputs);

  await renderApp({
    storage,
    initialUrl: `${resultUrl}?partCode=A&instance=0`,
  });

  expect(await screen.findByText("A · No longer needed")).toBeOnTheScreen();
});

it.each([
  ["its sheets in the project's row", () => "/", /· \+2 sheets$/],
  ["its yield in the project's row", () => "/", "run 2 yield"],
  ["its sheets in the editor", (id) => `/projects/${id}`, /^\+2 sheets ·/],
])("labels a continuation as partial with %s", async (_, getUrl, text) => {
  const { storage, driver } = await createStartedRun();
  await driver.splitRun();

  await renderApp({
    storage,
    account: createAccount({ productId: "pro_monthly" }),
    initialUrl: getUrl(driver.projectId),
  });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

describe("Result of a run whose sheets are cut", () => {
  async function createCutRun() {
    const job = await createStartedRun();
    await job.driver.markFirstCut(1);
    await job.driver.markFirstCut(2);
    return job;
  }

  it("says that it is completed", async () => {
    const { storage, resultUrl } = await createCutRun();

    await renderApp({ storage, initialUrl: resultUrl });

    await screen.findByLabelText("Totals");
    expect(await screen.findByText("Completed")).toBeOnTheScreen();
  });

  it("says so when a draft between its runs was recalculated", async () => {
    const { storage, driver, inputs, resultUrl } = await createStartedRun({
      qty: 2,
    });
    const draftDriver = await driver.saveContinuation(inputs);
    await (await draftDriver.saveContinuation(inputs)).markFirstCut();

    await renderApp({ storage, initialUrl: resultUrl });

    await screen.findByLabelText("Totals");
    expect(await screen.findByText("Completed")).toBeOnTheScreen();
  });

  it("does not say so while a recut is open", async () => {
    const { storage, driver, resultUrl } = await createCutRun();
    await driver.saveRecut();

    await renderApp({ storage, initialUrl: resultUrl });

    await screen.findByText("1 recut");
    await advanceTime(100);
    expect(screen.queryByText("Completed")).not.toBeOnTheScreen();
  });
});

it("moves Workshop off a sheet that another tab has replaced", async () => {
  const { storage, driver, inputs, resultUrl } = await createStartedRun();
  const { tabs, notifyTabs } = createTabs();
  await renderApp({
    storage,
    initialUrl: `${resultUrl}/workshop`,
    dependencies: { tabs },
  });
  await screen.findByText("Sheet 2 of 3");

  await driver.saveContinuation(inputs);
  await notifyTabs();

  expect(await screen.findByText("Sheet 1 of 3")).toBeOnTheScreen();
});

it("shows a guest's run as in workshop while only a replaced sheet is cut", async () => {
  const { storage, driver, resultUrl } = await createStartedRun();
  const staleRun = await driver.loadRun();
  await driver.splitRun();
  const { store } = driver;
  await store.commitChanges([
    ...buildMarkChanges(
      staleRun,
      { sheetIndex: 1, stepIndex: 0 },
      store.createId,
    ),
    ...buildUnmarkChanges(
      staleRun,
      { sheetIndex: 0, stepIndex: 0 },
      new Date(),
    ),
  ]);

  await renderApp({ storage, initialUrl: `${resultUrl}/compare` });
  await screen.findByText("Run 1");
  await advanceTime(100);

  expect(screen.getByText("In workshop")).toBeOnTheScreen();
});
