import { buildCreateChange } from "@sheetwright/core/records/changes";
import { getCutMarkCollection } from "@sheetwright/core/records/collections";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import {
  createProject,
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createSyncedDevice } from "@sheetwright/core/test/syncFactories";
import {
  createCutMarks,
  createCuttingRun,
  createStripContent,
} from "@sheetwright/core/test/workshopFactories";
import { buildStartChanges } from "@sheetwright/core/workshop/workshopChanges";
import { screen } from "@testing-library/react-native";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun } from "@/test/resultSteps";
import { advanceTime } from "@/test/screenSteps";

export async function markCuts(user, cutCount) {
  for (let index = 0; index < cutCount; index++) {
    await pressButton(user, "Cut");
    await advanceTime(400);
  }
}

/** Opens a guest's run with two sheets of seven cuts, of which the first `doneCutCount` are marked. */
export async function renderWorkshop({
  doneCutCount = 0,
  unit = "mm",
  initialUrl,
  ...spec
} = {}) {
  const content = createStripContent({ sheetCount: 2, ...spec });
  const {
    storage,
    run,
    initialUrl: resultUrl,
  } = await createStoredRun({ project: createProject({ unit }) }, { content });
  if (doneCutCount > 0) {
    const store = await openRecordStore(storage);
    await store.commitChanges([
      ...buildStartChanges(
        createCuttingRun({ content, projectId: run.projectId, runId: run.id }),
      ),
      ...createCutMarks(doneCutCount).map((mark) =>
        buildCreateChange(getCutMarkCollection(run.id), mark.id, mark),
      ),
    ]);
  }
  return renderApp({
    storage,
    initialUrl: initialUrl ?? `${resultUrl}/workshop`,
  });
}

/** Returns a stand-in server that holds a run with seven cuts. */
export async function createServerRun() {
  const inputs = createProjectInputs();
  const { engine, store, server, workspace } = await createSyncedDevice(inputs);
  const run = createUnsavedRun(inputs, { content: createStripContent() });
  await saveRun(store, run);
  await engine.syncNow();
  engine.stopSyncing();
  return { server, account: server.account, workspace, run };
}

export async function openWorkshopFromProjects(user) {
  await screen.findByText(/^(Draft|In workshop|Waiting to sync)$/);
  await user.press(screen.getByText("Kitchen"));
  await pressButton(user, "Workshop");
  await screen.findByText("Set fence to");
}
