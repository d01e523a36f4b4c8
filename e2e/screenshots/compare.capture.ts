import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { createKitchen } from "../../dev/server/teamProjects";
import { test } from "../support/fixtures";
import { captureMainScreen } from "./support/capture";
import { getResultUrl, seedGuest } from "./support/seedSteps";

for (const [stateName, trimsMm] of [
  ["one-run", [10]],
  ["tie", [10, 10]],
  ["five-runs", [120, 10, 60, 90, 30]],
] as const) {
  test(stateName, async ({ page }) => {
    const inputs = createKitchen();
    const runs = trimsMm.map((trimMm) =>
      createUnsavedRun({
        ...inputs,
        sheets: inputs.sheets.map((sheet) => ({ ...sheet, trimMm })),
      }),
    );
    await seedGuest(page, { projects: [inputs], runs });
    await page.goto(`${getResultUrl(runs[0])}/compare`);
    await captureMainScreen(page, `compare-${stateName}`, "Cut length");
  });
}
