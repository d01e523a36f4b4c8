import { createKitchen } from "../../dev/server/teamProjects";
import {
  getField,
  getPartRow,
  tapButton,
  tapKeys,
} from "../support/editorSteps";
import { test } from "../support/fixtures";
import { captureMainScreen } from "./support/capture";
import { openEditor } from "./support/seedSteps";

test("shapes", async ({ page }) => {
  await openEditor(page, createKitchen());
  await getPartRow(page, "A").tap();
  await tapButton(page, /^Shape,/);
  await page.getByRole("radio", { name: "L shape", exact: true }).tap();
  await captureMainScreen(page, "shape-picker-locked");
  await getField(page, "Leg A").tap();
  await tapKeys(page, "900");
  await captureMainScreen(
    page,
    "shape-picker-impossible-size",
    "must be less than",
  );
});
