import { selectTab, tapButton, tapKeys } from "../support/editorSteps";
import { test } from "../support/fixtures";
import { openDrawerEntry, startAsGuest } from "../support/projectSteps";
import { captureState } from "./support/capture";

test("the library", async ({ page }) => {
  await startAsGuest(page);
  await openDrawerEntry(page, "Materials");
  await captureState(page, "materials-empty", "Keep the sheets you buy");
  await tapButton(page, "Add material");
  await captureState(page, "materials-common-sizes");
  await tapButton(page, /^Chipboard/);
  await captureState(page, "materials-form");
  await tapKeys(page, ["Add"]);
  await captureState(page, "materials");
  await page.getByLabel("Search materials").fill("Walnut");
  await captureState(page, "materials-no-matches", "No matching materials");
  await selectTab(page, "Edge bands");
  await captureState(page, "materials-no-bands");
});
