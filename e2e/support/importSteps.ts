import type { FileChooser, Page } from "@playwright/test";
import { tapButton } from "./editorSteps";

export async function chooseFile(
  page: Page,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Choose a file");
  await (await fileChooser).setFiles(file);
}
