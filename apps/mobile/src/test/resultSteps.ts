import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { fireEvent, screen } from "@testing-library/react-native";
import { createProjectStorage } from "./createProjectStorage";
import { renderApp } from "./renderApp";

/** Jest has no layout engine, so this reports the size that a phone gives the sheet. */
export async function layOutSheetView() {
  fireEvent(await screen.findByTestId("sheet-view"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 364, height: 490 } },
  });
}

export async function waitForResult() {
  await screen.findByLabelText("Totals", {}, { timeout: 3000 });
  await layOutSheetView();
}

/** Returns the `renderApp` options that open a stored run of `inputOverrides`. */
export async function createStoredRun(
  inputOverrides: Partial<ProjectInputs> = {},
  runOverrides: Partial<UnsavedRun> = {},
) {
  const inputs = createProjectInputs(inputOverrides);
  const run = createUnsavedRun(inputs, runOverrides);
  return {
    storage: await createProjectStorage([inputs], [run]),
    initialUrl: `/projects/${run.projectId}/runs/${run.id}`,
    run,
  };
}

export async function renderResult(
  ...args: Parameters<typeof createStoredRun>
) {
  const app = await renderApp(await createStoredRun(...args));
  await waitForResult();
  return app;
}
