import {
  getCutMarkCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import { createMetadata } from "@sheetwright/core/test/factories";
import { createCutMarks } from "@sheetwright/core/test/workshopFactories";
import { buildMarkChanges } from "@sheetwright/core/workshop/workshopChanges";
import { screen } from "@testing-library/react-native";
import { createServerRun } from "@/features/workshop/test/workshopSteps";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { waitForResult } from "@/test/resultSteps";
import { advanceTime, selectOption } from "@/test/screenSteps";
import { createStartedRun } from "./test/createStartedRun";

describe("editing in the middle of a job", () => {
  async function openResult({ projectId, runId }, storage) {
    const app = await renderApp({
      storage,
      initialUrl: `/projects/${projectId}/runs/${runId}`,
    });
    await waitForResult();
    return app;
  }

  async function movePart(user) {
    await pressButton(user, "Move");
    await user.press(screen.getAllByRole("button", { name: /Shelf/ }).at(-1));
    await pressButton(user, "Move further along the sheet");
    await pressButton(user, "Done");
  }

  async function saveMovedPart(user) {
    await pressButton(user, "Edit");
    await movePart(user);
    await pressButton(user, "Save");
    await screen.findByText("Edited by hand");
  }

  it("keeps the started sheet in its run", async () => {
    const { storage, driver } = await createStartedRun();
    const { user } = await openResult(driver, storage);

    await saveMovedPart(user);
    await pressButton(user, "Open run 1");

    expect(
      await screen.findByText("1 started sheet kept here"),
    ).toBeOnTheScreen();
  });

  describe("with every sheet started", () => {
    async function pressEdit() {
      const { storage, driver } = await createStartedRun();
      await driver.markFirstCut(1);
      await driver.markFirstCut(2);
      const app = await openResult(driver, storage);
      await pressButton(app.user, "Edit");
      return app;
    }

    it("says that an edit starts without marks", async () => {
      await pressEdit();

      expect(
        await screen.findByText(/starts with no cuts marked/),
      ).toBeOnTheScreen();
    });

    it("opens every sheet for the copy", async () => {
      const { user } = await pressEdit();

      await pressButton(user, "Edit a copy");

      expect(await screen.findByText("Sheet 1 of 3")).toBeOnTheScreen();
    });

    it("saves the copy without a second confirmation", async () => {
      const { user } = await pressEdit();
      await pressButton(user, "Edit a copy");
      await movePart(user);

      await pressButton(user, "Save");

      expect(await screen.findByText("Edited by hand")).toBeOnTheScreen();
    });
  });

  describe("when a teammate starts cutting during the edit", () => {
    async function saveAfterTeammateCut() {
      const { server, account, workspace, run } = await createServerRun();
      const { user } = await renderApp({
        server,
        account,
        initialUrl: `/projects/${run.projectId}/runs/${run.id}`,
      });
      await pressButton(user, "Edit");
      await movePart(user);
      workspace.setRecord(getRunProgressCollection(run.projectId), {
        ...createMetadata(),
        id: run.id,
        cutCount: 7,
        doneCutCount: 1,
      });
      workspace.setRecord(getCutMarkCollection(run.id), createCutMarks(1)[0]);
      await advanceTime(3000);
      await pressButton(user, "Save");
      return user;
    }

    it("asks before saving", async () => {
      await saveAfterTeammateCut();

      expect(await screen.findByText("Cutting has started")).toBeOnTheScreen();
    });

    it("saves a copy on confirmation", async () => {
      const user = await saveAfterTeammateCut();

      await pressButton(user, "Save a copy");

      expect(await screen.findByText("Edited by hand")).toBeOnTheScreen();
    });
  });

  it("opens only the unstarted sheets", async () => {
    const { storage, driver } = await createStartedRun();
    const { user } = await openResult(driver, storage);

    await pressButton(user, "Edit");

    expect(await screen.findByText("Uncut sheet 1 of 2")).toBeOnTheScreen();
  });

  it("compares an edited recut with its original", async () => {
    const { storage, driver } = await createStartedRun();
    const { user } = await openResult(await driver.saveRecut(), storage);

    await saveMovedPart(user);
    await pressButton(user, "Compare");

    expect(
      await screen.findByText("Runs 2 and 3 tie for best"),
    ).toBeOnTheScreen();
  });

  it("brings a replaced layout back from Compare", async () => {
    const { storage, driver } = await createStartedRun();
    const edit = await (await driver.saveRecut()).saveEdit();
    const { user } = await openResult(edit, storage);
    await pressButton(user, "Compare");

    await selectOption(user, /^Run 2/);
    await pressButton(user, "Use the layout of run 2");

    expect(await screen.findByText(/^Run 4 · /)).toBeOnTheScreen();
  });

  it("says why a started recut cannot be edited", async () => {
    const { storage, driver } = await createStartedRun();
    const recut = await driver.saveRecut();
    await recut.markFirstCut();
    const { user } = await openResult(recut, storage);

    await pressButton(user, "Edit");

    expect(
      await screen.findByText(/^This recut is already being cut/),
    ).toBeOnTheScreen();
  });

  it("warns on an edit when a replaced sheet gets a mark", async () => {
    const { storage, driver } = await createStartedRun();
    const staleRun = await driver.loadRun();
    const edit = await (await driver.splitRun()).saveEdit();
    const { store } = driver;
    await store.commitChanges(
      buildMarkChanges(
        staleRun,
        { sheetIndex: 2, stepIndex: 0 },
        store.createId,
      ),
    );

    await openResult(edit, storage);

    expect(
      await screen.findByText("Sheet 3 of run 1 was started too"),
    ).toBeOnTheScreen();
  });

  it.each([
    ["recut", (driver) => driver.saveRecut()],
    ["continuation", (driver) => driver.splitRun()],
  ])("leads from a replaced %s to its edit", async (_, addRun) => {
    const { storage, driver } = await createStartedRun();
    const original = await addRun(driver);
    const edit = await original.saveEdit();
    const { user, getPathname } = await renderApp({
      storage,
      initialUrl: `/projects/${driver.projectId}/runs/${original.runId}/workshop`,
    });

    await pressButton(user, "Open run 3");

    expect(getPathname()).toContain(edit.runId);
  });
});
