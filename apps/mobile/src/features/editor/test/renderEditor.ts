import { loadProjectInputs } from "@sheetwright/core/projects/loadProjectInputs";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import {
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { renderApp } from "@/test/renderApp";

/** Opens the editor of a project that by default has one sheet and one part. */
export async function renderEditor(
  overrides: Partial<ProjectInputs> = {},
  runs: UnsavedRun[] = [],
) {
  const inputs = createProjectInputs(overrides);
  const editorUrl = `/projects/${inputs.project.id}`;
  const storage = await createProjectStorage([inputs], runs);
  const app = await renderApp({ initialUrl: editorUrl, storage });
  await screen.findByText(inputs.project.name);

  return {
    ...app,
    editorUrl,
    readStoredInputs: async () =>
      loadProjectInputs(await openRecordStore(storage), inputs.project),
  };
}
