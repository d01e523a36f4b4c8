import { readFileSync } from "node:fs";
import path from "node:path";
import { loadProjectInputs } from "@sheetwright/core/projects/loadProjectInputs";
import {
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime, selectOption, type User } from "@/test/screenSteps";

const FIXTURES_DIRECTORY = path.join(
  path.dirname(require.resolve("@sheetwright/core/import/readWorkbook")),
  "fixtures",
);
export const HEADER = "Name;Length;Width;Qty";
export const PART_LIST = `${HEADER}\nDoor;716;396;3\nFiller;tbc;60;2`;

export function readFixture(fileName: string) {
  return readFileSync(path.join(FIXTURES_DIRECTORY, fileName));
}

export function createFilePicker(content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    pickFile: async () => ({
      name: "Harlow.csv",
      byteCount: bytes.length,
      readBytes: async () => bytes,
    }),
  };
}

/** Opens the editor of a project with one birch sheet and one part. The file picker returns `content`. */
export async function renderProject(content: string | Buffer = PART_LIST) {
  const inputs = createProjectInputs();
  const storage = await createProjectStorage([inputs]);
  const app = await renderApp({
    initialUrl: `/projects/${inputs.project.id}`,
    storage,
    dependencies: { filePicker: createFilePicker(content) },
  });
  return {
    ...app,
    existingPart: { name: inputs.parts[0].name },
    readStoredInputs: async () =>
      loadProjectInputs(await openRecordStore(storage), inputs.project),
  };
}

export async function renderPreview(content?: string | Buffer) {
  const app = await renderProject(content);
  await pressButton(app.user, "Import");
  await pressButton(app.user, "Choose a file");
  // Runs the timers of the reader's slices and of the list's first layout.
  await advanceTime(100);
  return app;
}

export async function changeSetting(
  user: User,
  settingName: string,
  optionName: string,
) {
  await pressButton(user, /^File settings/);
  await pressButton(user, new RegExp(`^${settingName}`));
  await selectOption(user, new RegExp(`^${optionName}`));
  await pressButton(user, "Done");
}

export async function confirmImport(user: User) {
  await pressButton(user, /^(Add|Replace with) \d+ parts?$/);
  await screen.findByText(/^Imported/);
}
